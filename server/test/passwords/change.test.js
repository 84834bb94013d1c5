import { describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { createPasswordClient, NEW_PASSWORD } from '../support/passwords.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const { createUser, createClient } = testServer;
const { requestCode, confirmReset, logIn } = createPasswordClient(testServer);

function changePassword(user, fields) {
  const defaults = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };
  return user.put('/me/password', { ...defaults, ...fields });
}

describe('PUT /me/password', () => {
  it('replaces the password', async () => {
    const user = await createUser();

    await changePassword(user).expect(204);

    expect((await logIn(user.email, NEW_PASSWORD)).status).toBe(200);
    expect((await logIn(user.email, TEST_PASSWORD)).status).toBe(401);
  });

  it('revokes every session except the current one', async () => {
    const user = await createUser();
    const otherDevice = createClient((await logIn(user.email, TEST_PASSWORD)).body.token);

    await changePassword(user);

    expect((await user.get('/me')).status).toBe(200);
    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  it('tells another device why its session ended', async () => {
    const user = await createUser();
    const otherDevice = createClient((await logIn(user.email, TEST_PASSWORD)).body.token);

    await changePassword(user);

    expect((await otherDevice.get('/me')).body.params).toEqual({ reason: 'password_changed' });
  });

  it('refuses an incorrect current password with 422, not 401', async () => {
    const user = await createUser();

    const { body } = await changePassword(user, { currentPassword: 'incorrect' }).expect(422);

    expect(body).toMatchObject({
      code: 'incorrect_password',
      params: { field: 'currentPassword' },
    });
  });

  it.each([9, 129])('refuses a new password of %i characters', async (length) => {
    const user = await createUser();

    const { body } = await changePassword(user, { newPassword: 'x'.repeat(length) }).expect(400);

    expect(body.params.field).toBe('newPassword');
  });

  it.each([
    ['weak_password', 'password123'],
    ['unchanged_password', TEST_PASSWORD],
  ])('responds with %s at the field for the new password %j', async (code, newPassword) => {
    const { body } = await changePassword(await createUser(), { newPassword });

    expect(body).toMatchObject({ code, params: { field: 'newPassword' } });
  });

  it('applies only one of two concurrent changes', async () => {
    const user = await createUser();

    const responses = await Promise.all([changePassword(user), changePassword(user)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 422]);
  });

  it('invalidates an unused reset code', async () => {
    const user = await createUser();
    const code = await requestCode(user.email);

    await changePassword(user);

    expect((await confirmReset(user.email, code)).status).toBe(422);
  });
});
