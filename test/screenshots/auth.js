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

test('password reset', async ({ app, page, t, captureScreen }) => {
  await page.goto('/');
  await app.pressButton(t('auth.signIn'));
  await app.typeText(t('common.email.label'), 'amina@example.com');
  await app.pressButton(t('auth.signInForm.forgotPassword'));
  await captureScreen('auth-forgot-password-filled');

  await app.pressButton(t('auth.forgotPassword.submit'));
  await app.getText(t('auth.resetPassword.title')).waitFor();
  await captureScreen('auth-reset-password-empty');

  await app.typeText(t('auth.resetPassword.code'), '40172658');
  await app.typeText(t('settings.password.new'), 'a brand new passphrase');
  await app.pressButton(t('auth.resetPassword.submit'));
  await app.getText(t('errors.invalid_reset_code')).waitFor();
  await captureScreen('auth-reset-password-error');
});

test('ended session', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  await user.post('/auth/logout');
  await app.openAs(user);
  await app.getText(t('errors.unauthenticated')).waitFor();
  await captureScreen('auth-welcome-session-ended');
});
