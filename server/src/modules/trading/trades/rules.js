export const MINIMUM_TRADE_AUD = '1.00';
export const OTC_THRESHOLD_AUD = '50000.00';
export const TRADE_QUOTE_TTL_SECONDS = 15;
/** A customer's trades in one asset and side count together towards the OTC threshold for this long. */
export const OTC_WINDOW_SECONDS = 60;
/** A quote is void once its reference price has moved further than this. */
export const MAXIMUM_QUOTE_DRIFT_PCT = '1';
