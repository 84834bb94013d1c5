import {
  addCalendarDays,
  addCalendarMonths,
  getSydneyDate,
  getSydneyInstant,
} from '../../../utils/dates.js';
import { createScheduleError } from './errors.js';

const RUN_TIME = '09:00';
const MAXIMUM_LEAD_MONTHS = 12;

// Each date counts from the start date, so a schedule on the 31st returns to it after February.
const OCCURRENCE_DATES = {
  once: (startDate, index) => (index === 0 ? startDate : undefined),
  weekly: (startDate, index) => addCalendarDays(startDate, 7 * index),
  fortnightly: (startDate, index) => addCalendarDays(startDate, 14 * index),
  monthly: addCalendarMonths,
};

/** Returns the time of the first occurrence after the Date `instant`, or null if none remains. */
export function findRunTimeAfter({ frequency, startDate }, instant) {
  const earliestDate = getSydneyDate(instant);
  for (let index = 0; ; index += 1) {
    const date = OCCURRENCE_DATES[frequency](startDate, index);
    if (!date) return null;
    if (date >= earliestDate && getRunTime(date) > instant) return getRunTime(date);
  }
}

/** Returns the time of the first occurrence, which must be after `now` and within a year. */
export function getFirstRunTime(startDate, now) {
  if (startDate > addCalendarMonths(getSydneyDate(now), MAXIMUM_LEAD_MONTHS)) {
    throw createScheduleError('schedule_date_too_far');
  }
  const runTime = getRunTime(startDate);
  if (runTime > now) return runTime;
  throw createScheduleError('schedule_date_passed');
}

function getRunTime(date) {
  return getSydneyInstant(date, RUN_TIME);
}
