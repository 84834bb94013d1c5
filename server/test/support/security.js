import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { generateAuthenticatorCode } from './authenticator.js';
import { findLatestCode, receiveEmails } from './emails.js';

export const PHONE = { id: randomUUID(), model: 'Pixel 8' };
export const REAUTHENTICATION = { currentPassword: TEST_PASSWORD };

export function logIn({ anonymousClient }, { email }, fields) {
  return anonymousClient.post('/auth/login', { email, password: TEST_PASSWORD, ...fields });
}

export async function listDevices(user) {
  return (await user.get('/me/sessions').expect(200)).body.items;
}

export async function startSetup(user, fields) {
  const request = user.post('/me/second-factor/setup', { ...REAUTHENTICATION, ...fields });
  return (await request.expect(200)).body;
}

/** Returns `{ secret, uri, recoveryCodes }`. The code of the current time step is then used. */
export async function enableSecondFactor({ clock }, user, fields) {
  const setup = await startSetup(user, fields);
  const code = generateAuthenticatorCode(setup.secret, clock.now());
  await user.post('/me/second-factor/enable', { code }).expect(200);
  return setup;
}

export async function getChallenge(server, user) {
  return (await logIn(server, user).expect(401)).body.params.challenge;
}

export async function receiveConfirmationCode(server, address) {
  return findLatestCode(await receiveEmails(server, address), /^\d{6}$/m);
}
