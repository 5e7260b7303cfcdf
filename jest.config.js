const preset = require('jest-expo/jest-preset');

// These ship as ES modules, which jest-expo leaves untransformed.
const ES_MODULES =
  'firebase|@firebase|immer|@reduxjs|react-redux|gifted-charts-core|@shopify/flash-list';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test/components'],
  testMatch: ['**/*.test.tsx'],
  testTimeout: 180_000,
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/components/setup.js'],
};
