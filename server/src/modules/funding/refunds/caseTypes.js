import { createOverpaymentOutcomes } from '../corrections/service.js';
import {
  getOperatorRefund,
  loadRefundCorrection,
  resolveRefund,
  returnFailedRefund,
} from './review.js';

const REFUND_CASE = { queue: 'stuck_transfers', loadSubject: getOperatorRefund };

/** By the status that staff gave the refund. */
const CONTRADICTION_OUTCOMES = {
  succeeded: ['handled', 'returned_to_wallet'],
  failed: ['handled', 'debited', 'absorbed'],
};

export const refundCaseTypes = {
  unconfirmed_card_refund: {
    ...REFUND_CASE,
    outcomes: { sent_to_card: resolveRefund, returned_to_wallet: resolveRefund },
  },
  contradicted_card_refund: {
    ...REFUND_CASE,
    outcomes: {
      handled: null,
      returned_to_wallet: returnFailedRefund,
      ...createOverpaymentOutcomes(loadRefundCorrection),
    },
    isOutcomeOffered: (outcome, { status }) => CONTRADICTION_OUTCOMES[status].includes(outcome),
  },
};
