const PHASES = {
  created: 'awaitingPayment',
  processing: 'inProgress',
  flagged: 'underReview',
  paid_out: 'paidOut',
  failed: 'paymentFailed',
  refunded: 'unpaid',
};

const BADGE_TONES = {
  awaitingPayment: 'warning',
  inProgress: 'warning',
  underReview: 'warning',
  paidOut: 'positive',
  unpaid: 'negative',
  paymentFailed: 'negative',
  cancelled: 'neutral',
};

/** Groups the statuses that the user does not need to distinguish. */
export const getPhase = ({ status, isCancelled }) => (isCancelled ? 'cancelled' : PHASES[status]);

export const isUnsent = ({ status }) => status === 'failed' || status === 'refunded';

/** Whether the transfer has the sender's money: it is under review, on its way or paid out. */
export const isPaidFor = (transfer) => transfer.status !== 'created' && !isUnsent(transfer);

export const isSettled = (transfer) => transfer.status === 'paid_out' || isUnsent(transfer);

/** Whether the whole amount left the wallet and came back. An unpaid card's part never left. */
export const isRefunded = ({ status, timeline }) =>
  status === 'refunded' && timeline.at(-2)?.status !== 'created';

export function describeStatus(transfer, t) {
  const status = transfer.isCancelled ? 'cancelled' : transfer.status;
  const key = transfer.sender ? 'common.activity.received' : `common.statuses.${status}`;
  return { label: t(key), tone: BADGE_TONES[getPhase(transfer)] };
}

/** Returns the i18next context that words a transfer's text for a withdrawal. */
export const getTextContext = (transfer) => (transfer?.isWithdrawal ? 'withdrawal' : undefined);
