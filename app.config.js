const { version } = require('./package.json');
const { dark: colors } = require('./src/constants/colors.json');

const RELEASE_PROFILES = ['preview', 'production'];
const RELEASE_VARIABLES = [
  'API_URL',
  'SUPPORT_PHONE',
  'SUPPORT_EMAIL',
  'SUPPORT_HOURS_EN',
  'SUPPORT_HOURS_FR',
];

// Libraries declare these for features that the app does not use. DETECT_SCREEN_CAPTURE must stay:
// without it, expo-screen-capture throws at start-up on Android 14 and later.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // The rest set the badge count on each manufacturer's launcher.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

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
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      // Android obtains a push token only in a build that contains this file.
      googleServicesFile: env.GOOGLE_SERVICES_JSON,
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
      apiUrl: env.API_URL,
      supportPhone: env.SUPPORT_PHONE,
      supportEmail: env.SUPPORT_EMAIL,
      supportHours: { en: env.SUPPORT_HOURS_EN, fr: env.SUPPORT_HOURS_FR },
      sentryDsn: env.SENTRY_DSN,
      eas: { projectId: env.EAS_PROJECT_ID },
    },
  };
};
