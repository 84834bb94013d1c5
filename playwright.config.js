const { defineConfig } = require('@playwright/test');
const which = require('which');

const APP_PORT = Number(process.env.APP_PORT ?? 8090);
const APP_URL = `http://localhost:${APP_PORT}`;
// The headless shell opens a page without a browser window, which saves seconds in each test.
const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', { nothrow: true }) ??
  which.sync('chromium');

function createProject(name, { testDir, language, viewport }) {
  return { name, testDir, use: { language, locale: `${language}-AU`, viewport } };
}

const STANDARD_PHONE = { language: 'en', viewport: { width: 390, height: 844 } };
const SMALL_PHONE = { language: 'fr', viewport: { width: 320, height: 640 } };

module.exports = defineConfig({
  testMatch: '*.js',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  // Node loads the server's ES modules as they are.
  build: { external: ['**/server/{dev,src,test}/**'] },
  globalSetup: './server/test/support/templateDatabase.js',
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    timezoneId: 'Australia/Sydney',
    screenshot: 'only-on-failure',
    // The headless shell hints fonts by default, which spaces letters unlike a phone.
    launchOptions: { executablePath: CHROMIUM_PATH, args: ['--font-render-hinting=none'] },
  },
  projects: [
    createProject('journeys', { testDir: 'test/journeys', ...STANDARD_PHONE }),
    createProject('bench', { testDir: 'test/bench', ...STANDARD_PHONE }),
    createProject('screenshots-en', { testDir: 'test/screenshots', ...STANDARD_PHONE }),
    createProject('screenshots-fr', { testDir: 'test/screenshots', ...SMALL_PHONE }),
  ],
  webServer: {
    // An export renders in React's production mode, and leaves the phone-only modules out.
    command: [
      'expo export --platform web --no-minify --max-workers 2 dev',
      `node server/test/standIn/serveApp.js dev/dist ${APP_PORT}`,
    ].join(' && '),
    url: `${APP_URL}/status`,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
