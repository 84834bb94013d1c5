import { describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { selectPasswordReset } from '../../src/modules/identity/passwords/repository.js';
import { createPasswordClient, INCORRECT_CODE, NEW_PASSWORD } from '../support/passwords.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const { context, clock, createUser, createClient, runJobs } = testServer;
const { requestReset, requestCode, confirmReset, listEmails, logIn } =
  createPasswordClient(testServer);

const UNKNOWN_EMAIL = 'nobody@boab.test';

async function createUserWithCode() {
  const user = await createUser();
  return { user, email: user.email, code: await requestCode(user.email) };
}

function sendIncorrectCodes(email, count) {
  return Promise.all(Array.from({ length: count }, () => confirmReset(email, INCORRECT_CODE)));
}

describe('POST /auth/password-resets', () => {
  it('responds identically for a known and an unknown address', async () => {
    const { email } = await createUser();

    const { status, text } = await requestReset(email);

    expect(await requestReset(UNKNOWN_EMAIL)).toMatchObject({ status, text });
  });

  it('sends nothing to an unknown address', async () => {
    await requestReset(UNKNOWN_EMAIL);
    await runJobs();

    expect(listEmails(UNKNOWN_EMAIL)).toEqual([]);
  });

  it('ignores the letter case and outer spaces of the address', async () => {
    const { email } = await createUser();

    await requestReset(` ${email.toUpperCase()} `);
    await runJobs();

    expect(listEmails(email)).toHaveLength(1);
  });

  it.each([
    ['en', 'Your Boab password reset code'],
    ['fr', 'Votre code de réinitialisation Boab'],
  ])('writes to a user in language %s', async (language, subject) => {
    const { email } = await createUser({ language });

    await requestCode(email);

    expect(listEmails(email)).toMatchObject([{ subject }]);
  });

  it('stores only a hash of the code', async () => {
    const { user } = await createUserWithCode();

    expect((await selectPasswordReset(context, user.id)).codeHash).toMatch(/^\$argon2id\$/);
  });

  it('prunes the code once it has expired', async () => {
    const { user } = await createUserWithCode();

    clock.advanceBy({ minutes: 15 });
    await runJobs();

    expect(await selectPasswordReset(context, user.id)).toBeUndefined();
  });
});

describe('POST /auth/password-resets/confirm', () => {
  it('replaces the password', async () => {
    const { email, code } = await createUserWithCode();

    await confirmReset(email, code).expect(204);

    expect((await logIn(email, NEW_PASSWORD)).status).toBe(200);
    expect((await logIn(email, TEST_PASSWORD)).status).toBe(401);
  });

  it('revokes every session', async () => {
    const { user, email, code } = await createUserWithCode();
    const otherDevice = createClient((await logIn(email, TEST_PASSWORD)).body.token);

    await confirmReset(email, code);

    expect((await user.get('/me')).status).toBe(401);
    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  it('accepts a code pasted with spaces and a full stop', async () => {
    const { email, code } = await createUserWithCode();

    const { status } = await confirmReset(email, ` ${code.slice(0, 4)} ${code.slice(4)}.`);

    expect(status).toBe(204);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const { email, code } = await createUserWithCode();

    const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 422]);
  });

  it.each([
    [899, 204],
    [900, 422],
  ])('responds to a code that is %i seconds old with %i', async (seconds, expectedStatus) => {
    const { email, code } = await createUserWithCode();

    clock.advanceBy({ seconds });

    expect((await confirmReset(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 204],
    [5, 422],
  ])(
    'responds to the correct code after %i incorrect ones with %i',
    async (count, expectedStatus) => {
      const { email, code } = await createUserWithCode();

      await sendIncorrectCodes(email, count);

      expect((await confirmReset(email, code)).status).toBe(expectedStatus);
    },
  );

  it('accepts a new code after the attempts ran out', async () => {
    const { email } = await createUserWithCode();
    await sendIncorrectCodes(email, 5);

    expect((await confirmReset(email, await requestCode(email))).status).toBe(204);
  });

  it('refuses a code that a newer one replaced', async () => {
    const { email, code } = await createUserWithCode();
    await requestCode(email);

    expect((await confirmReset(email, code)).status).toBe(422);
  });

  it("refuses another user's code", async () => {
    const { email } = await createUserWithCode();
    const { code: otherCode } = await createUserWithCode();

    expect((await confirmReset(email, otherCode)).status).toBe(422);
  });

  it('refuses the code of a closed account whose address is in use again', async () => {
    const { user, email, code } = await createUserWithCode();
    await user.delete('/me').expect(204);
    await createUser({ email });

    expect((await confirmReset(email, code)).status).toBe(422);
  });

  it('responds identically to an incorrect code for a known and an unknown address', async () => {
    const { email } = await createUserWithCode();

    const { status, body } = await confirmReset(email, INCORRECT_CODE);

    expect(body).toMatchObject({ code: 'invalid_reset_code', params: { field: 'code' } });
    expect(await confirmReset(UNKNOWN_EMAIL, INCORRECT_CODE)).toMatchObject({ status, body });
  });

  it('keeps the code valid when the new password is too short', async () => {
    const { email, code } = await createUserWithCode();

    await confirmReset(email, code, 'short').expect(400);

    expect((await confirmReset(email, code)).status).toBe(204);
  });
});
