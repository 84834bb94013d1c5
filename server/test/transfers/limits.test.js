import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { confirmQuote, createQuote, sendTransfer } from '../support/transfers.js';

const { clock, gateways, createApprovedUser, runJobs } = await startTestServer();

async function createSenderWithTransfers(amountsAud) {
  const sender = await createApprovedUser({ balances: { AUD: '50000' } });
  for (const sendAud of amountsAud) await sendTransfer(sender, { sendAud });
  return sender;
}

async function getRemainingLimit(sender) {
  return (await createQuote(sender, { sendAud: '10' })).remainingLimitAud;
}

describe('the 30-day limit', () => {
  it('allows a transfer that reaches AUD 20,000 exactly', async () => {
    const sender = await createSenderWithTransfers(['9000', '9000', '2000']);

    expect(await getRemainingLimit(sender)).toBe('0.00');
  });

  it('refuses one cent more, and names what is left', async () => {
    const sender = await createSenderWithTransfers(['9000', '9000']);

    const { body } = await confirmQuote(sender, await createQuote(sender, { sendAud: '2000.01' }));

    expect(body).toMatchObject({
      code: 'rolling_limit_exceeded',
      params: { remainingLimitAud: '2000.00' },
    });
  });

  it('counts a flagged transfer', async () => {
    expect(await getRemainingLimit(await createSenderWithTransfers(['10000']))).toBe('10000.00');
  });

  it('does not count a refunded transfer', async () => {
    const sender = await createSenderWithTransfers(['9000']);
    gateways.payout.setOutcome('failed');

    await runJobs();

    expect(await getRemainingLimit(sender)).toBe('20000.00');
  });

  it('counts a transfer for exactly 720 hours', async () => {
    const sender = await createSenderWithTransfers(['9000']);

    clock.advanceBy({ hours: 720, seconds: -1 });
    expect(await getRemainingLimit(sender)).toBe('11000.00');

    clock.advanceBy({ seconds: 1 });
    expect(await getRemainingLimit(sender)).toBe('20000.00');
  });
});

describe('flagging', () => {
  it.each([
    ['9999.99', 'processing'],
    ['10000', 'flagged'],
  ])('gives a transfer of AUD %s the status %s', async (sendAud, expectedStatus) => {
    const sender = await createSenderWithTransfers([]);

    expect((await sendTransfer(sender, { sendAud })).status).toBe(expectedStatus);
  });

  it('flags the third and every later transfer within an hour', async () => {
    const sender = await createSenderWithTransfers(['10', '10', '10', '10']);

    const { body } = await sender.get('/transfers');

    const statuses = body.items.map((transfer) => transfer.status).reverse();
    expect(statuses).toEqual(['processing', 'processing', 'flagged', 'flagged']);
  });

  it('does not flag a third transfer 60 minutes after the first two', async () => {
    const sender = await createSenderWithTransfers(['10', '10']);
    clock.advanceBy({ minutes: 60 });

    expect((await sendTransfer(sender, { sendAud: '10' })).status).toBe('processing');
  });
});
