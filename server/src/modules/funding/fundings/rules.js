export const MINIMUM_FUNDING_AUD = '10.00';
export const MAXIMUM_FUNDING_AUD = '10000.00';
export const CHECKOUT_TTL_MINUTES = 15;
