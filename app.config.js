const { version } = require('./package.json');
const { dark: colors } = require('./src/constants/colors.json');

const RELEASE_PROFILES = ['preview', 'production'];
const RELEASE_VARIABLES = ['API_URL', 'SUPPORT_PHONE', 'SUPPORT_EMAIL'];

function validateEnvironment(env) {
  if (env.API_URL && !env.API_URL.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, received "${env.API_URL}"`);
  }
  const missingVariables = RELEASE_VARIABLES.filter((name) => !env[name]);
  if (RELEASE_PROFILES.includes(env.EAS_BUILD_PROFILE) && missingVariables.length > 0) {
    throw new Error(`The ${env.EAS_BUILD_PROFILE} profile requires ${missingVariables.join(', ')}`);
  }
}

module.exports = () => {
  const { env } = process;
  validateEnvironment(env);

  return {
    name: 'Boab',
    slug: 'boab',
    scheme: 'boab',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { fr: './assets/locales/fr.json' },
    ios: {
      bundleIdentifier: 'au.com.boab.app',
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: 'au.com.boab.app',
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundColor: colors.tabBar,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_CONTACTS',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      '@react-native-community/datetimepicker',
      [
        '@sentry/react-native/expo',
        { url: env.SENTRY_URL, organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT },
      ],
      [
        'expo-contacts',
        { contactsPermission: 'Boab fills in a recipient from the contact that you choose.' },
      ],
      'expo-font',
      [
        'expo-local-authentication',
        { faceIDPermission: 'Boab uses Face ID to unlock the app and confirm payments.' },
      ],
      ['expo-localization', { supportedLocales: ['en', 'fr'] }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.primary }],
      'expo-secure-store',
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: colors.tabBar },
      ],
      'expo-web-browser',
    ],
    extra: {
      version,
      apiUrl: env.API_URL,
      supportPhone: env.SUPPORT_PHONE,
      supportEmail: env.SUPPORT_EMAIL,
      sentryDsn: env.SENTRY_DSN,
      eas: { projectId: env.EAS_PROJECT_ID },
    },
  };
};
