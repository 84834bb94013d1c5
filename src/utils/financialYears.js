/** Returns the two calendar years of `financialYear`, which is named after the one it ends in. */
export function getCalendarYears(financialYear) {
  return { startYear: financialYear - 1, endYear: financialYear };
}
