const PHASES = {
  created: 'inProgress',
  processing: 'inProgress',
  flagged: 'underReview',
  paid_out: 'paidOut',
  failed: 'unpaid',
  refunded: 'unpaid',
};

const BADGE_TONES = {
  inProgress: 'warning',
  underReview: 'warning',
  paidOut: 'positive',
  unpaid: 'negative',
};

/** Groups the statuses that the user does not need to distinguish. */
export const getPhase = ({ status }) => PHASES[status];

export const isSettled = ({ status }) => status === 'paid_out' || status === 'refunded';

export function describeStatus(transfer, t) {
  const key = transfer.sender ? 'common.activity.received' : `common.statuses.${transfer.status}`;
  return { label: t(key), tone: BADGE_TONES[getPhase(transfer)] };
}
