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

// Android runs the tests of code that branches on the platform, and of the shell around every screen.
const ANDROID_TESTS = [
  'screens/shell/{links,shell,versionGate}.test.jsx',
  'screens/send/unknownOutcome.test.jsx',
  'screens/send/interruptedTransfer.test.jsx',
  'unit/components/sheet.test.jsx',
  'unit/device/datePicker.test.jsx',
];

// Reading a global is slow in Jest's sandbox, so each module gets these as local variables.
const INJECTED_GLOBALS = ['Array', 'Error', 'Math', 'Object', 'process'];

function createProject(platform, testPatterns) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  const babelTransformer = [
    'babel-jest',
    { caller, configFile: require.resolve('./test/support/babel.config') },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: testPatterns.map((pattern) => `<rootDir>/test/${pattern}`),
    clearMocks: true,
    restoreMocks: true,
    resolver: 'react-native-worklets/jest/resolver.js',
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transform: {
      '\\.css$': '<rootDir>/test/support/cssTransformer.js',
      '\\.[jt]sx?$': babelTransformer,
      '\\.mjs$': babelTransformer,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      // React's prebuilt renderer needs no transform, and is the largest module.
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
  };
}

process.env.TZ = 'Australia/Sydney';

module.exports = {
  projects: [
    createProject('ios', ['{unit,screens}/**/*.test.js?(x)']),
    createProject('android', ANDROID_TESTS),
  ],
  // The first test of a run also pays for transforming React Native's lazily loaded modules.
  testTimeout: 120_000,
};
