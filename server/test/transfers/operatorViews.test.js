import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { createRecipient, getTransfer, sendTransfer } from '../support/transfers.js';

const { gateways, createApprovedUser, createOperator, runJobs } = await startTestServer();
const operator = await createOperator();

describe("a customer's transfers, for an operator", () => {
  it('include the received ones, newest first across pages', async () => {
    const customer = await createApprovedUser({ balances: { AUD: '100' } });
    const friend = await createApprovedUser({ balances: { AUD: '100' } });
    const first = await sendTransfer(customer, { sendAud: '20' });
    const second = await sendTransfer(friend, { handle: customer.handle, sendAud: '20' });
    const third = await sendTransfer(customer, { sendAud: '20' });
    await sendTransfer(friend, { sendAud: '20' });
    const requestPage = (cursor) =>
      operator.get('/operator/transfers').query({ userId: customer.id, limit: 2, cursor });

    const { body: firstPage } = await requestPage();
    const { body: secondPage } = await requestPage(firstPage.nextCursor);

    expect(firstPage.items).toMatchObject([{ id: third.id }, { id: second.id }]);
    expect(secondPage.items).toMatchObject([{ id: first.id }]);
  });
});

describe("an operator's view of a transfer", () => {
  it('lists what a customer sent, without what they received', async () => {
    const sender = await createApprovedUser({ balances: { AUD: '10000' } });
    const transfer = await sendTransfer(sender, { sendAud: '10000' });
    const payer = await createApprovedUser({ balances: { AUD: '100' } });
    await sendTransfer(payer, { sendAud: '100', handle: sender.handle });

    const { body } = await operator.get('/operator/transfers').query({ senderId: sender.id });

    expect(body.items).toMatchObject([{ id: transfer.id }]);
  });

  it('says which party is frozen', async () => {
    const sender = await createApprovedUser({ balances: { AUD: '10000' } });
    const payee = await createApprovedUser();
    const { id } = await sendTransfer(sender, { sendAud: '10000', handle: payee.handle });
    await operator.post(`/operator/customers/${payee.id}/freeze`).expect(200);

    const { body } = await operator.get(`/operator/transfers/${id}`);

    expect(body).toMatchObject({ isSenderFrozen: false, isPayeeFrozen: true });
  });

  it('says that there is a collection code, without giving it', async () => {
    const sender = await createApprovedUser({ balances: { AUD: '100' } });
    const recipient = await createRecipient(sender, { method: 'cash', providerCode: null });
    const transfer = await sendTransfer(sender, { sendAud: '100', recipientId: recipient.id });
    gateways.payout.setOutcome('pending');
    await runJobs();

    const { body, text } = await operator.get(`/operator/transfers/${transfer.id}`);

    expect(body.hasCollectionCode).toBe(true);
    expect(text).not.toContain((await getTransfer(sender, transfer)).collectionCode);
  });
});
