import { TEST_PASSWORD } from '../../server/dev/testLogins.js';
import { generateAuthenticatorCode } from '../../server/test/support/authenticator.js';

/** Resolves to the `{ secret, recoveryCodes }` of the new second factor of `user`. */
export async function enableSecondFactor(user) {
  const setup = await user.post('/me/second-factor/setup', { currentPassword: TEST_PASSWORD });
  await user.post('/me/second-factor/enable', {
    code: generateAuthenticatorCode(setup.secret, new Date()),
  });
  return setup;
}

export async function submitCredentials({ app, t }, { email }) {
  await app.pressButton(t('auth.signIn'));
  await app.typeText(t('common.email.label'), email);
  await app.typeText(t('common.password.label'), TEST_PASSWORD);
  await app.pressButton(t('auth.signIn'));
}

/** Goes from the first step of the setup to the second, and resolves to the key that it shows. */
export async function revealKey({ app, t }) {
  await app.typeText(t('common.password.label'), TEST_PASSWORD);
  await app.pressButton(t('common.continue'));
  return (await app.getText(/^(\w{4} ){7}\w{4}$/).innerText()).replaceAll(' ', '');
}

export function typeAuthenticatorCode({ app, t }, secret, time = new Date()) {
  return app.typeText(t('security.code.authenticator'), generateAuthenticatorCode(secret, time));
}
