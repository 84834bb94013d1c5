import { beforeEach, describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { executeStatement, sql } from '../../src/db/sql.js';
import { findLatestCode, receiveEmails } from '../support/emails.js';
import { INCORRECT_CODE, NEW_PASSWORD } from '../support/passwords.js';
import { repeatRequest } from '../support/requests.js';
import { enableSecondFactor, getChallenge, PHONE } from '../support/security.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({
  config: { isRateLimitEnabled: true, trustedProxyCount: 1 },
});
const { context, anonymousClient, clock, createUser } = server;

const HOME_IP = '203.0.113.1';
const UNKNOWN_IP = '203.0.113.2';
const STRANGER_IP = '198.51.100.1';

const postFrom = (ipAddress, path, body) =>
  anonymousClient.post(path, body).set('X-Forwarded-For', ipAddress);
const logInFrom = (ipAddress, fields) =>
  postFrom(ipAddress, '/auth/login', { password: TEST_PASSWORD, ...fields });
const confirmResetFrom = (ipAddress, fields) =>
  postFrom(ipAddress, '/auth/password-resets/confirm', { newPassword: NEW_PASSWORD, ...fields });
const guessPasswords = (email) =>
  repeatRequest(10, () => logInFrom(STRANGER_IP, { email, password: 'incorrect' }));

/** Returns the address of an account whose owner has signed in, and whose limits are used up. */
async function createLockedOutAccount(attributes) {
  const { email } = await createUser(attributes);
  await logInFrom(HOME_IP, { email, device: PHONE }).expect(200);

  await guessPasswords(email);
  await repeatRequest(5, () => postFrom(STRANGER_IP, '/auth/password-resets', { email }));
  const code = findLatestCode(await receiveEmails(server, email), /(\d{4} ){4}\d{4}/);
  await repeatRequest(5, () => confirmResetFrom(STRANGER_IP, { email, code: INCORRECT_CODE }));
  return { email, backupCode: code };
}

beforeEach(async () => {
  await executeStatement(context, sql`DELETE FROM rate_limits`);
});

describe("after a stranger has used up an account's limits", () => {
  it('the owner signs in on their phone anywhere, or on any device at home', async () => {
    const { email } = await createLockedOutAccount();

    expect((await logInFrom(UNKNOWN_IP, { email, device: PHONE })).status).toBe(200);
    expect((await logInFrom(HOME_IP, { email })).status).toBe(200);
  });

  it('the owner can request a reset code at home', async () => {
    const { email } = await createLockedOutAccount();

    expect((await postFrom(HOME_IP, '/auth/password-resets', { email })).status).toBe(204);
  });

  it('the owner gets in from anywhere with the backup code, while the guessing goes on', async () => {
    const { email, backupCode: code } = await createLockedOutAccount();
    clock.advanceBy({ minutes: 59 });

    await confirmResetFrom(UNKNOWN_IP, { email, code }).expect(204);
    await guessPasswords(email);

    expect((await logInFrom(UNKNOWN_IP, { email, password: NEW_PASSWORD })).status).toBe(200);
  });

  it('a new IP address and device ID earn no further guess', async () => {
    const { email } = await createLockedOutAccount();
    const device = { id: '0'.repeat(32) };

    expect((await logInFrom(UNKNOWN_IP, { email, device })).status).toBe(429);
    expect((await postFrom(UNKNOWN_IP, '/auth/password-resets', { email, device })).status).toBe(
      429,
    );
  });
});

describe('a backup code', () => {
  it.each([
    ['an hour', () => clock.advanceBy({ hours: 1 })],
    ['one use', (fields) => confirmResetFrom(HOME_IP, fields).expect(204)],
  ])('is refused after %s', async (_name, invalidateCode) => {
    const { email, backupCode: code } = await createLockedOutAccount();

    await invalidateCode({ email, code });

    expect((await confirmResetFrom(HOME_IP, { email, code })).status).toBe(422);
  });

  it('allows 5 guesses at the date of birth', async () => {
    const attributes = { kycStatus: 'approved', isEmailConfirmed: false };
    const { email, backupCode: code } = await createLockedOutAccount(attributes);
    await repeatRequest(5, () => confirmResetFrom(HOME_IP, { email, code, dob: '1980-01-01' }));

    expect((await confirmResetFrom(HOME_IP, { email, code, dob: '1990-01-01' })).status).toBe(429);
  });
});

describe('guessing', () => {
  it('is limited on a known device too', async () => {
    const { email } = await createLockedOutAccount();
    await repeatRequest(10, () =>
      logInFrom(HOME_IP, { email, device: PHONE, password: 'incorrect' }),
    );

    expect((await logInFrom(HOME_IP, { email, device: PHONE })).status).toBe(429);
  });

  it('stops after 5 wrong second-factor codes, whatever the challenge', async () => {
    const user = await createUser();
    const { recoveryCodes } = await enableSecondFactor(server, user);
    const submitCode = async (code) =>
      postFrom(HOME_IP, '/auth/login/second-factor', {
        challenge: await getChallenge(server, user),
        code,
      });
    await repeatRequest(5, () => submitCode(INCORRECT_CODE));

    expect((await submitCode(recoveryCodes[0])).status).toBe(429);
  });
});
