import Big from 'big.js';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseCalendarDate } from './calendarDate';

/** Counts the days back to the last rate that was as high as the latest, or to the first point. */
export function countDaysAsBestRate(history) {
  const latestPoint = history.at(-1);
  const earlierPoint =
    history.slice(0, -1).findLast(({ rate }) => new Big(rate).gte(latestPoint.rate)) ?? history[0];
  return differenceInCalendarDays(
    parseCalendarDate(latestPoint.date),
    parseCalendarDate(earlierPoint.date),
  );
}

/** Returns the `{ low, high }` rates of `history`, which has at least one point. */
export function getRateRange(history) {
  const rates = history.map(({ rate }) => rate).sort((left, right) => new Big(left).cmp(right));
  return { low: rates[0], high: rates.at(-1) };
}
