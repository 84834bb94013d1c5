// These packages ship ES modules or untranspiled JSX to React Native.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'cryptocurrency-icons',
  'immer',
  'react-redux',
  'standard-navigation',
];

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js?(x)`),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transform: { '\\.css$': '<rootDir>/test/support/cssTransformer.js', '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

process.env.TZ = 'Australia/Sydney';

module.exports = {
  projects: [createProject('ios', ['unit', 'screens']), createProject('android', ['screens'])],
  // The first test of a run also pays for transforming React Native's lazily loaded modules.
  testTimeout: 120_000,
};
