import { describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { receiveEmails } from '../support/emails.js';
import { createPasswordClient, INCORRECT_CODE, NEW_PASSWORD } from '../support/passwords.js';
import { repeatRequest } from '../support/requests.js';
import {
  enableSecondFactor,
  REAUTHENTICATION,
  receiveConfirmationCode,
} from '../support/security.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { anonymousClient, clock, createClient, createUser, createApprovedUser } = server;
const { requestCode, confirmReset } = createPasswordClient(server);

const changeEmail = (user, email, fields) =>
  user.put('/me/email', { ...REAUTHENTICATION, email, ...fields });
const confirmEmail = (user, code) => user.post('/me/email/confirm', { code });

async function createUserWithCode() {
  const user = await createUser({ isEmailConfirmed: false });
  await user.post('/me/email/codes').expect(204);
  return { user, code: await receiveConfirmationCode(server, user.email) };
}

describe('confirming an address', () => {
  it('uses the code that sign-up sends', async () => {
    const email = 'new@example.com';
    const { body } = await anonymousClient.post('/auth/signup', { email, password: TEST_PASSWORD });
    expect(body.user.isEmailConfirmed).toBe(false);

    const response = await confirmEmail(
      createClient(body.token),
      await receiveConfirmationCode(server, email),
    );

    expect(response.body).toMatchObject({ email, isEmailConfirmed: true });
  });

  it.each([
    ['5 wrong attempts', (user) => repeatRequest(5, () => confirmEmail(user, INCORRECT_CODE))],
    ['24 hours', () => clock.advanceBy({ hours: 24 })],
    ['a change of address', (user) => changeEmail(user, `other-${user.email}`).expect(200)],
  ])('refuses the code after %s', async (_name, invalidateCode) => {
    const { user, code } = await createUserWithCode();

    await invalidateCode(user);

    expect((await confirmEmail(user, code)).body.code).toBe('invalid_confirmation_code');
  });
});

describe('changing an address', () => {
  it('replaces an unconfirmed one at once, and revokes the reset code that it got', async () => {
    const user = await createUser({ isEmailConfirmed: false });
    const resetCode = await requestCode(user.email);

    const { body } = await changeEmail(user, ' Corrected@Example.com ');

    expect(body).toMatchObject({ email: 'corrected@example.com', isEmailConfirmed: false });
    expect((await confirmReset(body.email, resetCode)).body.code).toBe('invalid_reset_code');
  });

  it('keeps a confirmed one until the new one is confirmed, then writes to it', async () => {
    const user = await createUser();
    const email = `new-${user.email}`;
    expect((await changeEmail(user, email)).body.email).toBe(user.email);
    expect((await user.get('/me/email')).body).toEqual({ pendingEmail: email });

    const { body } = await confirmEmail(user, await receiveConfirmationCode(server, email));

    expect(body).toMatchObject({ email, isEmailConfirmed: true });
    expect(await receiveEmails(server, user.email)).toMatchObject([
      { subject: 'Your email address was changed' },
    ]);
  });

  it('needs the password and the second factor', async () => {
    const user = await createUser();
    const [code] = (await enableSecondFactor(server, user)).recoveryCodes;
    const email = `new-${user.email}`;

    await changeEmail(user, email, { currentPassword: 'incorrect', code }).expect(422);
    await changeEmail(user, email).expect(422);

    expect((await changeEmail(user, email, { code })).status).toBe(200);
  });

  it('is refused while the account is frozen', async () => {
    const user = await createUser({ isFrozen: true });

    expect((await changeEmail(user, `new-${user.email}`)).body.code).toBe('account_frozen');
  });

  it("refuses another account's address", async () => {
    const [user, otherUser] = [await createUser(), await createUser()];

    expect((await changeEmail(user, otherUser.email)).body.code).toBe('email_in_use');
  });

  it('refuses an address that another account took before its confirmation', async () => {
    const user = await createUser();
    const email = `new-${user.email}`;
    await changeEmail(user, email).expect(200);
    await createUser({ email });

    const { body } = await confirmEmail(user, await receiveConfirmationCode(server, email));

    expect(body.code).toBe('email_in_use');
  });
});

describe('a password reset through an unconfirmed address', () => {
  it.each([
    [undefined, 'dob_required'],
    ['1990-01-02', 'incorrect_dob'],
    ['1990-01-01', undefined],
  ])('responds to the date of birth %s with the error %s', async (dob, expectedCode) => {
    const { email } = await createApprovedUser({ isEmailConfirmed: false });
    const fields = { email, dob, code: await requestCode(email), newPassword: NEW_PASSWORD };

    const { body } = await anonymousClient.post('/auth/password-resets/confirm', fields);

    expect(body.code).toBe(expectedCode);
  });

  it('needs no date of birth without an identity', async () => {
    const { email } = await createUser({ isEmailConfirmed: false });

    expect((await confirmReset(email, await requestCode(email))).status).toBe(204);
  });
});
