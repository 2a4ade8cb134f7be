module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, which has no import() for the screens that load on demand.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
