export const MINIMUM_FUNDING_AUD = '10.00';
export const MAXIMUM_FUNDING_AUD = '10000.00';
export const CHECKOUT_TTL_MINUTES = 15;
/** How long the processor may fail to create a checkout before its funding fails. */
export const CHECKOUT_CREATION_TIMEOUT_SECONDS = 30;
/** How long a payment may lack a final status before it goes to staff. */
export const UNCONFIRMED_FUNDING_MINUTES = 60;
export const MAXIMUM_PENDING_COUNT = 10;
export const MAXIMUM_DECLINED_COUNT = 5;
export const DECLINE_WINDOW_HOURS = 24;
