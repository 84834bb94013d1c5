import { beforeEach, describe, expect, it } from 'vitest';
import {
  LIMIT_BUY,
  LIMIT_SALE,
  placeOrder,
  requestOrderCancellation,
  STOP_LOSS,
} from '../support/orders.js';
import { resetPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { getAvailableBalance } from '../support/wallets.js';

const { context, clock, createApprovedUser, createOperator } = await startTestServer();

let trader;

beforeEach(async () => {
  await resetPrices(context);
  trader = await createApprovedUser({ balances: { AUD: '5000', BTC: '1' } });
});

describe('POST /orders', () => {
  it.each([
    ['a limit buy', LIMIT_BUY, 'AUD', '4000.00'],
    ['a limit sale', LIMIT_SALE, 'BTC', '0.90000000'],
    ['a stop-loss', STOP_LOSS, 'BTC', '0.90000000'],
  ])('holds the funds of %s for 30 days', async (_description, fields, currency, available) => {
    const order = await placeOrder(trader, fields);

    expect(order).toMatchObject({ status: 'open', expiresAt: '2026-07-01T02:00:00.000Z' });
    expect(await getAvailableBalance(trader, currency)).toBe(available);
  });

  it.each([
    ['insufficient_balance', { ...LIMIT_BUY, quoteAmount: '5000.01' }],
    ['trade_below_minimum', { ...LIMIT_BUY, quoteAmount: '0.99' }],
    ['trade_below_minimum', { ...LIMIT_SALE, baseAmount: '0' }],
    ['too_many_decimals', { ...LIMIT_BUY, quoteAmount: '10.001' }],
    ['otc_required', { ...LIMIT_BUY, quoteAmount: '50000' }],
    ['otc_required', { ...LIMIT_SALE, price: '500000' }],
    ['otc_required', { ...LIMIT_SALE, price: '1', baseAmount: '1' }],
    ['stop_requires_sale', { ...LIMIT_BUY, type: 'stop' }],
    ['invalid_request', { ...LIMIT_BUY, price: '0' }],
    ['invalid_request', { ...LIMIT_BUY, side: 'sell' }],
  ])('responds with %s to %j', async (code, order) => {
    expect((await trader.post('/orders', order)).body.code).toBe(code);
  });

  it('refuses an order while the price is stale', async () => {
    clock.advanceBy({ seconds: 61 });

    expect((await trader.post('/orders', LIMIT_BUY)).body.code).toBe('price_stale');
  });

  it('refuses an operator', async () => {
    const operator = await createOperator({ kycStatus: 'approved', balances: { AUD: '1000' } });

    expect((await operator.post('/orders', LIMIT_BUY)).body.code).toBe('customers_only');
  });

  it('allows 50 open orders, also under concurrent requests', async () => {
    const order = { ...LIMIT_BUY, quoteAmount: '1' };
    for (let count = 0; count < 48; count += 1) await placeOrder(trader, order);

    const responses = await Promise.all([1, 2, 3].map(() => trader.post('/orders', order)));

    const results = responses.map(({ body }) => body.code ?? body.status);
    expect(results.sort()).toEqual(['open', 'open', 'too_many_orders']);
  });

  it('places one order for a repeated key', async () => {
    const sendOrder = () => trader.post('/orders', LIMIT_BUY).set('Idempotency-Key', 'retry');

    await Promise.all([sendOrder(), sendOrder()]);

    expect(await getAvailableBalance(trader, 'AUD')).toBe('4000.00');
  });
});

describe('POST /orders/{id}/cancel', () => {
  it('releases the funds once, however often it is repeated', async () => {
    const order = await placeOrder(trader);

    await requestOrderCancellation(trader, order).expect(200);
    const { body } = await requestOrderCancellation(trader, order).expect(200);

    expect(body.status).toBe('cancelled');
    expect(await getAvailableBalance(trader, 'AUD')).toBe('5000.00');
  });
});

describe('GET /orders', () => {
  it('separates open from closed orders', async () => {
    const { body: closed } = await requestOrderCancellation(trader, await placeOrder(trader));
    const open = await placeOrder(trader);
    const listOrders = async (query) => (await trader.get('/orders').query(query)).body.items;

    expect(await listOrders({})).toEqual([open, closed]);
    expect(await listOrders({ state: 'open' })).toEqual([open]);
    expect(await listOrders({ state: 'closed' })).toEqual([closed]);
  });
});

describe('the funds of open orders', () => {
  beforeEach(async () => {
    await placeOrder(trader, LIMIT_BUY);
    await placeOrder(trader, STOP_LOSS);
  });

  it("count as the user's assets on Home", async () => {
    expect((await trader.get('/home')).body).toMatchObject({
      audAvailable: '4000.00',
      audInOrders: '1000.00',
      totalValueAud: '105000.00',
    });
  });

  it('count in the holdings', async () => {
    expect((await trader.get('/holdings')).body.items).toMatchObject([{ amount: '1.00000000' }]);
  });

  it('are the first blockers of closing the account', async () => {
    const { blockers } = (await trader.get('/me/closure')).body;

    expect(blockers.slice(0, 2)).toMatchObject([
      { type: 'open_order', currency: 'AUD', amount: '1000.00' },
      { type: 'open_order', currency: 'BTC', amount: '0.10000000' },
    ]);
  });
});
