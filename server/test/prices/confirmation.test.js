import { beforeEach, describe, expect, it } from 'vitest';
import { refreshExchangePrices } from '../../src/modules/trading/prices/exchangePrices.js';
import { createOtcRequest, quoteOtcRequest } from '../support/otc.js';
import { resetPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { requestTradeQuote } from '../support/trades.js';

const { context, clock, gateways, createApprovedUser, createOperator } = await startTestServer();
const customer = await createApprovedUser({ balances: { AUD: '100000' } });

beforeEach(() => resetPrices(context));

async function readPrices(readings, delay = { seconds: 10 }) {
  for (const aud of readings) {
    clock.advanceBy(delay);
    gateways.rate.setAssetPrice('BTC', aud);
    await refreshExchangePrices(context);
  }
}

async function getBitcoinPrice() {
  return (await customer.get('/prices').expect(200)).body.items[0];
}

describe('a move from AUD 100,000', () => {
  it.each([
    ['at exactly 10%', ['110000'], '110000'],
    ['after three readings that agree', ['80000', '80500', '79900'], '79900'],
    ['when it returns', ['1000', '100100'], '100100'],
  ])('is published %s', async (_description, readings, aud) => {
    await readPrices(readings);

    expect(await getBitcoinPrice()).toMatchObject({ aud, isPaused: false });
  });

  it.each([
    ['one reading', ['110001']],
    ['two readings', ['80000', '80000']],
    ['three readings that disagree', ['80000', '60000', '80000']],
    ['three readings with a missing one between', ['80000', '80000', null, '80000']],
    ['three readings with a return between', ['80000', '80000', '100000', '80000']],
  ])('pauses the asset after %s', async (_description, readings) => {
    await readPrices(readings);

    expect(await getBitcoinPrice()).toMatchObject({
      aud: '100000',
      isPaused: true,
      expiresInSeconds: 0,
    });
  });

  it('counts as one reading when three workers read it at once', async () => {
    gateways.rate.setAssetPrice('BTC', '80000');
    await Promise.all([1, 2, 3].map(() => refreshExchangePrices(context)));
    await readPrices(['80000']);

    expect((await getBitcoinPrice()).isPaused).toBe(true);
  });

  it('counts as one reading when three workers read it within one interval', async () => {
    await readPrices(['80000', '80000', '80000'], { seconds: 3 });

    expect((await getBitcoinPrice()).isPaused).toBe(true);
  });
});

describe('a paused asset', () => {
  it('gets no quote, while the others do', async () => {
    await readPrices(['80000']);

    const { body } = await requestTradeQuote(customer, { quoteAmount: '100' });

    expect(body).toMatchObject({ code: 'price_unconfirmed', params: { asset: 'BTC' } });
    await requestTradeQuote(customer, { base: 'ETH', quoteAmount: '100' }).expect(201);
  });

  it('does not trade on an OTC quote', async () => {
    const request = await quoteOtcRequest(await createOperator(), await createOtcRequest(customer));
    await readPrices(['150000']);

    const { body } = await customer.post(`/otc/${request.id}/accept`);

    expect(body.code).toBe('price_unconfirmed');
  });
});
