import { afterEach, describe, expect, it, vi } from 'vitest';
import { checkPushReceipts } from '../../src/modules/identity/push/service.js';
import { startTestServer } from '../support/testServer.js';
import { createUserWithDevice, notifyUser } from './pushSteps.js';

const server = await startTestServer();
const { clock, context, gateways } = server;

afterEach(() => vi.restoreAllMocks());

describe('push receipts', () => {
  async function sendOnePush() {
    const { user, token } = await createUserWithDevice(server);
    const [{ ticketId }] = await notifyUser(server, user);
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

    expect(await notifyUser(server, user)).toEqual([]);
  });

  it('keep the token after any other failure', async () => {
    const { user, token, ticketId } = await sendOnePush();
    vi.spyOn(gateways.push, 'getReceipts').mockResolvedValue([{ ticketId, status: 'failed' }]);

    await checkPushReceipts(context);

    expect(await notifyUser(server, user)).toMatchObject([{ to: token }]);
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
