import { Big, roundDown, ZERO } from '../../../utils/amounts.js';
import { addCalendarDays } from '../../../utils/dates.js';

const ACCRUAL_DECIMALS = 18;
// 100 percent times 365 days.
const DAILY_RATE_DIVISOR = new Big('36500');

/** Returns the APR of `asset` on `date`, or zero if it has none. `rates` is oldest first. */
export function getAprPct(rates, { asset, date }) {
  return (
    rates.findLast((rate) => rate.asset === asset && rate.effectiveFrom <= date)?.aprPct ?? ZERO
  );
}

/** Returns the 1st of the month after `date`. */
export function getNextPaymentDate(date) {
  const dateInNextMonth = addCalendarDays(`${getMonth(date)}-01`, 31);
  return `${getMonth(dateInNextMonth)}-01`;
}

/** Returns `{ date, isMonthEnd }` for each date from `firstDate` to the day before `today`. */
export function listClosedDays(firstDate, today) {
  const days = [];
  let date = firstDate;
  while (date < today) {
    const nextDate = addCalendarDays(date, 1);
    days.push({ date, isMonthEnd: getMonth(nextDate) !== getMonth(date) });
    date = nextDate;
  }
  return days;
}

/**
 * Accrues `position` over the `days` from its `nextAccrualDate`, during which the customer has not
 * changed its balance. Returns the new `balance` and `accruedInterest`, and the `payments` due.
 *
 * A payment earns interest from the 1st, however late it is calculated. A month's total that rounds
 * down to zero makes no payment and stays accrued.
 */
export function accruePosition(position, { days, rates }) {
  const { userId, asset, nextAccrualDate } = position;
  let { balance, accruedInterest } = position;
  const payments = [];

  for (const { date, isMonthEnd } of days.filter((day) => day.date >= nextAccrualDate)) {
    const aprPct = getAprPct(rates, { asset, date });
    accruedInterest = accruedInterest.plus(calculateDailyInterest(balance, aprPct));

    const amount = getPayableInterest({ asset, accruedInterest });
    if (isMonthEnd && amount.gt(ZERO)) {
      payments.push({ userId, asset, amount, periodMonth: getMonth(date) });
      balance = balance.plus(amount);
      accruedInterest = ZERO;
    }
  }
  return { userId, asset, balance, accruedInterest, payments };
}

export function getPayableInterest({ asset, accruedInterest }) {
  return roundDown(accruedInterest, asset);
}

export function getMonth(date) {
  return date.slice(0, 'YYYY-MM'.length);
}

function calculateDailyInterest(balance, aprPct) {
  return balance.times(aprPct).div(DAILY_RATE_DIVISOR).round(ACCRUAL_DECIMALS, Big.roundDown);
}
