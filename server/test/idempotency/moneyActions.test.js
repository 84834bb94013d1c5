import { describe, expect, it } from 'vitest';
import { freezeAccount } from '../support/accounts.js';
import { startTestServer } from '../support/testServer.js';
import { confirmQuote, createQuote } from '../support/transfers.js';

const { context, clock, createApprovedUser, runJobs } = await startTestServer();

const KEY = 'first-attempt';

async function createFundedQuote(balanceAud = '500') {
  const sender = await createApprovedUser({ balances: { AUD: balanceAud } });
  return { sender, quote: await createQuote(sender, { sendAud: '100' }) };
}

function confirmWithKey(sender, quote) {
  return confirmQuote(sender, quote).set('Idempotency-Key', KEY);
}

async function sendWithKey() {
  const { sender, quote } = await createFundedQuote();
  const { body: transfer } = await confirmWithKey(sender, quote).expect(201);
  return { sender, quote, transfer };
}

describe('a money action', () => {
  it('needs an Idempotency-Key', async () => {
    const { sender, quote } = await createFundedQuote();

    const { body } = await confirmQuote(sender, quote).unset('Idempotency-Key').expect(400);

    expect(body.params.field).toBe('idempotency-key');
  });

  it('returns the original result for a repeat after the quote has expired', async () => {
    const { sender, quote, transfer } = await sendWithKey();
    clock.advanceBy({ minutes: 5 });

    const { body } = await confirmWithKey(sender, quote).expect(201);

    expect(body).toEqual(transfer);
  });

  it('refuses the same key with another body', async () => {
    const { sender } = await sendWithKey();

    const { body } = await confirmWithKey(sender, await createQuote(sender, { sendAud: '100' }));

    expect(body.code).toBe('idempotency_key_reused');
  });

  it('scopes a key to its user', async () => {
    const [first, second] = [await sendWithKey(), await sendWithKey()];

    expect(second.transfer.id).not.toBe(first.transfer.id);
  });

  it('is refused for a frozen account', async () => {
    const { sender, quote } = await createFundedQuote();
    await freezeAccount(context, sender);

    expect((await confirmQuote(sender, quote)).body.code).toBe('account_frozen');
  });

  it('returns the original result for a repeat after the account was frozen', async () => {
    const { sender, quote, transfer } = await sendWithKey();
    await freezeAccount(context, sender);

    expect((await confirmWithKey(sender, quote)).body).toEqual(transfer);
  });
});

describe('GET /idempotency-keys/{key}', () => {
  it('returns the stored result', async () => {
    const { sender, transfer } = await sendWithKey();

    const { body } = await sender.get(`/idempotency-keys/${KEY}`);

    expect(body).toEqual({ statusCode: 201, body: transfer });
  });

  it('does not find the key of a refused request', async () => {
    const { sender, quote } = await createFundedQuote('50');
    await confirmWithKey(sender, quote).expect(422);

    expect((await sender.get(`/idempotency-keys/${KEY}`)).status).toBe(404);
  });

  it("does not find another user's key", async () => {
    await sendWithKey();
    const otherUser = await createApprovedUser();

    expect((await otherUser.get(`/idempotency-keys/${KEY}`)).status).toBe(404);
  });

  it('keeps a result for 30 days', async () => {
    const { sender } = await sendWithKey();

    clock.advanceBy({ days: 29 });
    await runJobs();
    expect((await sender.get(`/idempotency-keys/${KEY}`)).status).toBe(200);

    clock.advanceBy({ days: 2 });
    await runJobs();
    expect((await sender.get(`/idempotency-keys/${KEY}`)).status).toBe(404);
  });
});
