import { beforeEach, describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { createRecipient } from '../support/transfers.js';

const { gateways, createApprovedUser, runJobs } = await startTestServer();
const sender = await createApprovedUser();

// Every test runs on 2026-06-01.
async function storeRate(midRate, date) {
  gateways.rate.setCurrencyRate('KES', midRate, date);
  await runJobs();
}

async function requestQuote(recipient) {
  const { id: recipientId } = recipient ?? (await createRecipient(sender));
  return (await sender.post('/quotes', { recipientId, sendAud: '100' })).body;
}

describe('currency rates', () => {
  it('quotes from a stored rate dated 5 days ago while the gateway is unavailable', async () => {
    await storeRate('84', '2026-05-27');
    gateways.rate.setAvailable(false);

    expect((await requestQuote()).midRate).toBe('84');
  });

  it('asks the gateway when the stored rate is dated 6 days ago', async () => {
    await storeRate('84', '2026-05-26');
    gateways.rate.setCurrencyRate('KES', '86', '2026-06-01');

    expect((await requestQuote()).midRate).toBe('86');
  });

  it('refuses to quote when the gateway has no newer rate', async () => {
    await storeRate('84', '2026-05-26');

    expect((await requestQuote()).code).toBe('rate_unavailable');
  });

  it('refuses to quote from a stale rate while the gateway is unavailable', async () => {
    await storeRate('84', '2026-05-26');
    gateways.rate.setAvailable(false);

    expect((await requestQuote()).code).toBe('rate_unavailable');
  });

  it('ignores a rate dated in the future', async () => {
    await storeRate('85', '2026-06-01');
    await storeRate('86', '2099-01-01');

    expect((await requestQuote()).midRate).toBe('85');
  });

  it('makes no quote for a recipient that is edited while the rate is fetched', async () => {
    await storeRate('84', '2026-05-26');
    const recipient = await createRecipient(sender);
    vi.spyOn(gateways.rate, 'getCurrencyRates').mockImplementationOnce(async () => {
      await sender.patch(`/recipients/${recipient.id}`, { accountNumber: '0722000111' });
      return [{ currency: 'KES', midRate: '86', date: '2026-06-01' }];
    });

    expect((await requestQuote(recipient)).code).toBe('quote_invalidated');
  });
});

describe('a move from a rate of 85', () => {
  beforeEach(() => storeRate('85'));

  it.each(['8500', '76.49'])(
    'to %s pauses the corridor, however often it is read',
    async (midRate) => {
      await storeRate(midRate);
      await runJobs();

      expect(await requestQuote()).toMatchObject({
        code: 'rate_paused',
        params: { currency: 'KES' },
      });
    },
  );

  it('ends the pause when the rate moves back', async () => {
    await storeRate('8500');
    await storeRate('86');

    expect((await requestQuote()).midRate).toBe('86');
  });

  it('of exactly 10% is accepted', async () => {
    await storeRate('93.5');

    expect((await requestQuote()).midRate).toBe('93.5');
  });
});
