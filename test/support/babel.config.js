// These register Jest hooks when they load, which is not allowed inside a test.
const EAGER_IMPORTS = ['@testing-library/react-native', 'react-native-css-interop/test'];

module.exports = {
  presets: [
    [
      'babel-preset-expo',
      {
        jsxImportSource: 'nativewind',
        // The phone's profile, which keeps classes and async functions. Jest's default is ES5.
        unstable_transformProfile: 'hermes-stable',
        // Jest loads every module again for each test file, so each import waits for its first use.
        lazyImports: (specifier) => !EAGER_IMPORTS.includes(specifier),
        // Reanimated is mocked.
        reanimated: false,
        worklets: false,
      },
    ],
  ],
};
