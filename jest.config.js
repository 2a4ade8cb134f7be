const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{app,src,test}/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list))',
  ],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
      moduleNameMapper,
    },
    phoneProject('android'),
    phoneProject('ios'),
  ],
};
