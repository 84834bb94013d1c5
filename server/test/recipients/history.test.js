import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { createRecipient, sendTransfer } from '../support/transfers.js';

const { clock, gateways, createApprovedUser, runJobs } = await startTestServer();

async function createSender() {
  const user = await createApprovedUser({ balances: { AUD: '1000' } });
  const { id: recipientId } = await createRecipient(user);
  return {
    user,
    send: (sendAud) => sendTransfer(user, { recipientId, sendAud }),
    read: async (path) => (await user.get(`/recipients/${recipientId}/${path}`).expect(200)).body,
  };
}

describe("a recipient's history", () => {
  it('lists only their transfers, newest first', async () => {
    const { user, send, read } = await createSender();
    const otherRecipient = await createRecipient(user, { name: 'Peter Otieno' });
    await send('10');
    await sendTransfer(user, { recipientId: otherRecipient.id, sendAud: '20' });
    await send('30');

    expect((await read('transfers')).items).toMatchObject([
      { sendAud: '30.00' },
      { sendAud: '10.00' },
    ]);
  });

  it("totals Sydney's calendar year, without refunds", async () => {
    clock.freezeAt('2026-12-31T12:59:00Z');
    await runJobs();
    const { send, read } = await createSender();
    await send('10');
    clock.freezeAt('2026-12-31T13:00:00Z');
    await send('25.50');
    await runJobs();
    clock.advanceBy({ hours: 2 });
    gateways.payout.setOutcome('failed');
    await send('40');
    await runJobs();

    expect(await read('total')).toEqual({
      year: 2027,
      transferCount: 1,
      sentAud: '25.50',
      hasOpenTransfer: false,
    });
  });

  it('reports an open transfer to that recipient only', async () => {
    const { user, send, read } = await createSender();
    const otherRecipient = await createRecipient(user, { name: 'Peter Otieno' });
    await sendTransfer(user, { recipientId: otherRecipient.id, sendAud: '20' });
    expect(await read('total')).toMatchObject({ hasOpenTransfer: false });

    await send('10');

    expect(await read('total')).toMatchObject({ hasOpenTransfer: true });
  });
});
