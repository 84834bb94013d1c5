import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { receiveEmails } from '../support/emails.js';
import { NEW_PASSWORD } from '../support/passwords.js';
import { listDevices, logIn, PHONE } from '../support/security.js';
import { START_TIME, startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { clock, createClient, createUser } = server;

async function logInOnDevice(user, device = PHONE) {
  return createClient((await logIn(server, user, { device }).expect(200)).body.token);
}

describe('devices', () => {
  it('are listed with their model and last use, this one first', async () => {
    const user = await createUser();
    const phone = await logInOnDevice(user);
    clock.advanceBy({ days: 2 });
    await phone.get('/me');
    const lastUsedAt = clock.now().toISOString();
    clock.advanceBy({ days: 1 });

    expect(await listDevices(user)).toMatchObject([
      { isCurrent: true },
      { isCurrent: false, deviceModel: 'Pixel 8', createdAt: START_TIME, lastUsedAt },
    ]);
  });

  it('can be signed out one at a time', async () => {
    const user = await createUser();
    const [phone, otherPhone] = [await logInOnDevice(user), await logInOnDevice(user)];
    const [{ id }] = await listDevices(phone);

    await user.delete(`/me/sessions/${id}`).expect(204);

    expect((await phone.get('/me')).body.params.reason).toBe('signed_out_remotely');
    expect((await otherPhone.get('/me')).status).toBe(200);
  });

  it('can all be signed out but this one, and their sign-ins stay on record', async () => {
    const user = await createUser();
    await logInOnDevice(user);

    await user.delete('/me/sessions').expect(204);

    expect(await listDevices(user)).toMatchObject([{ isCurrent: true }]);
    const { body } = await (
      await server.createOperator()
    ).get(`/operator/customers/${user.id}/timeline`);
    expect(body.items[0].signIn).toMatchObject({ deviceModel: 'Pixel 8', ipAddress: '127.0.0.1' });
  });
});

describe('security emails', () => {
  it('report each device once, even after it has signed out', async () => {
    const user = await createUser();
    await (await logInOnDevice(user)).post('/auth/logout');
    await logInOnDevice(user);
    await logInOnDevice(user, { id: randomUUID(), model: 'iPhone 15' });

    const emails = await receiveEmails(server, user.email);

    expect(emails.map(({ text }) => text.match(/Device: (.+)/)[1]).sort()).toEqual([
      'Pixel 8',
      'iPhone 15',
    ]);
  });

  it('report a password change', async () => {
    const user = await createUser();

    await user.put('/me/password', { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD });

    expect(await receiveEmails(server, user.email)).toMatchObject([
      { subject: 'Your password was changed' },
    ]);
  });
});
