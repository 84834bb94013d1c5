import { describe, expect, it } from 'vitest';
import { queryRows, sql } from '../../src/db/sql.js';
import { startTestServer } from '../support/testServer.js';
import { confirmQuote, createQuote, createRecipient } from '../support/transfers.js';

const { context, clock, createUser, createApprovedUser, runJobs } = await startTestServer();

async function requestQuote(user, amounts) {
  const recipient = await createRecipient(user);
  return user.post('/quotes', { recipientId: recipient.id, ...amounts });
}

describe('POST /quotes', () => {
  it.each(['none', 'pending', 'rejected'])(
    'acceptance check 1: makes no quote for a user whose KYC status is %s',
    async (kycStatus) => {
      const user = await createUser({ kycStatus });

      const { body } = await requestQuote(user, { sendAud: '100' });

      expect(body.code).toBe('kyc_required');
      expect(await queryRows(context, sql`SELECT FROM quotes WHERE user_id = ${user.id}`)).toEqual(
        [],
      );
    },
  );

  it('acceptance check 2: quotes AUD 100 to Kenya at a mid rate of 85', async () => {
    const user = await createApprovedUser({ balances: { AUD: '200' } });

    const quote = await createQuote(user, { sendAud: '100' });

    expect(quote).toMatchObject({
      feeAud: '4.00',
      rate: '83.725',
      receiveAmount: '8038',
      payoutCurrency: 'KES',
    });
  });

  it('holds the rate for 60 seconds', async () => {
    clock.freezeAt('2026-06-01T03:00:00Z');

    const quote = await createQuote(await createApprovedUser(), { sendAud: '100' });

    expect(quote).toMatchObject({ expiresAt: '2026-06-01T03:01:00.000Z', expiresInSeconds: 60 });
  });

  it('finds the amount to send for a typed receive amount', async () => {
    const quote = await createQuote(await createApprovedUser(), { receiveAmount: '10000' });

    expect(quote).toMatchObject({ sendAud: '123.68', receiveAmount: '10000' });
  });

  it.each([
    [{ sendAud: '9.99' }, 'transfer_below_minimum', 'sendAud'],
    [{ sendAud: '0' }, 'transfer_below_minimum', 'sendAud'],
    [{ sendAud: '10000.01' }, 'transfer_above_maximum', 'sendAud'],
    [{ receiveAmount: '100' }, 'transfer_below_minimum', 'receiveAmount'],
    [{ receiveAmount: '999999999999' }, 'transfer_above_maximum', 'receiveAmount'],
    [{ receiveAmount: '1324.4' }, 'too_many_decimals', 'receiveAmount'],
    [{ sendAud: '10.005' }, 'invalid_request', 'sendAud'],
    [{ sendAud: '1e3' }, 'invalid_request', 'sendAud'],
    [{ sendAud: '-100' }, 'invalid_request', 'sendAud'],
    [{ sendAud: 100 }, 'invalid_request', 'sendAud'],
    [{}, 'invalid_request', 'sendAud'],
  ])('refuses %j with %s', async (amounts, code, field) => {
    const { body } = await requestQuote(await createApprovedUser(), amounts);

    expect(body).toMatchObject({ code, params: { field } });
  });

  it.each([
    ['100', { minimumAud: '10.00', receiveAmountLimit: '578' }],
    ['9000000', { maximumAud: '10000.00', receiveAmountLimit: '828626' }],
  ])(
    'refuses a receive amount of %s with the limit in both currencies',
    async (receiveAmount, limits) => {
      const { body } = await requestQuote(await createApprovedUser(), { receiveAmount });

      expect(body.params).toMatchObject({ ...limits, payoutCurrency: 'KES' });
    },
  );

  it.each(['10.00', '10000.00'])('accepts AUD %s', async (sendAud) => {
    const quote = await createQuote(await createApprovedUser(), { sendAud });

    expect(quote.sendAud).toBe(sendAud);
  });

  it.each([
    ['3000', null],
    ['3100', '250000'],
  ])('reports for AUD %s an exceeded wallet maximum of %s', async (sendAud, expectedMaximum) => {
    const quote = await createQuote(await createApprovedUser(), { sendAud });

    expect(quote.exceededTypicalMaxAmount).toBe(expectedMaximum);
  });

  it("does not find another user's recipient", async () => {
    const recipient = await createRecipient(await createApprovedUser());
    const otherUser = await createApprovedUser();

    const { status } = await otherUser.post('/quotes', {
      recipientId: recipient.id,
      sendAud: '100',
    });

    expect(status).toBe(404);
  });
});

describe('confirming a quote', () => {
  async function createFundedQuote() {
    const sender = await createApprovedUser({ balances: { AUD: '500' } });
    return { sender, quote: await createQuote(sender, { sendAud: '100' }) };
  }

  it('succeeds in the last second', async () => {
    const { sender, quote } = await createFundedQuote();
    clock.advanceBy({ seconds: 59 });

    expect((await confirmQuote(sender, quote)).status).toBe(201);
  });

  it('acceptance check 3: responds with "Quote expired" after 60 seconds', async () => {
    const { sender, quote } = await createFundedQuote();
    clock.advanceBy({ seconds: 60 });

    const { body } = await confirmQuote(sender, quote).expect(409);

    expect(body).toMatchObject({ code: 'quote_expired', message: 'Quote expired' });
  });

  it('is refused a second time', async () => {
    const { sender, quote } = await createFundedQuote();
    await confirmQuote(sender, quote).expect(201);

    expect((await confirmQuote(sender, quote)).body.code).toBe('quote_used');
  });

  it('names the transfer that used it, also once it has expired', async () => {
    const { sender, quote } = await createFundedQuote();
    const { body: transfer } = await confirmQuote(sender, quote).expect(201);
    clock.advanceBy({ seconds: 60 });

    const { body } = await confirmQuote(sender, quote).expect(409);

    expect(body).toMatchObject({ code: 'quote_used', params: { transferId: transfer.id } });
  });

  it('is refused after the recipient was edited', async () => {
    const { sender, quote } = await createFundedQuote();
    await sender
      .patch(`/recipients/${quote.recipientId}`, { accountNumber: '0722000111' })
      .expect(200);

    expect((await confirmQuote(sender, quote)).body.code).toBe('quote_invalidated');
  });

  it('is refused after the recipient was deleted', async () => {
    const { sender, quote } = await createFundedQuote();
    await sender.delete(`/recipients/${quote.recipientId}`).expect(204);

    expect((await confirmQuote(sender, quote)).body.code).toBe('quote_invalidated');
  });

  it("does not find another user's quote", async () => {
    const { quote } = await createFundedQuote();
    const otherUser = await createApprovedUser({ balances: { AUD: '500' } });

    expect((await confirmQuote(otherUser, quote)).status).toBe(404);
  });

  it('does not find a quote that was pruned', async () => {
    const { sender, quote } = await createFundedQuote();
    clock.advanceBy({ days: 2 });
    await runJobs();

    expect((await confirmQuote(sender, quote)).status).toBe(404);
  });
});
