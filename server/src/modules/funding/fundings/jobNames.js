export const ADVANCE_FUNDING_JOB = 'advance_funding';
export const CHECK_FUNDING_JOB = 'check_funding';
export const RECHECK_FUNDING_JOB = 'recheck_funding';
export const MONITOR_DECLINE_JOB = 'monitor_decline';
/** Queued, with `holdId` as its subject, when a funding ends. The owner of the hold runs it. */
export const APPLY_CARD_PAYMENT_JOB = 'apply_card_payment';
