// Each acquirer words its reasons differently, and always in English.
const REASON_PATTERNS = {
  insufficientFunds: /insufficient.funds|not enough (balance|funds)/i,
  expiredCard: /card.*expired|expired.card/i,
  incorrectSecurityCode: /security code|cvc|cvv/i,
};

const STATUS_TONES = { pending: 'warning', succeeded: 'positive', failed: 'negative' };
const UNPAID_CAUSES = ['cancelled', 'expired'];

/** Whether the customer can still use the checkout of a funding. */
export const isPayable = ({ stage }) => ['awaiting_payment', 'processing'].includes(stage);

/** Returns the i18next context that words a funding as a transfer's payment, not as a top-up. */
export const getFundingContext = ({ transferId }) => (transferId ? 'transfer' : undefined);

/**
 * Returns `{ tone, label, title, message, declineReason }`. The text of a stage or a failure's cause
 * replaces that of the status.
 *
 * @param {import('../services/fundingsApi').Funding} funding
 */
export function describeFunding(t, funding) {
  const { status, stage, failureCause, failureReason, repaidAud } = funding;
  const detailKey = stage ? `funding.stages.${stage}` : `funding.causes.${failureCause}`;
  const context = getFundingContext(funding);
  const getText = (name) => t([`${detailKey}.${name}`, `funding.${status}.${name}`], { context });

  return {
    tone: UNPAID_CAUSES.includes(failureCause) ? 'neutral' : STATUS_TONES[status],
    label: getText('label'),
    title: getText('title'),
    message: repaidAud ? t('funding.succeeded.repaid', { repaidAud }) : getText('message'),
    declineReason: failureCause === 'declined' ? describeDecline(t, failureReason) : null,
  };
}

/** Translates a common `failureReason`, and quotes any other. */
export function describeDecline(t, failureReason) {
  if (!failureReason) return t('funding.reasons.unknown');
  const key = Object.keys(REASON_PATTERNS).find((name) =>
    REASON_PATTERNS[name].test(failureReason),
  );
  return t(`funding.reasons.${key ?? 'other'}`, { failureReason });
}
