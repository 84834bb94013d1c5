import { addDays } from 'date-fns/addDays';
import { toCalendarDate } from './calendarDate';

export const REPEATING_FREQUENCIES = ['weekly', 'fortnightly', 'monthly'];

/** Returns the `YYYY-MM-DD` date `dayCount` days from today, in the phone's time zone. */
export const getFutureDate = (dayCount) => toCalendarDate(addDays(Date.now(), dayCount));

/** Returns the `[amount, currency]` that `schedule` fixes. */
export function getFixedAmount({ sendAud, receiveAmount, amountAud, currency }) {
  return [sendAud ?? receiveAmount ?? amountAud, currency];
}
