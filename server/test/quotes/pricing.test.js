import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findSendAud, priceTransfer } from '../../src/modules/sending/quotes/pricing.js';
import { Big } from '../../src/utils/amounts.js';

const KES_MARKET = { midRate: new Big('85'), payoutCurrency: 'KES' };
const USD_MARKET = { midRate: new Big('0.6543'), payoutCurrency: 'USD' };
const GNF_MARKET = { midRate: new Big('5651.37'), payoutCurrency: 'GNF' };
const AUD_MARKET = { midRate: new Big('1'), payoutCurrency: 'AUD' };

function priceAmount(sendAud, market) {
  return priceTransfer({ sendAud: new Big(sendAud), ...market });
}

describe('priceTransfer', () => {
  it.each([
    ['10.49', '3.1'],
    ['10.50', '3.11'],
    ['10000', '103'],
  ])('rounds the fee on AUD %s half up to %s', (sendAud, expectedFee) => {
    expect(priceAmount(sendAud, KES_MARKET).feeAud.toFixed()).toBe(expectedFee);
  });

  it.each(['XOF', 'XAF', 'GNF', 'RWF', 'UGX', 'TZS', 'KES'])(
    'pays %s in whole units',
    (currency) => {
      const price = priceAmount('100', { ...KES_MARKET, payoutCurrency: currency });

      expect(price.receiveAmount.toFixed()).toBe('8038');
    },
  );

  it.each(['USD', 'GHS', 'MWK', 'ZMW'])('pays %s with two decimals', (currency) => {
    const price = priceAmount('100', { ...USD_MARKET, payoutCurrency: currency });

    expect(price.receiveAmount.toFixed()).toBe('61.87');
  });

  it('counts the fee and the margin in the total cost', () => {
    expect(priceAmount('100', KES_MARKET).totalCostAud.toFixed()).toBe('5.44');
  });

  it('takes no margin on a local transfer', () => {
    expect(priceAmount('100', AUD_MARKET).rate.toFixed()).toBe('1');
  });
});

describe('findSendAud', () => {
  it('returns the smallest cent amount that delivers at least the receive amount', () => {
    const markets = fc.constantFrom(KES_MARKET, USD_MARKET, GNF_MARKET, AUD_MARKET);
    const valuesInCents = fc.integer({ min: 700, max: 970_000 });

    const property = fc.property(markets, valuesInCents, (market, cents) => {
      const receiveAmount = market.midRate.times(String(cents)).div('100').round();

      const sendAud = findSendAud({ receiveAmount, ...market });

      expect(priceAmount(sendAud, market).receiveAmount.gte(receiveAmount)).toBe(true);
      expect(priceAmount(sendAud.minus('0.01'), market).receiveAmount.lt(receiveAmount)).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
