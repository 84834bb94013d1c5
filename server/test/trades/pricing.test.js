import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateMarketTerms,
  calculateNegotiatedTerms,
} from '../../src/modules/trading/trades/pricing.js';
import { Big } from '../../src/utils/amounts.js';

/** Calls `calculate` with decimal strings in place of Big values, in both directions. */
function callWithStrings(calculate, input) {
  const entries = Object.entries(input).map(([key, value]) => [
    key,
    /^\d/.test(value) ? new Big(value) : value,
  ]);
  return JSON.parse(JSON.stringify(calculate(Object.fromEntries(entries))));
}

function priceOrder(order) {
  const defaults = { base: 'BTC', quote: 'AUD', basePriceAud: '100000', quotePriceAud: '1' };
  return callWithStrings(calculateMarketTerms, { ...defaults, ...order });
}

describe('calculateMarketTerms', () => {
  it.each([
    ['BTC', 'buy', '100300'],
    ['BTC', 'sell', '99700'],
    ['EPT', 'buy', '100500'],
    ['EPT', 'sell', '99500'],
  ])('applies the %s spread to a %s', (base, side, price) => {
    expect(priceOrder({ base, side, baseAmount: '0.01' }).price).toBe(price);
  });

  it.each([
    [
      'rounds the asset received down',
      'buy',
      { quoteAmount: '1000' },
      { baseAmount: '0.00997008' },
    ],
    ['rounds the AUD paid up', 'buy', { baseAmount: '0.00001' }, { quoteAmount: '1.01' }],
    ['rounds the AUD received down', 'sell', { baseAmount: '0.00001' }, { quoteAmount: '0.99' }],
    ['rounds the asset paid up', 'sell', { quoteAmount: '1000' }, { baseAmount: '0.0100301' }],
  ])('%s', (_name, side, amount, expected) => {
    expect(priceOrder({ side, ...amount })).toMatchObject(expected);
  });

  it("records the spread's cost as feeQuote", () => {
    expect(priceOrder({ side: 'buy', baseAmount: '0.01' }).feeQuote).toBe('3');
  });

  it('prices a USDT pair from the ratio of the AUD prices, with one spread', () => {
    const order = { side: 'buy', quote: 'USDT', quotePriceAud: '1.5', quoteAmount: '100' };

    expect(priceOrder(order)).toMatchObject({
      referencePrice: '66666.66666667',
      price: '66866.66666667',
      valueAud: '150',
    });
  });

  it('never returns more from a sale than the purchase cost', () => {
    const decimal = fc.bigInt({ min: 10n ** 4n, max: 10n ** 14n }).map((units) => `${units}e-8`);
    const property = fc.property(decimal, decimal, (basePriceAud, quoteAmount) => {
      const pair = { basePriceAud, quote: 'USDT', quotePriceAud: '1.53' };
      const { baseAmount } = priceOrder({ ...pair, side: 'buy', quoteAmount });

      const sale = priceOrder({ ...pair, side: 'sell', baseAmount });

      expect(new Big(sale.quoteAmount).lt(quoteAmount)).toBe(true);
    });
    fc.assert(property, { seed: 7 });
  });
});

describe('calculateNegotiatedTerms', () => {
  const order = {
    base: 'BTC',
    quote: 'AUD',
    quotePriceAud: '1',
    side: 'buy',
    quoteAmount: '60060',
    referencePrice: '100000',
  };

  it('derives the spread from the agreed price', () => {
    expect(callWithStrings(calculateNegotiatedTerms, { ...order, price: '100100' })).toMatchObject({
      baseAmount: '0.6',
      spreadBps: 10,
      feeQuote: '60',
    });
  });

  it('records no spread for a price better than the reference price', () => {
    expect(callWithStrings(calculateNegotiatedTerms, { ...order, price: '99900' })).toMatchObject({
      spreadBps: 0,
      feeQuote: '0',
    });
  });
});
