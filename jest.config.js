const SOURCE_PATTERN = '\\.[jt]sx?$';

// These ship as ES modules, which jest-expo leaves untransformed.
const ES_MODULES =
  'firebase|@firebase|immer|@reduxjs|react-redux|gifted-charts-core|@shopify/flash-list';

const basePreset = require('jest-expo/jest-preset');

function createProject(platform, roots) {
  // The platform presets omit Expo's Babel preset, which the base preset has.
  const [transformer, options] = basePreset.transform[SOURCE_PATTERN];
  const transform = [transformer, { ...options, caller: { ...options.caller, platform } }];
  return {
    preset: `jest-expo/${platform}`,
    roots: roots.map((root) => `<rootDir>/${root}`),
    testMatch: ['**/*.test.tsx'],
    transform: { [SOURCE_PATTERN]: transform, '\\.mjs$': transform },
    transformIgnorePatterns: basePreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/components/setup.js'],
  };
}

module.exports = {
  // With a cold cache, the first test that mounts the app also transforms it.
  testTimeout: 600_000,
  // With a cold cache every worker transforms React Native, so more workers save no time.
  maxWorkers: 2,
  projects: [createProject('ios', ['src', 'test/phone']), createProject('android', ['test/phone'])],
};
