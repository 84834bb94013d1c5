import { tz } from '@date-fns/tz';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

const inSydney = tz('Australia/Sydney');

/** Returns the Sydney calendar date (YYYY-MM-DD) of the Date `instant`. */
export function getSydneyDate(instant) {
  return formatISO(instant, { representation: 'date', in: inSydney });
}

/** Returns the Date at which the Sydney calendar date `date` (YYYY-MM-DD) starts. */
export function getStartOfSydneyDate(date) {
  return getSydneyInstant(date, '00:00');
}

/** Returns the Date at which it is `time` (HH:mm) in Sydney on `date` (YYYY-MM-DD). */
export function getSydneyInstant(date, time) {
  return new Date(parseISO(`${date}T${time}`, { in: inSydney }).getTime());
}

/** Returns the calendar date `dayCount` days after `date`; both are YYYY-MM-DD. */
export function addCalendarDays(date, dayCount) {
  // A date without a time parses as UTC, in which every day has 24 hours.
  const result = new Date(Date.parse(date) + dayCount * millisecondsInDay);
  return result.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the same day `monthCount` months after `date`, or the last day of a shorter month. */
export function addCalendarMonths(date, monthCount) {
  return getSydneyDate(addMonths(getStartOfSydneyDate(date), monthCount, { in: inSydney }));
}

/** Counts Monday to Friday in Sydney. A public holiday counts too, so a deadline is never late. */
export function addSydneyBusinessDays(instant, dayCount) {
  return new Date(addBusinessDays(instant, dayCount, { in: inSydney }).getTime());
}

export function isExpired(expiresAt, now) {
  return now >= expiresAt;
}

/** Returns the seconds from `now` to `expiresAt`, rounded up, or 0 once it has passed. */
export function getSecondsUntil(expiresAt, now) {
  return Math.max(0, Math.ceil((expiresAt - now) / 1000));
}

/** Returns the whole seconds from `instant` to `now`, or 0 if `instant` is later. */
export function getSecondsSince(instant, now) {
  return Math.max(0, Math.floor((now - instant) / 1000));
}
