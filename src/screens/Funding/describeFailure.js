// Each acquirer words its reasons differently, and always in English.
const REASON_PATTERNS = {
  insufficientFunds: /insufficient.funds|not enough (balance|funds)/i,
  expiredCard: /card.*expired|expired.card/i,
  incorrectSecurityCode: /security code|cvc|cvv/i,
};

/** Translates a common `failureReason` and quotes any other. An abandoned checkout has none. */
export function describeFailure(t, { failureReason }) {
  if (!failureReason) return t('funding.reasons.abandoned');
  const key = Object.keys(REASON_PATTERNS).find((name) =>
    REASON_PATTERNS[name].test(failureReason),
  );
  return t(`funding.reasons.${key ?? 'other'}`, { failureReason });
}
