import { createOverpaymentOutcomes } from '../../funding/corrections/service.js';
import { escalateOverduePayouts } from './escalation.js';
import { selectTransfer } from './repository.js';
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
    outcomes: {
      handled: null,
      payout_returned: returnPayoutCase,
      ...createOverpaymentOutcomes(loadPaidTransferCorrection),
    },
    isOutcomeOffered: isContradictionOutcomeOffered,
  },
};

function isContradictionOutcomeOffered(outcome, { status, timeline }) {
  if (outcome === 'handled') return true;
  if (outcome === 'payout_returned') return status === 'paid_out';
  // The money of a transfer that was paid out and then returned has come back from the provider.
  return !timeline.some((event) => event.status === 'paid_out');
}

/** The refund was the platform's decision, so the sender pays no fee. */
async function loadPaidTransferCorrection(transaction, transferId) {
  const { id, userId, reference, sendAud, feeAud } = await selectTransfer(transaction, transferId);
  const amountAud = sendAud.minus(feeAud);
  return { userId, cause: 'paid_transfer', resourceId: id, reference, amountAud };
}
