import { getOperatorRefund, resolveRefund } from './review.js';

const REFUND_CASE = { queue: 'stuck_transfers', loadSubject: getOperatorRefund };

export const refundCaseTypes = {
  unconfirmed_card_refund: {
    ...REFUND_CASE,
    outcomes: { sent_to_card: resolveRefund, returned_to_wallet: resolveRefund },
  },
  contradicted_card_refund: { ...REFUND_CASE, outcomes: { handled: null } },
};
