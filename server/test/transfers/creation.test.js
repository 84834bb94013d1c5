import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { createQuote, getTransfer, sendTransfer } from '../support/transfers.js';

const { gateways, runJobs, createApprovedUser } = await startTestServer();

const createSender = () => createApprovedUser({ balances: { AUD: '500' } });

describe('the payment reference', () => {
  it.each([
    [' Student\u200e  2024/117 ', 'Student 2024/117'],
    ['  ', null],
  ])('stores %j as %j', async (paymentReference, expectedReference) => {
    const user = await createSender();
    const { id: quoteId } = await createQuote(user, { sendAud: '100' });

    const { body } = await user.post('/transfers', { quoteId, paymentReference }).expect(201);

    expect((await getTransfer(user, body)).paymentReference).toBe(expectedReference);
  });

  it('goes to the payout provider', async () => {
    const user = await createSender();
    const { id: quoteId } = await createQuote(user, { sendAud: '100' });
    const { body } = await user.post('/transfers', { quoteId, paymentReference: 'ADM 117' });

    await runJobs();

    expect(gateways.payout.listSubmissions()).toContainEqual(
      expect.objectContaining({ payoutId: body.id, paymentReference: 'ADM 117' }),
    );
  });
});

describe('the typed amount', () => {
  const getRecipient = async (user, id) => (await user.get(`/recipients/${id}`)).body;

  it('is remembered on the transfer and its recipient', async () => {
    const user = await createSender();

    const transfer = await sendTransfer(user, { receiveAmount: '8038' });

    expect(transfer.typedReceiveAmount).toBe('8038');
    expect((await getRecipient(user, transfer.recipientId)).lastReceiveAmount).toBe('8038');
  });

  it('is replaced by a later AUD amount', async () => {
    const user = await createSender();
    const { recipientId } = await sendTransfer(user, { receiveAmount: '8038' });

    await sendTransfer(user, { recipientId, sendAud: '50' });

    expect(await getRecipient(user, recipientId)).toMatchObject({
      lastSendAud: '50.00',
      lastReceiveAmount: null,
    });
  });
});
