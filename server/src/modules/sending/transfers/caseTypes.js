import { escalateOverduePayouts } from './escalation.js';
import { getOperatorTransfer, resolvePayoutCase, returnPayoutCase } from './reviewService.js';

const PAYOUT_CASE = {
  queue: 'stuck_transfers',
  loadSubject: getOperatorTransfer,
  outcomes: { paid_out: resolvePayoutCase, refunded: resolvePayoutCase },
};

export const transferCaseTypes = {
  // reviewService.js releases or refunds a flagged transfer, and closes its case.
  flagged_transfer: { queue: 'flagged_transfers', loadSubject: getOperatorTransfer },
  stuck_payout: { ...PAYOUT_CASE, openDueCases: escalateOverduePayouts },
  refused_payout: PAYOUT_CASE,
  held_payout: { ...PAYOUT_CASE, outcomes: { refunded: resolvePayoutCase } },
  uncollected_cash: PAYOUT_CASE,
  contradicted_payout: {
    ...PAYOUT_CASE,
    outcomes: { handled: null, payout_returned: returnPayoutCase },
    isOutcomeOffered: (outcome, { status }) =>
      outcome !== 'payout_returned' || status === 'paid_out',
  },
};
