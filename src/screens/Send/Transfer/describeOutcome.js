import { getFirstName } from '../../../utils/names';
import { isLocalPayout } from '../../../utils/isLocalPayout';
import { getPhase, getTextContext, isRefunded } from '../transferStatus';
import { describeReview } from './buildTimelineSteps';
import { describeCardPayment } from './describeCardPayment';

/** Returns `{ title, message, declineReason }` for the phase of a sent transfer. */
export function describeOutcome(transfer, t) {
  const { recipient, deliveryEstimate, typicalReviewHours } = transfer;
  const phase = getPhase(transfer);
  if (['awaitingPayment', 'paymentFailed'].includes(phase)) return describeCardPayment(transfer, t);

  const title = t(`send.result.${phase}.title`);
  switch (phase) {
    case 'underReview':
      return { title, message: describeReview(typicalReviewHours, t) };
    case 'unpaid':
    case 'cancelled':
      return { title, message: describeRefund(transfer, t) };
    case 'inProgress':
      return {
        title,
        message: `${describeDestination(recipient, t)}\n${t(`send.estimates.${deliveryEstimate}`)}`,
      };
    default:
      return { title, message: describeDestination(recipient, t) };
  }
}

function describeRefund(transfer, t) {
  const { sendAud, sourceAsset } = transfer;
  if (!isRefunded(transfer)) return t('send.detail.cancelledUnpaid');
  return t(sourceAsset ? 'send.detail.refundedSale' : 'send.detail.refunded', {
    sendAud,
    sourceAsset,
    context: getTextContext(transfer),
  });
}

function describeDestination(recipient, t) {
  const name = getFirstName(recipient.name);
  // The `providerName` of an Australian bank account is its BSB.
  const provider = isLocalPayout(recipient) ? null : recipient.providerName;
  return t(provider ? 'send.result.toProvider' : 'send.detail.to', { name, provider });
}
