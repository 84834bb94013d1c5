import { beforeEach, describe, expect, it } from 'vitest';
import { pruneTradeQuotes } from '../../src/modules/trading/trades/service.js';
import { resetPrices, setPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { createTradeQuote, placeTrade } from '../support/trades.js';
import { getAvailableBalance } from '../support/wallets.js';

const { context, clock, createApprovedUser } = await startTestServer();

const ORDER = { quoteAmount: '1000' };

let trader;

beforeEach(async () => {
  await resetPrices(context);
  trader = await createApprovedUser({ balances: { AUD: '5000', USDT: '100' } });
});

function executeQuote(tradeQuote) {
  return trader.post('/trades', { quoteId: tradeQuote.id });
}

describe('POST /trades', () => {
  it('acceptance check 7: buys about 0.00997 BTC at 100,300 for AUD 1,000', async () => {
    const trade = await placeTrade(trader, ORDER);

    expect(trade.price).toBe('100300');
    expect(await getAvailableBalance(trader, 'BTC')).toBe('0.00997008');
    expect(await getAvailableBalance(trader, 'AUD')).toBe('4000.00');
  });

  it('gives the trade a reference to quote', async () => {
    expect((await placeTrade(trader, ORDER)).reference).toMatch(/^BOAB-[A-Z\d]{4}-[A-Z\d]{4}$/);
  });

  it('swaps USDT for another asset', async () => {
    await placeTrade(trader, { base: 'ETH', quote: 'USDT', quoteAmount: '100' });

    expect(await getAvailableBalance(trader, 'USDT')).toBe('0.00000000');
    expect(await getAvailableBalance(trader, 'ETH')).toBe('0.02991026');
  });

  it.each(['0.00997008', '0.000001'])(
    'leaves exactly zero after selling all %s BTC',
    async (amount) => {
      const seller = await createApprovedUser({ balances: { BTC: amount } });

      await placeTrade(seller, { side: 'sell', baseAmount: amount });

      expect(await getAvailableBalance(seller, 'BTC')).toBe('0.00000000');
    },
  );

  it('sells a whole holding whose proceeds round down to zero', async () => {
    const seller = await createApprovedUser({ balances: { EPT: '0.00000001' } });
    const order = { side: 'sell', base: 'EPT', quote: 'USDT', baseAmount: '0.00000001' };

    expect((await placeTrade(seller, order)).quoteAmount).toBe('0.00000000');
  });

  it('executes at the quoted price after the market has moved 1%', async () => {
    const tradeQuote = await createTradeQuote(trader, ORDER);
    clock.advanceBy({ seconds: 14 });
    await setPrices(context, { BTC: '101000' });

    expect((await executeQuote(tradeQuote)).body.price).toBe('100300');
  });

  it.each(['101000.01', '98999.99'])('voids a quote once the reference is %s', async (aud) => {
    const tradeQuote = await createTradeQuote(trader, ORDER);
    await setPrices(context, { BTC: aud });

    expect((await executeQuote(tradeQuote)).body.code).toBe('price_moved');
  });

  it('voids a swap quote once USDT has moved over 1%', async () => {
    const tradeQuote = await createTradeQuote(trader, { quote: 'USDT', quoteAmount: '100' });
    await setPrices(context, { USDT: '1.45' });

    expect((await executeQuote(tradeQuote)).body.code).toBe('price_moved');
  });

  it('refuses a quote after 15 seconds', async () => {
    const tradeQuote = await createTradeQuote(trader, ORDER);
    clock.advanceBy({ seconds: 15 });

    expect((await executeQuote(tradeQuote)).body.message).toBe('Quote expired');
  });

  it('refuses a quote that a newer one replaced', async () => {
    const replacedQuote = await createTradeQuote(trader, ORDER);
    await createTradeQuote(trader, ORDER);

    expect((await executeQuote(replacedQuote)).body.code).toBe('quote_expired');
  });

  it('refuses a firm quote once its price is stale', async () => {
    clock.advanceBy({ seconds: 55 });
    const tradeQuote = await createTradeQuote(trader, ORDER);
    clock.advanceBy({ seconds: 10 });

    expect((await executeQuote(tradeQuote)).body.code).toBe('price_stale');
  });

  it("responds with 404 for another user's quote", async () => {
    const tradeQuote = await createTradeQuote(await createApprovedUser(), ORDER);

    expect((await executeQuote(tradeQuote)).status).toBe(404);
  });

  it('stores no trade when the balance is insufficient', async () => {
    const tradeQuote = await createTradeQuote(trader, { quoteAmount: '5000.01' });

    expect((await executeQuote(tradeQuote)).body.code).toBe('insufficient_balance');
    expect((await trader.get('/trades')).body.items).toEqual([]);
  });

  it('makes one trade from concurrent confirmations of one quote', async () => {
    const tradeQuote = await createTradeQuote(trader, ORDER);

    await Promise.all(Array.from({ length: 8 }, () => executeQuote(tradeQuote)));

    expect(await getAvailableBalance(trader, 'AUD')).toBe('4000.00');
  });

  it('returns the original trade for a repeated key after the quote has expired', async () => {
    const tradeQuote = await createTradeQuote(trader, ORDER);
    const original = await executeQuote(tradeQuote).set('Idempotency-Key', 'retry').expect(201);
    clock.advanceBy({ minutes: 5 });

    const repeat = await executeQuote(tradeQuote).set('Idempotency-Key', 'retry');

    expect(repeat.body).toEqual(original.body);
  });

  it('adds the trade to the activity feed with its AUD value', async () => {
    const trade = await placeTrade(trader, { quote: 'USDT', quoteAmount: '100' });

    expect((await trader.get('/activity?type=trade')).body.items).toMatchObject([
      {
        resourceId: trade.id,
        direction: 'in',
        currency: 'BTC',
        counterCurrency: 'USDT',
        valueAud: '150.00',
      },
    ]);
  });
});

describe('GET /trades', () => {
  it('pages from the newest trade', async () => {
    const older = await placeTrade(trader, ORDER);
    const newer = await placeTrade(trader, ORDER);

    const { body: firstPage } = await trader.get('/trades?limit=1');
    const { body: secondPage } = await trader.get(`/trades?cursor=${firstPage.nextCursor}`);

    expect([firstPage.items, secondPage.items]).toEqual([[newer], [older]]);
  });

  it('filters by base asset', async () => {
    await placeTrade(trader, ORDER);
    const trade = await placeTrade(trader, { ...ORDER, base: 'EPT' });

    expect((await trader.get('/trades?base=EPT')).body.items).toEqual([trade]);
  });

  it('lists a swap under both assets', async () => {
    const purchase = await placeTrade(trader, { base: 'USDT', quoteAmount: '100' });
    const swap = await placeTrade(trader, { base: 'ETH', quote: 'USDT', quoteAmount: '50' });

    expect((await trader.get('/trades?asset=USDT')).body.items).toEqual([swap, purchase]);
    expect((await trader.get('/trades?asset=ETH')).body.items).toEqual([swap]);
  });
});

describe('GET /trades/{id}', () => {
  it('returns the trade', async () => {
    const trade = await placeTrade(trader, ORDER);

    expect((await trader.get(`/trades/${trade.id}`)).body).toEqual(trade);
  });

  it("responds with 404 for another user's trade", async () => {
    const trade = await placeTrade(trader, ORDER);
    const otherUser = await createApprovedUser();

    expect((await otherUser.get(`/trades/${trade.id}`)).status).toBe(404);
  });
});

describe('pruneTradeQuotes', () => {
  it('deletes a quote a day after it expired', async () => {
    const tradeQuote = await createTradeQuote(trader, ORDER);
    clock.advanceBy({ hours: 25 });

    await pruneTradeQuotes(context);

    expect((await executeQuote(tradeQuote)).status).toBe(404);
  });
});
