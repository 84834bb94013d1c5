import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the `YYYY-MM-DD` date that `date` shows in the phone's time zone. */
export const toCalendarDate = (date) => lightFormat(date, 'yyyy-MM-dd');

/** Returns local noon of a `YYYY-MM-DD` date, which no daylight-saving shift moves to another day. */
export const parseCalendarDate = (calendarDate) => parseISO(`${calendarDate}T12:00`);
