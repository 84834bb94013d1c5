import { test } from '../browser/fixtures';

test('welcome and sign-in', async ({ app, page, t, captureScreen }) => {
  await page.goto('/');
  await app.getButton(t('auth.createAccount')).waitFor();
  await captureScreen('auth-welcome');

  await app.pressButton(/English|Français/);
  await captureScreen('auth-language');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('auth.signIn'));
  await captureScreen('auth-sign-in');

  await app.typeText(t('common.email.label'), 'amina@example.com');
  await app.typeText(t('common.password.label'), 'incorrect password');
  await app.pressButton(t('auth.signIn'));
  await app.getText(t('errors.invalid_credentials')).waitFor();
  await captureScreen('auth-sign-in-error');

  await app.pressButton(t('auth.createAccount'));
  await captureScreen('auth-sign-up');

  await app.typeText(t('common.password.label'), 'short');
  await app.pressButton(t('auth.createAccount'));
  await app.setOnline(false);
  await captureScreen('auth-sign-up-invalid-offline');
});
