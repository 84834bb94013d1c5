import { afterEach, describe, expect, it } from 'vitest';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { startTestServer } from '../support/testServer.js';
import { confirmQuote, createQuote, createRecipient } from '../support/transfers.js';
import { getAvailableBalance } from '../support/wallets.js';

const { context, createApprovedUser } = await startTestServer();

const REQUEST_COUNT = 40;

function runConcurrently(count, action) {
  return Promise.all(Array.from({ length: count }, () => action()));
}

/** Counts `responses` by error code, or by status where there is none. */
function countOutcomes(responses) {
  const counts = {};
  for (const { status, body } of responses) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

async function confirmSeparateQuotes(sender, sendAud) {
  const fields = { recipientId: (await createRecipient(sender)).id, sendAud };
  const quotes = await runConcurrently(REQUEST_COUNT, () => createQuote(sender, fields));
  return Promise.all(quotes.map((quote) => confirmQuote(sender, quote)));
}

afterEach(async () => {
  expect(await findLedgerDifferences(context)).toEqual([]);
});

describe('40 concurrent confirmations', () => {
  it('never overdraw the wallet', async () => {
    const sender = await createApprovedUser({ balances: { AUD: '550' } });

    const responses = await confirmSeparateQuotes(sender, '100');

    expect(countOutcomes(responses)).toEqual({ 201: 5, insufficient_balance: 35 });
    expect(await getAvailableBalance(sender, 'AUD')).toBe('50.00');
  });

  it('never pass the 30-day limit', async () => {
    const sender = await createApprovedUser({ balances: { AUD: '200000' } });

    const responses = await confirmSeparateQuotes(sender, '5000');

    expect(countOutcomes(responses)).toEqual({ 201: 4, rolling_limit_exceeded: 36 });
  });

  it('make one transfer from one quote', async () => {
    const sender = await createApprovedUser({ balances: { AUD: '5000' } });
    const quote = await createQuote(sender, { sendAud: '100' });

    const responses = await runConcurrently(REQUEST_COUNT, () => confirmQuote(sender, quote));

    expect(countOutcomes(responses)).toEqual({ 201: 1, quote_used: 39 });
  });

  it('make one transfer from one idempotency key', async () => {
    const sender = await createApprovedUser({ balances: { AUD: '5000' } });
    const quote = await createQuote(sender, { sendAud: '100' });

    const responses = await runConcurrently(REQUEST_COUNT, () =>
      confirmQuote(sender, quote).set('Idempotency-Key', 'double-tap').expect(201),
    );

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    expect(await getAvailableBalance(sender, 'AUD')).toBe('4900.00');
  });
});

describe('transfers between users', () => {
  it('never deadlock when two users pay each other at the same moment', async () => {
    const users = await runConcurrently(2, () => createApprovedUser({ balances: { AUD: '5000' } }));
    const payments = [];
    for (let index = 0; index < REQUEST_COUNT; index += 1) {
      const [sender, payee] = index % 2 ? users : users.toReversed();
      payments.push([sender, await createQuote(sender, { handle: payee.handle, sendAud: '100' })]);
    }

    const responses = await Promise.all(payments.map((payment) => confirmQuote(...payment)));

    expect(countOutcomes(responses)).toEqual({ 201: REQUEST_COUNT });
  });
});
