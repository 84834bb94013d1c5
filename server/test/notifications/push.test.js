import { afterEach, describe, expect, it, vi } from 'vitest';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { withTransaction } from '../../src/db/transaction.js';
import { recordNotifications } from '../../src/modules/core/notifications/service.js';
import { createSession } from '../../src/modules/identity/sessions/tokens.js';
import { buildNotification } from '../support/notifications.js';
import { startTestServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';
import { createUserWithDevice, notifyUser, registerDevice } from './pushSteps.js';

const server = await startTestServer();
const { clock, context, createApprovedUser, createClient, gateways, runJobs } = server;

afterEach(() => vi.restoreAllMocks());

const listMessages = (token) => gateways.push.listMessages().filter(({ to }) => to === token);

describe('push delivery', () => {
  it('announces a payout with no amount or name', async () => {
    const { user, token } = await createUserWithDevice(server, { balances: { AUD: '200' } });
    const transfer = await sendTransfer(user, { sendAud: '100' });

    await runJobs();

    expect(listMessages(token)).toEqual([
      {
        to: token,
        title: 'Transfer paid out',
        body: 'Your money has arrived.',
        data: { type: 'transfer_paid_out', resourceId: transfer.id },
        channelId: 'default',
        sound: 'default',
        priority: 'high',
      },
    ]);
  });

  it("prefers the device's language to the account's", async () => {
    const { user, token } = await createUserWithDevice(server, { language: 'en' });
    await user.put('/me/push-token', { token, language: 'fr' }).expect(204);

    await notifyUser(server, user);

    expect(listMessages(token)).toMatchObject([{ title: 'Transfert versé' }]);
  });

  it("uses the user's language", async () => {
    const { user, token } = await createUserWithDevice(server, { language: 'fr' });

    await notifyUser(server, user);

    expect(listMessages(token)).toMatchObject([{ title: 'Transfert versé' }]);
  });

  it('reaches every signed-in device', async () => {
    const { user, token } = await createUserWithDevice(server);
    const secondToken = await registerDevice(createClient(await createSession(context, user.id)));

    const tickets = await notifyUser(server, user);

    expect(tickets.map(({ to }) => to).sort()).toEqual([token, secondToken].sort());
  });

  it('sends nothing while isPushEnabled is false', async () => {
    const { user } = await createUserWithDevice(server);
    await user.patch('/me', { isPushEnabled: false }).expect(200);

    expect(await notifyUser(server, user)).toEqual([]);
  });

  it('sends nothing for a transaction that rolls back', async () => {
    const { user, token } = await createUserWithDevice(server);
    const action = withTransaction(context, async (transaction) => {
      await recordNotifications(transaction, [buildNotification(user)]);
      throw new Error('Rolled back');
    });
    await expect(action).rejects.toThrow('Rolled back');

    await runQueuedJobs(context);

    expect(listMessages(token)).toEqual([]);
  });

  it('sends a large batch in requests of 100 messages', async () => {
    const { user } = await createUserWithDevice(server);
    const send = vi.spyOn(gateways.push, 'send');
    await recordNotifications(
      context,
      Array.from({ length: 250 }, () => buildNotification(user)),
    );

    await runQueuedJobs(context);

    expect(send.mock.calls.map(([messages]) => messages.length).sort()).toEqual([100, 100, 50]);
  });

  it('does not call the push service for a user without a device', async () => {
    await notifyUser(server, await createApprovedUser());

    expect(gateways.push.send).not.toHaveBeenCalled();
  });

  it('costs one statement for a user without a device', async () => {
    const notification = buildNotification(await createApprovedUser(), 'transfer_received');
    const query = vi.fn((statement) => context.db.query(statement));

    await recordNotifications({ ...context, db: { query } }, [notification]);

    expect(query).toHaveBeenCalledOnce();
  });

  it('reaches the users of a batch who have a device', async () => {
    const { user, token } = await createUserWithDevice(server);
    const otherUser = await createApprovedUser();
    await recordNotifications(context, [buildNotification(otherUser), buildNotification(user)]);

    await runQueuedJobs(context);

    expect(listMessages(token)).toHaveLength(1);
  });

  it('is repeated after the gateway throws', async () => {
    const { user, token } = await createUserWithDevice(server);
    vi.spyOn(gateways.push, 'send').mockRejectedValueOnce(new Error('Timed out'));
    await recordNotifications(context, [buildNotification(user)]);

    await runJobs();

    expect(listMessages(token)).toHaveLength(1);
  });
});

describe('a push token', () => {
  it("replaces the session's previous token", async () => {
    const { user } = await createUserWithDevice(server);

    const newToken = await registerDevice(user);

    expect(await notifyUser(server, user)).toMatchObject([{ to: newToken }]);
  });

  it('is stored once when registered concurrently', async () => {
    const { user, token } = await createUserWithDevice(server);

    await Promise.all([1, 2, 3].map(() => registerDevice(user, token)));

    expect(await notifyUser(server, user)).toMatchObject([{ to: token }]);
  });

  it('moves to the next user of the same phone', async () => {
    const { user: firstUser, token } = await createUserWithDevice(server);
    const secondUser = await createApprovedUser();

    await registerDevice(secondUser, token);

    expect(await notifyUser(server, firstUser)).toEqual([]);
    expect(await notifyUser(server, secondUser)).toMatchObject([{ to: token }]);
  });

  it('is deleted at sign-out', async () => {
    const { user } = await createUserWithDevice(server);

    await user.post('/auth/logout').expect(204);

    expect(await notifyUser(server, user)).toEqual([]);
  });

  it('is deleted on request', async () => {
    const { user } = await createUserWithDevice(server);

    await user.delete('/me/push-token').expect(204);

    expect(await notifyUser(server, user)).toEqual([]);
  });

  it('is not used after its session has expired', async () => {
    const { user } = await createUserWithDevice(server);

    clock.advanceBy({ days: 31 });

    expect(await notifyUser(server, user)).toEqual([]);
  });

  it('is deleted when a ticket reports it as unregistered', async () => {
    const { user, token } = await createUserWithDevice(server);
    gateways.push.unregisterToken(token);

    await notifyUser(server, user);

    expect(await notifyUser(server, user)).toEqual([]);
  });
});
