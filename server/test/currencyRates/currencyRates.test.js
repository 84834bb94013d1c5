import { beforeEach, describe, expect, it, vi } from 'vitest';
import { requestCaseResolution } from '../support/cases.js';
import { startIsolatedServer, startTestServer } from '../support/testServer.js';
import { createQuote, createRecipient } from '../support/transfers.js';

const { gateways, createApprovedUser, createOperator, runJobs } = await startTestServer();
const sender = await createApprovedUser();
const operator = await createOperator();

// Every test runs on 2026-06-01.
async function storeRate(midRate, date) {
  gateways.rate.setCurrencyRate('KES', midRate, date);
  await runJobs();
}

async function requestQuote(recipient) {
  const { id: recipientId } = recipient ?? (await createRecipient(sender));
  return (await sender.post('/quotes', { recipientId, sendAud: '100' })).body;
}

async function listOpenCases() {
  return (await operator.get('/operator/cases?queue=stuck_transfers').expect(200)).body.items;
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
    expect(await listOpenCases()).toEqual([]);
  });

  it('quotes the new rate once an operator accepts it', async () => {
    const server = await startIsolatedServer();
    const staff = await server.createOperator();
    server.gateways.rate.setCurrencyRate('KES', '100');
    await server.runJobs();
    const [rateCase] = (await staff.get('/operator/cases')).body.items;

    await requestCaseResolution(staff, rateCase, 'rate_accepted').expect(200);

    const quote = await createQuote(await server.createApprovedUser(), { sendAud: '100' });
    expect(quote.midRate).toBe('100');
  });

  it('does not accept a later rate through the case of an earlier one', async () => {
    await storeRate('100');
    const [earlierCase] = await listOpenCases();
    await storeRate('8500');

    const { body } = await requestCaseResolution(operator, earlierCase, 'rate_accepted');

    expect(body.code).toBe('case_closed');
    expect(await listOpenCases()).toMatchObject([
      { details: { midRate: '8500', previousMidRate: '85' } },
    ]);
  });

  it('of exactly 10% is accepted', async () => {
    await storeRate('93.5');

    expect((await requestQuote()).midRate).toBe('93.5');
  });
});
