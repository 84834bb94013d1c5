import { describe, expect, it } from 'vitest';
import { dumpRows } from '../contract/databaseRows.js';
import { generateAuthenticatorCode } from '../support/authenticator.js';
import { receiveEmails } from '../support/emails.js';
import { createPasswordClient, NEW_PASSWORD } from '../support/passwords.js';
import {
  enableSecondFactor,
  getChallenge,
  logIn,
  REAUTHENTICATION,
  startSetup,
} from '../support/security.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { anonymousClient, clock, createClient, createUser } = server;

async function createProtectedUser() {
  const user = await createUser();
  const setup = await enableSecondFactor(server, user);
  clock.advanceBy({ minutes: 5 });
  return { user, ...setup, code: generateAuthenticatorCode(setup.secret, clock.now()) };
}

const submitCode = (challenge, code) =>
  anonymousClient.post('/auth/login/second-factor', { challenge, code });
const logInWithCode = async (user, code) => submitCode(await getChallenge(server, user), code);
const listSubjects = async ({ email }) =>
  (await receiveEmails(server, email)).map(({ subject }) => subject);

describe('setting up two-step sign-in', () => {
  it('needs the password', async () => {
    const user = await createUser();

    const { body } = await user.post('/me/second-factor/setup', { currentPassword: 'incorrect' });

    expect(body.code).toBe('incorrect_password');
  });

  it('gives a link that names Boab and the account', async () => {
    const { uri, secret } = await startSetup(await createUser({ email: 'amina@example.com' }));

    expect(uri).toContain(`otpauth://totp/Boab:amina%40example.com?issuer=Boab&secret=${secret}`);
  });

  it('has no effect until a code of the new secret is entered', async () => {
    const user = await createUser();
    const [code] = (await startSetup(user)).recoveryCodes;

    await user.post('/me/second-factor/enable', { code }).expect(422);

    expect((await logIn(server, user)).status).toBe(200);
  });

  it('stores neither the secret nor a recovery code', async () => {
    const { user, secret, recoveryCodes } = await createProtectedUser();

    const rows = (await dumpRows(server.context, user.id)).join();

    expect(rows).toContain('second_factors');
    for (const text of [secret, recoveryCodes[0].replace('-', '')]) {
      expect(rows).not.toMatch(new RegExp(`${text}|${Buffer.from(text).toString('hex')}`));
    }
  });

  it('replaces the secret and recovery codes for a new phone', async () => {
    const { user, recoveryCodes } = await createProtectedUser();

    const setup = await enableSecondFactor(server, user, { code: recoveryCodes[0] });

    expect((await logInWithCode(user, recoveryCodes[1])).status).toBe(422);
    expect((await logInWithCode(user, setup.recoveryCodes[1])).status).toBe(200);
  });
});

describe('signing in with a second factor', () => {
  it('gives a session for the password and a code typed with a space', async () => {
    const { user, code } = await createProtectedUser();

    const { body } = await logInWithCode(user, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect((await createClient(body.token).get('/me')).body.id).toBe(user.id);
  });

  it.each([
    [30, 200],
    [60, 422],
  ])('responds to a code from %i seconds ago with %i', async (seconds, expectedStatus) => {
    const { user, code } = await createProtectedUser();
    clock.advanceBy({ seconds });

    expect((await logInWithCode(user, code)).status).toBe(expectedStatus);
  });

  it('accepts a code once, even in two requests at the same time', async () => {
    const { user, code } = await createProtectedUser();
    const challenge = await getChallenge(server, user);

    const responses = await Promise.all([submitCode(challenge, code), submitCode(challenge, code)]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['code_already_used', undefined]);
  });

  it('accepts a recovery code once, in any letter case', async () => {
    const { user, recoveryCodes } = await createProtectedUser();

    expect((await logInWithCode(user, recoveryCodes[0].toLowerCase())).status).toBe(200);
    expect((await logInWithCode(user, recoveryCodes[0])).body.code).toBe('incorrect_code');
    expect((await user.get('/me/second-factor')).body.recoveryCodeCount).toBe(9);
  });

  it('refuses a challenge after 10 minutes', async () => {
    const { user, recoveryCodes } = await createProtectedUser();
    const challenge = await getChallenge(server, user);
    clock.advanceBy({ minutes: 10 });

    expect((await submitCode(challenge, recoveryCodes[0])).body.code).toBe('sign_in_expired');
  });

  it('refuses an earlier challenge, and still asks for a code, after a password reset', async () => {
    const { user, code } = await createProtectedUser();
    const challenge = await getChallenge(server, user);
    const { requestCode, confirmReset } = createPasswordClient(server);

    await confirmReset(user.email, await requestCode(user.email)).expect(204);

    expect((await submitCode(challenge, code)).body.code).toBe('sign_in_expired');
    const { body } = await logIn(server, user, { password: NEW_PASSWORD });
    expect(body.code).toBe('second_factor_required');
  });
});

describe('changing a second factor', () => {
  it.each(['/me/second-factor/setup', '/me/second-factor/disable', '/me/recovery-codes'])(
    '%s needs a code besides the password',
    async (path) => {
      const { user } = await createProtectedUser();

      expect((await user.post(path, REAUTHENTICATION)).body.code).toBe('incorrect_code');
    },
  );

  it('turns it off, with an email at each change', async () => {
    const { user, code } = await createProtectedUser();

    await user.post('/me/second-factor/disable', { ...REAUTHENTICATION, code }).expect(200);

    expect((await listSubjects(user)).sort()).toEqual([
      'Two-step sign-in is off',
      'Two-step sign-in is set up',
    ]);
    expect((await logIn(server, user)).status).toBe(200);
  });

  it('replaces the recovery codes', async () => {
    const { user, code, recoveryCodes } = await createProtectedUser();

    const { body } = await user.post('/me/recovery-codes', { ...REAUTHENTICATION, code });

    expect((await logInWithCode(user, recoveryCodes[0])).status).toBe(422);
    expect((await logInWithCode(user, body.recoveryCodes[0])).status).toBe(200);
    expect(await listSubjects(user)).toContain('You have new recovery codes');
  });
});
