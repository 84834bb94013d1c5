import { escalateOverduePayouts } from './escalation.js';
import { getOperatorTransfer, resolvePayoutCase } from './reviewService.js';

const PAYOUT_CASE = {
  queue: 'stuck_transfers',
  loadSubject: getOperatorTransfer,
  outcomes: { paid_out: resolvePayoutCase, refunded: resolvePayoutCase },
};

export const transferCaseTypes = {
  // reviewService.js releases or refunds a flagged transfer, and closes its case.
  flagged_transfer: { queue: 'flagged_transfers', loadSubject: getOperatorTransfer },
  stuck_payout: { ...PAYOUT_CASE, openDueCases: escalateOverduePayouts },
  uncollected_cash: PAYOUT_CASE,
};
