import { getFirstName } from '../../../utils/names';
import { isLocalPayout } from '../../../utils/isLocalPayout';
import { getTextContext } from '../transferStatus';

const UPCOMING_STATUSES = {
  created: ['payment', 'processing', 'paid_out'],
  flagged: ['processing', 'paid_out'],
  processing: ['paid_out'],
  failed: [],
  paid_out: [],
  refunded: [],
};

// A transfer stays in these statuses for a period; the others mark an instant.
const ONGOING_STATUSES = ['flagged', 'processing'];

function getTitle({ status, state }, transfer, t) {
  const { recipient, sender, collectionCode, isCancelled } = transfer;
  if (sender) return t('send.timeline.received');
  if (status === 'refunded' && isCancelled) return t('send.timeline.cancelled');
  if (status === 'failed' && transfer.status === 'failed') return t('send.timeline.paymentFailed');
  if (status !== 'processing') {
    return t(`send.timeline.${status}`, {
      name: getFirstName(recipient.name),
      context: getTextContext(transfer),
    });
  }

  const { providerName: provider, method } = recipient;
  // The `providerName` of an Australian bank account is its BSB.
  const destination = provider && !isLocalPayout(recipient) ? 'provider' : method;
  const progress = state === 'completed' || collectionCode ? 'processed' : 'processing';
  return t(`send.timeline.${progress}.${destination}`, { provider });
}

/** A transfer has `typicalReviewHours` once it has been read on its own. */
export function describeReview(typicalReviewHours, t) {
  const duration = typicalReviewHours && t('send.review.duration', { count: typicalReviewHours });
  return [duration, t('send.review.reassurance')].filter(Boolean).join(' ');
}

function getPendingCaption(status, { deliveryEstimate, collectionCode, typicalReviewHours }, t) {
  if (status === 'flagged') return describeReview(typicalReviewHours, t);

  const processing = collectionCode ? 'collectable' : deliveryEstimate;
  const key = { payment: 'payment', processing }[status] ?? 'notify';
  return t(`send.timeline.captions.${key}`);
}

function getEventState(status, nextStatus, transfer) {
  if (status === 'failed') return 'failed';
  const isInterruptedCheck = status === 'flagged' && nextStatus === 'refunded';
  if (transfer.isCancelled && (status === 'refunded' || isInterruptedCheck)) return 'stopped';
  return status === transfer.status && ONGOING_STATUSES.includes(status) ? 'current' : 'completed';
}

/** Converts the events of `transfer`, and the statuses expected after them, to Timeline steps. */
export function buildTimelineSteps(transfer, { t, formatTimestamp }) {
  const steps = [
    ...transfer.timeline.map((event, index) => ({
      ...event,
      state: getEventState(event.status, transfer.timeline[index + 1]?.status, transfer),
    })),
    ...(UPCOMING_STATUSES[transfer.status] ?? []).map((status) => ({
      status,
      state: status === 'payment' ? 'current' : 'upcoming',
    })),
  ];

  return steps.map((step) => ({
    state: step.state,
    title: getTitle(step, transfer, t),
    caption: ['current', 'upcoming'].includes(step.state)
      ? getPendingCaption(step.status, transfer, t)
      : formatTimestamp(step.createdAt),
  }));
}
