/** The limits that GET /config publishes beside the threshold in trades/rules.js. */
export const OTC_RULES = {
  maximumPriceDeviationPct: '5',
  maximumQuoteTtlSeconds: 300,
  requestTtlHours: 24,
};
