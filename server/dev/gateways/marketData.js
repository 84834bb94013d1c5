import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { addCalendarDays } from '../../src/utils/dates.js';

/** Units of each payout currency per AUD. */
export const BASELINE_MID_RATES = {
  GHS: '7.2',
  GNF: '5700',
  KES: '85',
  MWK: '1140',
  RWF: '950',
  TZS: '1650',
  UGX: '2350',
  USD: '0.66',
  XAF: '372',
  XOF: '372',
  ZMW: '15.2',
};

/** AUD per unit of each asset that has an exchange feed. */
export const BASELINE_PRICES = { BTC: '100000', ETH: '5000', XRP: '3.2', BCH: '750', USDT: '1.5' };

/** Lists the UTC hours that are multiples of `stepHours`, from `since` to `until`, both inclusive. */
export function listWholeHours(since, until, stepHours = 1) {
  const stepMs = stepHours * millisecondsInHour;
  const firstIndex = Math.ceil(since / stepMs);
  const length = Math.floor(until / stepMs) - firstIndex + 1;
  return Array.from({ length }, (_, index) => new Date((firstIndex + index) * stepMs));
}

/** Lists every UTC date (YYYY-MM-DD) from `sinceDate` to that of the Date `until`. */
export function listUtcDates(sinceDate, until) {
  const dayCount = Math.floor((until - Date.parse(sinceDate)) / millisecondsInDay) + 1;
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(sinceDate, index));
}

export function formatUtcDate(date) {
  return date.toISOString().slice(0, 10);
}
