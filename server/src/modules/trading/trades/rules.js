export const MINIMUM_TRADE_AUD = '1.00';
export const OTC_THRESHOLD_AUD = '50000.00';
export const TRADE_QUOTE_TTL_SECONDS = 15;
