import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import {
  confirmQuote,
  createQuote,
  createRecipient,
  getTransfer,
  listStatuses,
  sendTransfer,
} from '../support/transfers.js';
import { getAvailableBalance } from '../support/wallets.js';

const { gateways, createApprovedUser, createOperator, runJobs } = await startTestServer();
const operator = await createOperator();

async function createParties() {
  return {
    sender: await createApprovedUser({ legalName: 'Amina Otieno', balances: { AUD: '10000' } }),
    payee: await createApprovedUser({ legalName: 'Kofi Mensah' }),
  };
}

async function sendToPayee(sendAud) {
  const { sender, payee } = await createParties();
  return { sender, payee, transfer: await sendTransfer(sender, { handle: payee.handle, sendAud }) };
}

function releaseTransfer(transfer) {
  return operator.post(`/operator/transfers/${transfer.id}/release`).expect(200);
}

describe('a transfer to another user', () => {
  it("is quoted at a rate of 1, with the payee's short name", async () => {
    const { sender, payee } = await createParties();

    const quote = await createQuote(sender, { handle: payee.walletId, sendAud: '100' });

    expect(quote).toMatchObject({ rate: '1', feeAud: '4.00', recipient: { name: 'Kofi M.' } });
  });

  it('settles at once', async () => {
    const { sender, payee, transfer } = await sendToPayee('100');

    expect(transfer.status).toBe('paid_out');
    expect(await getAvailableBalance(sender, 'AUD')).toBe('9900.00');
    expect(await getAvailableBalance(payee, 'AUD')).toBe('96.00');
  });

  it('can be read by the payee', async () => {
    const { sender, payee, transfer } = await sendToPayee('100');

    expect(await getTransfer(payee, transfer)).toMatchObject({
      direction: 'in',
      receiveAmount: '96.00',
      sender: { name: 'Amina O.', handle: sender.handle },
    });
  });

  it("is in the payee's received list", async () => {
    const { payee, transfer } = await sendToPayee('100');

    const { body } = await payee.get('/transfers?direction=in');

    expect(body.items).toMatchObject([{ id: transfer.id }]);
  });

  it("is in the payee's activity", async () => {
    const { payee } = await sendToPayee('100');

    expect((await payee.get('/activity')).body.items).toMatchObject([
      { type: 'transfer', direction: 'in', amount: '96.00', counterpartyName: 'Amina O.' },
    ]);
  });

  it('notifies the payee', async () => {
    const { payee, transfer } = await sendToPayee('100');

    expect((await payee.get('/notifications')).body.items).toMatchObject([
      { type: 'transfer_received', resourceId: transfer.id },
    ]);
  });

  it('can be repeated by user ID after someone else takes the handle', async () => {
    const { sender, payee, transfer } = await sendToPayee('100');
    await payee.patch('/me', { handle: 'kofi_moved' }).expect(200);
    await createApprovedUser({ handle: payee.handle, legalName: 'Kofi Mutua' });

    const quote = await createQuote(sender, { handle: transfer.toUserId, sendAud: '100' });

    expect(quote.recipient.handle).toBe('kofi_moved');
  });

  it('is refused if the payee closed their account after the quote', async () => {
    const { sender, payee } = await createParties();
    const quote = await createQuote(sender, { handle: payee.handle, sendAud: '100' });
    await payee.delete('/me').expect(204);

    expect((await confirmQuote(sender, quote)).body.code).toBe('payee_unavailable');
  });
});

describe('a flagged transfer to another user', () => {
  it('is hidden from the payee', async () => {
    const { payee, transfer } = await sendToPayee('10000');

    expect((await payee.get(`/transfers/${transfer.id}`)).status).toBe(404);
    expect((await payee.get('/transfers?direction=in')).body.items).toEqual([]);
  });

  it('is credited on release', async () => {
    const { payee, transfer } = await sendToPayee('10000');

    await releaseTransfer(transfer);

    expect(await getAvailableBalance(payee, 'AUD')).toBe('9897.00');
  });

  it('is listed and paged by when it arrived', async () => {
    const { payee, transfer } = await sendToPayee('10000');
    const otherSender = await createApprovedUser({ balances: { AUD: '100' } });
    const laterTransfer = await sendTransfer(otherSender, { handle: payee.handle, sendAud: '100' });
    await releaseTransfer(transfer);

    const url = '/transfers?direction=in&limit=1';
    const { body: firstPage } = await payee.get(url);
    const { body: secondPage } = await payee.get(`${url}&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ id: transfer.id }]);
    expect(secondPage.items).toMatchObject([{ id: laterTransfer.id }]);
  });

  it('shows the payee nothing of the review', async () => {
    const { payee, transfer } = await sendToPayee('10000');

    await releaseTransfer(transfer);

    expect(listStatuses(await getTransfer(payee, transfer))).toEqual(['paid_out']);
  });

  it('is refunded on release if the payee has closed their account', async () => {
    const { sender, payee, transfer } = await sendToPayee('10000');
    await payee.delete('/me').expect(204);

    const { body } = await releaseTransfer(transfer);

    expect(body.status).toBe('refunded');
    expect(await getAvailableBalance(sender, 'AUD')).toBe('10000.00');
  });

  it('is audited as refunded when its payee has closed their account', async () => {
    const { sender, payee, transfer } = await sendToPayee('10000');
    await payee.delete('/me').expect(204);

    await releaseTransfer(transfer);

    const reviewer = await createOperator();
    const { body } = await reviewer.get('/operator/audit-log').query({ customerId: sender.id });
    expect(body.items).toMatchObject([{ action: 'transfer_refunded' }]);
  });
});

describe('a transfer to an Australian bank account', () => {
  it('is paid out in AUD at a rate of 1', async () => {
    const { sender } = await createParties();
    const account = { method: 'bank', providerCode: '062000', accountNumber: '00123456' };
    const recipient = await createRecipient(sender, { countryCode: 'AU', ...account });
    await sendTransfer(sender, { recipientId: recipient.id, sendAud: '100' });

    await runJobs();

    expect(gateways.payout.listPaidPayouts()).toMatchObject([
      { amount: '96.00', currency: 'AUD', recipient: account },
    ]);
  });
});
