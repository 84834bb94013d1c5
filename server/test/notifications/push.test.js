import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { withTransaction } from '../../src/db/transaction.js';
import { recordNotifications } from '../../src/modules/core/notifications/service.js';
import { checkPushReceipts } from '../../src/modules/identity/push/service.js';
import { createSession } from '../../src/modules/identity/sessions/tokens.js';
import { buildNotification } from '../support/notifications.js';
import { startTestServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';

const { clock, context, createApprovedUser, createClient, gateways, runJobs } =
  await startTestServer();

afterEach(() => vi.restoreAllMocks());

async function registerDevice(client, token = `ExponentPushToken[${randomUUID()}]`) {
  await client.put('/me/push-token', { token }).expect(204);
  return token;
}

async function createUserWithDevice(attributes) {
  const user = await createApprovedUser(attributes);
  return { user, token: await registerDevice(user) };
}

/** Notifies `user`, and returns the gateway's tickets for the resulting messages. */
async function notifyUser(user) {
  const send = vi.spyOn(gateways.push, 'send').mockClear();
  await recordNotifications(context, [buildNotification(user)]);
  await runQueuedJobs(context);
  return send.mock.settledResults.flatMap(({ value }) => value);
}

const listMessages = (token) => gateways.push.listMessages().filter(({ to }) => to === token);

describe('push delivery', () => {
  it('announces a payout with no amount or name', async () => {
    const { user, token } = await createUserWithDevice({ balances: { AUD: '200' } });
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
    const { user, token } = await createUserWithDevice({ language: 'en' });
    await user.put('/me/push-token', { token, language: 'fr' }).expect(204);

    await notifyUser(user);

    expect(listMessages(token)).toMatchObject([{ title: 'Transfert versé' }]);
  });

  it("uses the user's language", async () => {
    const { user, token } = await createUserWithDevice({ language: 'fr' });

    await notifyUser(user);

    expect(listMessages(token)).toMatchObject([{ title: 'Transfert versé' }]);
  });

  it('reaches every signed-in device', async () => {
    const { user, token } = await createUserWithDevice();
    const secondToken = await registerDevice(createClient(await createSession(context, user.id)));

    const tickets = await notifyUser(user);

    expect(tickets.map(({ to }) => to).sort()).toEqual([token, secondToken].sort());
  });

  it('sends nothing while isPushEnabled is false', async () => {
    const { user } = await createUserWithDevice();
    await user.patch('/me', { isPushEnabled: false }).expect(200);

    expect(await notifyUser(user)).toEqual([]);
  });

  it('sends nothing for a transaction that rolls back', async () => {
    const { user, token } = await createUserWithDevice();
    const action = withTransaction(context, async (transaction) => {
      await recordNotifications(transaction, [buildNotification(user)]);
      throw new Error('Rolled back');
    });
    await expect(action).rejects.toThrow('Rolled back');

    await runQueuedJobs(context);

    expect(listMessages(token)).toEqual([]);
  });

  it('sends a large batch in requests of 100 messages', async () => {
    const { user } = await createUserWithDevice();
    const send = vi.spyOn(gateways.push, 'send');
    await recordNotifications(
      context,
      Array.from({ length: 250 }, () => buildNotification(user)),
    );

    await runQueuedJobs(context);

    expect(send.mock.calls.map(([messages]) => messages.length).sort()).toEqual([100, 100, 50]);
  });

  it('does not call the push service for a user without a device', async () => {
    await notifyUser(await createApprovedUser());

    expect(gateways.push.send).not.toHaveBeenCalled();
  });

  it('costs one statement for a user without a device', async () => {
    const notification = buildNotification(await createApprovedUser(), 'transfer_received');
    const query = vi.fn((statement) => context.db.query(statement));

    await recordNotifications({ ...context, db: { query } }, [notification]);

    expect(query).toHaveBeenCalledOnce();
  });

  it('reaches the users of a batch who have a device', async () => {
    const { user, token } = await createUserWithDevice();
    const otherUser = await createApprovedUser();
    await recordNotifications(context, [buildNotification(otherUser), buildNotification(user)]);

    await runQueuedJobs(context);

    expect(listMessages(token)).toHaveLength(1);
  });

  it('is repeated after the gateway throws', async () => {
    const { user, token } = await createUserWithDevice();
    vi.spyOn(gateways.push, 'send').mockRejectedValueOnce(new Error('Timed out'));
    await recordNotifications(context, [buildNotification(user)]);

    await runJobs();

    expect(listMessages(token)).toHaveLength(1);
  });
});

describe('a push token', () => {
  it("replaces the session's previous token", async () => {
    const { user } = await createUserWithDevice();

    const newToken = await registerDevice(user);

    expect(await notifyUser(user)).toMatchObject([{ to: newToken }]);
  });

  it('is stored once when registered concurrently', async () => {
    const { user, token } = await createUserWithDevice();

    await Promise.all([1, 2, 3].map(() => registerDevice(user, token)));

    expect(await notifyUser(user)).toMatchObject([{ to: token }]);
  });

  it('moves to the next user of the same phone', async () => {
    const { user: firstUser, token } = await createUserWithDevice();
    const secondUser = await createApprovedUser();

    await registerDevice(secondUser, token);

    expect(await notifyUser(firstUser)).toEqual([]);
    expect(await notifyUser(secondUser)).toMatchObject([{ to: token }]);
  });

  it('is deleted at sign-out', async () => {
    const { user } = await createUserWithDevice();

    await user.post('/auth/logout').expect(204);

    expect(await notifyUser(user)).toEqual([]);
  });

  it('is deleted on request', async () => {
    const { user } = await createUserWithDevice();

    await user.delete('/me/push-token').expect(204);

    expect(await notifyUser(user)).toEqual([]);
  });

  it('is not used after its session has expired', async () => {
    const { user } = await createUserWithDevice();

    clock.advanceBy({ days: 31 });

    expect(await notifyUser(user)).toEqual([]);
  });

  it('is deleted when a ticket reports it as unregistered', async () => {
    const { user, token } = await createUserWithDevice();
    gateways.push.unregisterToken(token);

    await notifyUser(user);

    expect(await notifyUser(user)).toEqual([]);
  });
});

describe('push receipts', () => {
  async function sendOnePush() {
    const { user, token } = await createUserWithDevice();
    const [{ ticketId }] = await notifyUser(user);
    return { user, token, ticketId };
  }

  async function listCheckedTicketIds() {
    const getReceipts = vi.spyOn(gateways.push, 'getReceipts').mockClear();
    await checkPushReceipts(context);
    return getReceipts.mock.calls.flat(2);
  }

  it('delete an unregistered token', async () => {
    const { user, token } = await sendOnePush();
    gateways.push.unregisterToken(token);

    await checkPushReceipts(context);

    expect(await notifyUser(user)).toEqual([]);
  });

  it('keep the token after any other failure', async () => {
    const { user, token, ticketId } = await sendOnePush();
    vi.spyOn(gateways.push, 'getReceipts').mockResolvedValue([{ ticketId, status: 'failed' }]);

    await checkPushReceipts(context);

    expect(await notifyUser(user)).toMatchObject([{ to: token }]);
  });

  it('are read once', async () => {
    const { ticketId } = await sendOnePush();

    await checkPushReceipts(context);

    expect(await listCheckedTicketIds()).not.toContain(ticketId);
  });

  it('are requested again until they are ready', async () => {
    const { ticketId } = await sendOnePush();
    vi.spyOn(gateways.push, 'getReceipts').mockResolvedValue([]);

    await checkPushReceipts(context);

    expect(await listCheckedTicketIds()).toContain(ticketId);
  });

  it('are not requested after the service has discarded them', async () => {
    const { ticketId } = await sendOnePush();

    clock.advanceBy({ days: 1, seconds: 1 });

    expect(await listCheckedTicketIds()).not.toContain(ticketId);
  });
});
