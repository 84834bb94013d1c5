import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { confirmQuote, createQuote, sendTransfer } from '../support/transfers.js';
import { getWallet } from '../support/wallets.js';

const { createApprovedUser, runJobs } = await startTestServer();

function createSender(balanceAud = '200') {
  return createApprovedUser({ balances: { AUD: balanceAud } });
}

describe('POST /transfers', () => {
  it('creates a processing transfer on the terms of its quote', async () => {
    const transfer = await sendTransfer(await createSender(), { sendAud: '100' });

    expect(transfer).toMatchObject({
      status: 'processing',
      sendAud: '100.00',
      feeAud: '4.00',
      rate: '83.725',
      receiveAmount: '8038',
      recipient: { name: 'Grace Wanjiru', accountNumber: '+254712345678' },
    });
  });

  it('locks the amount until the payout ends', async () => {
    const sender = await createSender();

    await sendTransfer(sender, { sendAud: '200' });

    expect(await getWallet(sender, 'AUD')).toMatchObject({ available: '0.00', locked: '200.00' });
  });

  it('acceptance check 4: responds with "Insufficient balance" for AUD 60 from AUD 50', async () => {
    const sender = await createSender('50');
    const quote = await createQuote(sender, { sendAud: '60' });

    const { body } = await confirmQuote(sender, quote).expect(422);

    expect(body).toMatchObject({ code: 'insufficient_balance', message: 'Insufficient balance' });
  });

  it('changes nothing when it refuses', async () => {
    const sender = await createSender('50');

    await confirmQuote(sender, await createQuote(sender, { sendAud: '60' })).expect(422);

    expect(await getWallet(sender, 'AUD')).toMatchObject({ available: '50.00', locked: '0.00' });
    expect((await sender.get('/transfers')).body.items).toEqual([]);
    expect((await sender.get('/activity')).body.items).toEqual([]);
  });

  it("records one activity that follows the transfer's status", async () => {
    const sender = await createSender();
    const transfer = await sendTransfer(sender, { sendAud: '100' });

    await runJobs();

    expect((await sender.get('/activity')).body.items).toMatchObject([
      { resourceId: transfer.id, direction: 'out', status: 'paid_out', counterAmount: '8038' },
    ]);
  });
});

describe('GET /transfers/{id}', () => {
  it("does not find another user's transfer", async () => {
    const transfer = await sendTransfer(await createSender(), { sendAud: '100' });
    const otherUser = await createSender();

    expect((await otherUser.get(`/transfers/${transfer.id}`)).status).toBe(404);
  });

  it.each(['123', 'urn:uuid:3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b'])(
    'refuses the ID %s',
    async (id) => {
      const sender = await createSender();

      const { body } = await sender.get(`/transfers/${id}`).expect(400);

      expect(body.params.field).toBe('id');
    },
  );
});

describe('GET /transfers', () => {
  it('pages from the newest transfer to the oldest', async () => {
    const sender = await createSender();
    for (const sendAud of ['10', '20', '30']) await sendTransfer(sender, { sendAud });

    const { body: firstPage } = await sender.get('/transfers?limit=2');
    const { body: lastPage } = await sender.get(
      `/transfers?limit=2&cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.items).toMatchObject([{ sendAud: '30.00' }, { sendAud: '20.00' }]);
    expect(lastPage).toMatchObject({ items: [{ sendAud: '10.00' }], nextCursor: null });
  });
});
