export const STATUS_TONES = { pending: 'warning', succeeded: 'positive', failed: 'negative' };

/** Returns the processor's reason. It gives none for a cancelled or abandoned checkout. */
export const getFailureReason = (t, funding) =>
  funding.failureReason ?? t('funding.failed.abandoned');
