import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  accruePosition,
  getNextPaymentDate,
  listClosedDays,
} from '../../src/modules/saving/vault/accrual.js';
import { Big, ZERO } from '../../src/utils/amounts.js';

const RATES = [{ asset: 'ETH', aprPct: new Big('4'), effectiveFrom: '2026-01-01' }];

function buildPosition(balance, nextAccrualDate) {
  return { asset: 'ETH', balance: new Big(balance), accruedInterest: ZERO, nextAccrualDate };
}

function accrueUntil(position, today) {
  const days = listClosedDays(position.nextAccrualDate, today);
  return { ...accruePosition(position, { days, rates: RATES }), nextAccrualDate: today };
}

function describePayments({ payments }) {
  return payments.map(({ periodMonth, amount }) => `${periodMonth} ${amount}`);
}

describe('accruePosition', () => {
  it('accrues a date at 18 decimals', () => {
    const position = accrueUntil(buildPosition('1', '2026-06-01'), '2026-06-02');

    expect(position.accruedInterest.toFixed()).toBe('0.00010958904109589');
  });

  it('accrues nothing before the first rate', () => {
    const position = accrueUntil(buildPosition('1', '2025-12-01'), '2025-12-31');

    expect(position.accruedInterest.toFixed()).toBe('0');
  });

  it('counts 29 February and still divides by 365', () => {
    const position = accrueUntil(buildPosition('9125', '2028-02-01'), '2028-03-01');

    expect(describePayments(position)).toEqual(['2028-02 29']);
  });

  it('compounds a payment from the 1st', () => {
    const position = accrueUntil(buildPosition('9125', '2026-06-01'), '2026-08-01');

    expect(describePayments(position)).toEqual(['2026-06 30', '2026-07 31.1019178']);
  });

  it('keeps a total that is too small to pay until it is payable', () => {
    const position = accrueUntil(buildPosition('0.000002', '2026-06-01'), '2026-08-01');

    expect(describePayments(position)).toEqual(['2026-07 0.00000001']);
  });

  it('gives the same result in one run as in two', () => {
    const [firstDate, lastDate] = ['2026-09-15', '2027-01-10'];
    const dates = listClosedDays(firstDate, lastDate).map((day) => day.date);
    const balances = fc.bigInt({ min: 1n, max: 10n ** 14n }).map((units) => `${units}e-8`);

    const property = fc.property(balances, fc.constantFrom(...dates), (balance, splitDate) => {
      const firstRun = accrueUntil(buildPosition(balance, firstDate), splitDate);
      const secondRun = accrueUntil(firstRun, lastDate);

      expect({ ...secondRun, payments: [...firstRun.payments, ...secondRun.payments] }).toEqual(
        accrueUntil(buildPosition(balance, firstDate), lastDate),
      );
    });
    fc.assert(property, { seed: 9, numRuns: 20 });
  });
});

describe('getNextPaymentDate', () => {
  it.each([
    ['2026-01-31', '2026-02-01'],
    ['2026-02-01', '2026-03-01'],
    ['2026-12-15', '2027-01-01'],
  ])('follows %s with %s', (date, expectedDate) => {
    expect(getNextPaymentDate(date)).toBe(expectedDate);
  });
});
