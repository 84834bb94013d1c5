import { describe, expect, it } from 'vitest';
import { sendTransfer as sendFromJob } from '../../src/modules/sending/transfers/service.js';
import { startTestServer } from '../support/testServer.js';
import { createQuote, createRecipient, getTransfer, sendTransfer } from '../support/transfers.js';

const { context, gateways, runJobs, createApprovedUser } = await startTestServer();

const createSender = () => createApprovedUser({ balances: { AUD: '500' } });

describe('a transfer that a job sends', () => {
  async function sendAsJob(user, fields, claimRun = async () => true) {
    const { id: recipientId } = await createRecipient(user);
    return sendFromJob(context, { userId: user.id, recipientId, ...fields }, claimRun);
  }

  it('is priced like a manual send', async () => {
    const transfer = await sendAsJob(await createSender(), { receiveAmount: '8038' });

    expect(transfer).toMatchObject({ status: 'processing', sendAud: '100.00', feeAud: '4.00' });
  });

  it('is refused like a manual send', async () => {
    await expect(sendAsJob(await createSender(), { sendAud: '500.01' })).rejects.toMatchObject({
      code: 'insufficient_balance',
    });
  });

  it('is not sent when its run is already claimed', async () => {
    const user = await createSender();

    await sendAsJob(user, { sendAud: '100' }, async () => false);

    expect((await user.get('/home')).body.audAvailable).toBe('500.00');
  });
});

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
