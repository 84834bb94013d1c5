import { beforeEach, describe, expect, it } from 'vitest';
import { resetPrices, setPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { createTradeQuote, requestTradeQuote } from '../support/trades.js';

const { context, clock, createUser, createApprovedUser } = await startTestServer();

let trader;

beforeEach(async () => {
  await resetPrices(context);
  trader = await createApprovedUser({ balances: { BTC: '0.000001' } });
});

describe('POST /trades/quotes', () => {
  it('shows the reference price, the executed price and the spread', async () => {
    expect(await createTradeQuote(trader, { quoteAmount: '1000' })).toMatchObject({
      referencePrice: '100000',
      price: '100300',
      spreadBps: 30,
      feeQuote: '2.99',
      expiresInSeconds: 15,
    });
  });

  it('acceptance check 8: directs a trade of AUD 60,000 to OTC', async () => {
    const { body } = await requestTradeQuote(trader, { quoteAmount: '60000' }).expect(422);

    expect(body).toMatchObject({ code: 'otc_required', params: { valueAud: '60000.00' } });
  });

  it.each([
    { quoteAmount: '1' },
    { quoteAmount: '49999.99' },
    { quote: 'USDT', quoteAmount: '0.67' },
    { side: 'sell', baseAmount: '0.000001' },
  ])('accepts %j', async (order) => {
    expect((await requestTradeQuote(trader, order)).status).toBe(201);
  });

  it.each([
    [{ quoteAmount: '0.99' }, 422, 'trade_below_minimum'],
    [{ side: 'sell', baseAmount: '0.0000005' }, 422, 'trade_below_minimum'],
    [{ side: 'sell', base: 'ETH', baseAmount: '0' }, 422, 'trade_below_minimum'],
    [{ quoteAmount: '50000' }, 422, 'otc_required'],
    [{ quote: 'USDT', quoteAmount: '33334' }, 422, 'otc_required'],
    [{ baseAmount: '999999999999' }, 422, 'otc_required'],
    [{ base: 'USDT', quote: 'USDT', baseAmount: '5' }, 422, 'invalid_pair'],
    [{ quoteAmount: '10.005' }, 400, 'too_many_decimals'],
    [{ quoteAmount: '1e3' }, 400, 'invalid_request'],
    [{ quoteAmount: '10', baseAmount: '1' }, 400, 'invalid_request'],
    [{}, 400, 'invalid_request'],
  ])('refuses %j with %i %s', async (order, status, code) => {
    expect(await requestTradeQuote(trader, order)).toMatchObject({ status, body: { code } });
  });

  it.each([
    [{ kycStatus: 'pending' }, 'kyc_required'],
    [{ kycStatus: 'approved', isFrozen: true }, 'account_frozen'],
    [{ kycStatus: 'approved', role: 'operator' }, 'customers_only'],
  ])('refuses a user with %j', async (attributes, code) => {
    const { body } = await requestTradeQuote(await createUser(attributes), { quoteAmount: '10' });

    expect(body.code).toBe(code);
  });

  it.each([
    [60, 201],
    [61, 409],
  ])('responds to a price that is %i seconds old with %i', async (seconds, status) => {
    clock.advanceBy({ seconds });

    expect((await requestTradeQuote(trader, { quoteAmount: '10' })).status).toBe(status);
  });

  it('refuses a USDT pair while only the USDT price is stale', async () => {
    clock.advanceBy({ seconds: 61 });
    await setPrices(context, { BTC: '100000' });

    const { body } = await requestTradeQuote(trader, { quote: 'USDT', quoteAmount: '10' });

    expect(body).toMatchObject({ code: 'price_stale', params: { asset: 'USDT' } });
  });
});
