import { beforeEach, describe, expect, it } from 'vitest';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import {
  expireOverdueOrders,
  fillTriggeredOrders,
} from '../../src/modules/trading/orders/execution.js';
import { refreshExchangePrices } from '../../src/modules/trading/prices/exchangePrices.js';
import {
  getOrder,
  LIMIT_BUY,
  LIMIT_SALE,
  placeOrder,
  requestOrderCancellation,
  STOP_LOSS,
} from '../support/orders.js';
import { resetPrices, setPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { getAvailableBalance } from '../support/wallets.js';

const { context, clock, gateways, createApprovedUser, createOperator } = await startTestServer();

let trader;

beforeEach(async () => {
  await resetPrices(context);
  trader = await createApprovedUser({ balances: { AUD: '100000', BTC: '1' } });
});

async function runTick(aud) {
  await setPrices(context, { BTC: aud });
  await fillTriggeredOrders(context);
}

const getStatus = async (order) => (await getOrder(trader, order)).status;
const listItems = async (path) => (await trader.get(path).expect(200)).body.items;

describe.each([
  {
    name: 'a limit buy',
    fields: LIMIT_BUY,
    nearAud: '95000.01',
    triggerAud: '95000',
    gapAud: '92000',
    gapPrice: '92276',
  },
  {
    name: 'a limit sale',
    fields: LIMIT_SALE,
    nearAud: '104999.99',
    triggerAud: '105000',
    gapAud: '108000',
    gapPrice: '107676',
  },
  {
    name: 'a stop-loss',
    fields: STOP_LOSS,
    nearAud: '95000.01',
    triggerAud: '95000',
    gapAud: '92000',
    gapPrice: '91724',
  },
])('$name', ({ fields, nearAud, triggerAud, gapAud, gapPrice }) => {
  it('fills when the price including the spread reaches its own, and not before', async () => {
    const order = await placeOrder(trader, fields);
    await runTick(nearAud);
    expect(await getStatus(order)).toBe('open');

    await runTick(triggerAud);

    const { tradeId } = await getOrder(trader, order);
    expect(await listItems('/trades')).toMatchObject([{ id: tradeId, price: fields.price }]);
  });

  it('fills at the market price when that has passed its own', async () => {
    await placeOrder(trader, fields);

    await runTick(gapAud);

    expect(await listItems('/trades')).toMatchObject([{ price: gapPrice }]);
  });
});

describe('a triggered order', () => {
  let order;

  beforeEach(async () => {
    order = await placeOrder(trader, LIMIT_BUY);
    await setPrices(context, { BTC: '95000' });
  });

  it('fills whole and once under two workers, and notifies', async () => {
    await Promise.all([fillTriggeredOrders(context), fillTriggeredOrders(context)]);

    expect(await getAvailableBalance(trader, 'AUD')).toBe('99000.00');
    expect(await getAvailableBalance(trader, 'BTC')).toBe('1.01049483');
    expect(await listItems('/notifications')).toMatchObject([
      { type: 'order_filled', resourceId: order.id },
    ]);
  });

  it('cannot be cancelled once it has filled', async () => {
    await fillTriggeredOrders(context);

    expect((await requestOrderCancellation(trader, order)).body.code).toBe('order_already_filled');
  });

  it('is either cancelled or filled when both race', async () => {
    const orders = [order];
    while (orders.length < 8) orders.unshift(await placeOrder(trader, LIMIT_BUY));

    const [, ...responses] = await Promise.all([
      fillTriggeredOrders(context),
      ...orders.map((openOrder) => requestOrderCancellation(trader, openOrder)),
    ]);

    const fillCount = responses.filter(({ body }) => body.code === 'order_already_filled').length;
    expect(await listItems('/trades')).toHaveLength(fillCount);
    expect(await getAvailableBalance(trader, 'AUD')).toBe(`${100 - fillCount}000.00`);
    expect(await findLedgerDifferences(context)).toEqual([]);
  });

  it('waits while the price is stale', async () => {
    clock.advanceBy({ seconds: 61 });

    await fillTriggeredOrders(context);

    expect(await getStatus(order)).toBe('open');
  });

  it('waits while a sharp move is unconfirmed', async () => {
    gateways.rate.setAssetPrice('BTC', '50000');
    await refreshExchangePrices(context);

    await fillTriggeredOrders(context);

    expect(await getStatus(order)).toBe('open');
  });

  it('waits while its account is frozen', async () => {
    const operator = await createOperator();
    const sendDecision = (action) =>
      operator.post(`/operator/customers/${trader.id}/${action}`, { reason: 'Review' }).expect(200);
    await sendDecision('freeze');
    await fillTriggeredOrders(context);
    expect(await getStatus(order)).toBe('open');

    await sendDecision('unfreeze');
    await fillTriggeredOrders(context);

    expect(await getStatus(order)).toBe('filled');
  });

  it('waits a minute if it would take recent trades to the OTC threshold', async () => {
    const largeOrder = await placeOrder(trader, { ...LIMIT_BUY, quoteAmount: '49000' });
    await fillTriggeredOrders(context);
    expect(await getStatus(largeOrder)).toBe('open');

    clock.advanceBy({ seconds: 60 });
    await fillTriggeredOrders(context);

    expect(await getStatus(largeOrder)).toBe('filled');
  });
});

it('fills a sale that a rise has taken over the OTC threshold', async () => {
  const order = await placeOrder(trader, { ...LIMIT_SALE, baseAmount: '0.47' });

  await runTick('109000');

  expect(await getStatus(order)).toBe('filled');
});

describe('an order after 30 days', () => {
  let order;

  beforeEach(async () => {
    order = await placeOrder(trader, STOP_LOSS);
    // A request halfway keeps the session alive.
    clock.advanceBy({ hours: 15 * 24 });
    await getOrder(trader, order);
    clock.advanceBy({ hours: 15 * 24 });
  });

  it('expires once under two workers, returns its funds and notifies', async () => {
    await Promise.all([expireOverdueOrders(context), expireOverdueOrders(context)]);

    expect(await getStatus(order)).toBe('expired');
    expect(await getAvailableBalance(trader, 'BTC')).toBe('1.00000000');
    expect(await listItems('/notifications')).toMatchObject([{ type: 'order_expired' }]);
  });

  it('does not fill before the expiry job has run', async () => {
    await runTick('92000');
    await expireOverdueOrders(context);

    expect(await getStatus(order)).toBe('expired');
  });
});
