import { LONG_NAME } from '../browser/apiSteps';
import { test } from '../browser/fixtures';

const setNotificationPermission = (page, permission) =>
  page.addInitScript((value) => localStorage.setItem('notificationPermission', value), permission);

test('settings and its forms', async ({ app, page, server, t, captureScreen }) => {
  await setNotificationPermission(page, 'granted');
  await server.createUser({ handle: 'kwame' });
  await app.openAs(
    await server.createUser({ email: 'amina@example.com', handle: 'amina' }),
    '/settings',
  );
  await captureScreen('settings-main-filled');

  await app.pressButton(new RegExp(t('settings.theme.title')));
  await captureScreen('settings-main-theme');
  await app.pressButton(t('common.close'));

  await app.pressButton(/@amina/);
  await captureScreen('settings-handle-filled');
  await app.typeText(t('settings.handle.label'), 'kwame');
  await app.pressButton(t('common.save'));
  await app.getText(t('errors.handle_taken')).waitFor();
  await captureScreen('settings-handle-error');
  await app.pressButton(t('common.back'));
  await captureScreen('settings-handle-discard');
  await app.pressButton(t('common.discard.confirm'));

  await app.pressButton(t('common.signOut'));
  await captureScreen('settings-main-sign-out');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('settings.password.title'));
  await captureScreen('settings-password-empty');
  await app.typeText(t('settings.password.current'), 'incorrect password');
  await app.typeText(t('settings.password.new'), 'a brand new passphrase');
  await app.pressButton(t('common.save'));
  await app.getText(t('errors.incorrect_password')).waitFor();
  await app.setOnline(false);
  await captureScreen('settings-password-error-offline');
});

test('settings of a rejected customer with notifications blocked', async ({
  app,
  page,
  server,
  t,
  captureScreen,
}) => {
  await setNotificationPermission(page, 'denied');
  await app.openAs(
    await server.createUser({
      kycStatus: 'rejected',
      legalName: LONG_NAME,
      email: 'marie-antoinette.nguessan-kouame@example.com',
    }),
    '/settings',
  );
  await app.setOnline(false);
  await captureScreen('settings-main-long-name-offline');

  await app.setOnline(true);
  await app.getControl('switch', t('settings.notifications.title')).click();
  await app.getText(t('settings.notifications.allowMessage')).waitFor();
  await captureScreen('settings-main-notifications-blocked');
});
