const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code must not import from dev/ or test/.',
};

const PHONE_ONLY_MODULES = {
  group: [
    '@react-native-community/*',
    '@sentry/*',
    'expo-contacts',
    'expo-device',
    'expo-file-system',
    'expo-local-authentication',
    'expo-notifications',
    'expo-print',
    'expo-screen-capture',
    'expo-secure-store',
    'expo-sharing',
    '**/device/*',
  ],
  message: 'Call phone-only modules through useDeviceServices().',
};

const AREAS = readdirSync(`${__dirname}/src/screens`);

// Only an area itself and the navigator import its files.
const AREA_ZONES = AREAS.map((area) => ({
  target: ['./src/!(screens|navigation)/**', `./src/screens/!(${area})/**`],
  from: `./src/screens/${area}`,
  message: 'Move what areas share to src/components, src/hooks or src/utils.',
}));

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'test-results/', 'src/services/schema.d.ts']),
  expoConfig,
  {
    // The import rules parse each imported package, but check only those imported as a namespace.
    settings: { 'import/ignore': ['node_modules[\\\\/](?!expo-|@sentry)'] },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // big.js, axios and i18next document the default imports that these two rules report.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: AREA_ZONES }],
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, PHONE_ONLY_MODULES] }],
    },
  },
  {
    files: ['index.js', 'src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE] }] },
  },
  { files: ['**/*.config.js', 'test/**'], languageOptions: { globals: globals.node } },
  {
    files: ['test/{support,unit,screens,screenGroups}/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['test/screens/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'jest',
          property: 'mock',
          message: 'The screen tests of a group share their modules. Use the fake device services.',
        },
      ],
    },
  },
]);
