import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../server/dev/testLogins.js';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';
import {
  enableSecondFactor,
  revealKey,
  submitCredentials,
  typeAuthenticatorCode,
} from '../browser/securitySteps';

test('setting up two-step sign-in', async ({ app, server, t, captureScreen }) => {
  await app.openAs(await server.createUser(), '/settings/two-step');
  await app.getText(t('security.twoStep.offTitle')).waitFor();
  await captureScreen('security-two-step-off');

  await app.pressButton(t('security.twoStep.setUp'));
  const secret = await revealKey({ app, t });
  await captureScreen('security-setup-key');
  await app.pressButton(t('security.setup.qrCode'));
  await captureScreen('security-setup-qr-code');
  await app.pressButton(t('common.close'));

  await typeAuthenticatorCode({ app, t }, secret);
  await app.pressButton(t('security.setup.submit'));
  await app.getText(t('security.recoveryCodes.shownOnce')).waitFor();
  await captureScreen('security-setup-recovery-codes');
  await app.pressButton(t('security.recoveryCodes.done'));
  await captureScreen('security-two-step-on');

  await app.pressButton(t('security.turnOff.submit'));
  await app.getField(t('security.code.authenticator')).waitFor();
  await app.setOnline(false);
  await captureScreen('security-turn-off-offline');
});

test('the second step of a sign-in', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser();
  await enableSecondFactor(user);
  await page.goto('/');
  await submitCredentials({ app, t }, user);
  await app.typeText(t('security.code.authenticator'), '1234');
  await app.pressButton(t('security.code.verify'));
  await app.getText(t('errors.incorrect_code')).waitFor();
  await captureScreen('security-second-step-error');

  await app.pressButton(t('security.code.useRecovery'));
  await app.pressButton(t('security.lostAccess.link'));
  await captureScreen('security-second-step-lost-access');
});

test('the locked console', async ({ app, server, t, captureScreen }) => {
  const operator = await server.createOperator();
  await app.failRequests('/operator/audit-log', { status: 403, code: 'console_locked' });
  await app.openAs(operator, '/operator/audit-log');
  await app.getText(t('security.console.setUpTitle')).waitFor();
  await captureScreen('security-console-set-up');

  await enableSecondFactor(operator);
  await app.openAs(operator, '/operator/audit-log');
  await app.getText(t('security.console.lockedTitle')).waitFor();
  await captureScreen('security-console-locked');
});

test('devices', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  const logIn = (model) =>
    user.post('/auth/login', {
      email: user.email,
      password: TEST_PASSWORD,
      device: { id: randomUUID(), model },
    });
  await logIn('Galaxy S24 Ultra');
  const signedInUser = { session: await logIn('iPhone 15') };
  const path = '/settings/devices';
  await captureQueryStates(
    { app, t, captureScreen },
    { user: signedInUser, name: 'security-devices', path, apiPath: '/me/sessions' },
  );

  await app.openAs(signedInUser, path);
  await app.getText('iPhone 15').waitFor();
  await captureScreen('security-devices-filled');
  await app.pressButton(t('security.devices.signOutAll'));
  await app.pressButton(t('security.devices.confirm'));
  await app.getText(t('security.devices.noneTitle')).waitFor();
  await captureScreen('security-devices-empty');
});

test('confirming an email address', async ({ app, server, t, captureScreen }) => {
  await app.openAs(
    await server.createUser({ email: 'amina.okello@exmaple.com', isEmailConfirmed: false }),
  );
  await captureScreen('security-email-home');

  await app.pressButton(new RegExp(t('security.confirmEmail.title')));
  await app.pressButton(t('security.confirmEmail.send'));
  await app.getText(t('security.confirmEmail.sentMessage')).waitFor();
  await captureScreen('security-email-code');

  await app.pressButton(t('security.confirmEmail.correct'));
  await app.typeText(t('security.changeEmail.label'), 'amina.okello@example.com');
  await captureScreen('security-email-change');
});

test('a security form on a bad connection', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ email: 'amina@boab.test' });
  const path = '/settings/email';
  await captureQueryStates(
    { app, t, captureScreen },
    { user, name: 'security-form', path, apiPath: '/me/second-factor' },
  );

  await app.openAs(user, path);
  await app.typeText(t('security.changeEmail.label'), 'amina@example.com');
  await app.typeText(t('common.password.label'), TEST_PASSWORD);
  await app.failRequests('/me/email');
  await app.pressButton(t('security.confirmEmail.send'));
  await app.getText(t('errors.internal_error')).waitFor();
  await captureScreen('security-form-failed');

  await app.suspendRequests('/me/email');
  await app.pressButton(t('security.confirmEmail.send'));
  await captureScreen('security-form-submitting');
});

test('getting past a lockout', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser({ email: 'amina@example.com', isEmailConfirmed: false });
  await user.post('/auth/password-resets', { email: user.email });
  await server.runJobs();
  const [{ text }] = await server.listEmails();
  const refusal = { status: 429, code: 'rate_limited' };
  await app.failRequests('/auth/login', refusal);
  await app.failRequests('/auth/password-resets', refusal);
  await page.goto('/');
  await submitCredentials({ app, t }, user);
  await app.getText(t('security.lockout.signIn')).waitFor();
  await captureScreen('security-lockout-sign-in');

  await app.getText(t('security.lockout.signIn')).click();
  await app.pressButton(t('auth.forgotPassword.submit'));
  await app.getText(t('security.lockout.reset')).click();
  await app.typeText(t('auth.resetPassword.code'), text.match(/(\d{4} ){4}\d{4}/)[0]);
  await app.typeText(t('settings.password.new'), 'a brand new passphrase');
  await app.pressButton(t('auth.resetPassword.submit'));
  await app.getText(t('errors.dob_required')).waitFor();
  await captureScreen('security-lockout-date-of-birth');
});
