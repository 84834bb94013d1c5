import { getStartOfSydneyDate, getSydneyDate } from '../../../utils/dates.js';

// An Australian financial year runs from 1 July to 30 June, and is named after the year it ends in.

export function getFinancialYearDates(financialYear) {
  return { startDate: `${financialYear - 1}-07-01`, endDate: `${financialYear}-06-30` };
}

/** Returns the Dates at which the financial year and the next one start. */
export function getFinancialYearTimes(financialYear) {
  const getStart = (year) => getStartOfSydneyDate(getFinancialYearDates(year).startDate);
  return { since: getStart(financialYear), before: getStart(financialYear + 1) };
}

/** Returns the financial year of the Date `instant`, in Sydney. */
export function getFinancialYear(instant) {
  const date = getSydneyDate(instant);
  const calendarYear = Number(date.slice(0, 4));
  return date > getFinancialYearDates(calendarYear).endDate ? calendarYear + 1 : calendarYear;
}
