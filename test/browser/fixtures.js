import { expect, test as baseTest } from '@playwright/test';
import { createTranslator } from '../../src/locales/createTranslator';
import { findAccessibilityViolations } from './accessibility';
import { createAppDriver } from './appDriver';
import { captureScreen } from './captureScreen';
import { createServerClient } from './serverClient';
import { startStandIn } from './standIn';

const THIRD_PARTY_ERRORS = [
  // Chromium logs this for every 4xx, 5xx or offline request, which the tests cause on purpose.
  /^Failed to load resource/,
  // react-native-svg-charts passes its own default props to a DOM element in a browser.
  /(animate animate|animationDuration animationduration|renderPlaceholder renderplaceholder)$/,
];

const isThirdPartyError = (text) => THIRD_PARTY_ERRORS.some((pattern) => pattern.test(text));

function collectConsoleErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isThirdPartyError(message.text()))
      errors.push(message.text());
  });
  return errors;
}

// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
async function provideServer({}, provide) {
  const standIn = await startStandIn();
  await provide(createServerClient(standIn));
  await standIn.stop();
}

/** Each test gets its own stand-in server, and fails on a console error or an axe violation. */
export const test = baseTest.extend({
  language: ['en', { option: true }],

  t: ({ language }, provide) => provide(createTranslator(language).t),

  // An automatic fixture outlives the page, whose open connections would delay `stop`.
  server: [provideServer, { auto: true }],

  async app({ page, server }, provide) {
    const consoleErrors = collectConsoleErrors(page);
    await provide(await createAppDriver({ page, apiUrl: server.url }));
    expect(consoleErrors).toEqual([]);
    // Polling lets a fading toast or sheet reach its final contrast.
    await expect.poll(() => findAccessibilityViolations(page)).toEqual([]);
  },

  captureScreen: ({ page, language }, provide) =>
    provide((name) => captureScreen({ page, language, name })),
});

export { expect };
