const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const tests = ['**/*.test.{ts,tsx}', 'test/**'];
const screensAndParts = ['./app', './src/features', './src/components', './src/providers'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
  { files: tests, languageOptions: { globals: globals.jest } },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
        { property: 'localeCompare', message: 'Very slow on Android. Use compareText.' },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './app', './src'], from: ['./dev', './test', './bench'] },
            { target: './src', from: './app' },
            { target: ['./src/components', './src/providers'], from: './src/features' },
            { target: ['./src/storage', './src/services'], from: screensAndParts },
            { target: './src/domain', from: './src', except: ['./domain'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,storage}/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }],
    },
  },
]);
