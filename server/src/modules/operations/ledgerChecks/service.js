import { withSnapshot } from '../../../db/transaction.js';
import { listQueuedSubjectIds } from '../../../jobs/queue.js';
import { ZERO } from '../../../utils/amounts.js';
import { findTotalDifferences, listAllHolds } from '../../core/ledger/verification.js';
import { APPLY_CARD_PAYMENT_JOB } from '../../funding/fundings/jobNames.js';
import { listExpectedRefundHolds } from '../../funding/refunds/service.js';
import { listExpectedTransferHolds } from '../../sending/transfers/service.js';
import { listExpectedOrderHolds } from '../../trading/orders/service.js';

/** Returns `{ check, expected, actual }` and the identifying columns of every broken invariant. */
export async function findLedgerDifferences(context) {
  return [
    ...(await findTotalDifferences(context)),
    ...(await withSnapshot(context, findHoldDifferences)),
  ];
}

/** Compares the open holds with what the open transfers, card refunds and orders must hold. */
async function findHoldDifferences(snapshot) {
  const expectedHolds = [
    ...(await listExpectedTransferHolds(snapshot)),
    ...(await listExpectedRefundHolds(snapshot)),
    ...(await listExpectedOrderHolds(snapshot)),
  ];
  const actualHolds = await listAllHolds(snapshot);
  // A card payment stays in its transfer's hold until this job applies it, whatever the status.
  const skippedIds = new Set(await listQueuedSubjectIds(snapshot, APPLY_CARD_PAYMENT_JOB));

  return pairHolds(expectedHolds, actualHolds).filter(
    ({ referenceId, expected, actual }) => !skippedIds.has(referenceId) && !expected.eq(actual),
  );
}

function pairHolds(expectedHolds, actualHolds) {
  const pairsByKey = new Map();

  function addAmount(side, { referenceId, userId, currency, amount }) {
    const key = `${referenceId} ${userId} ${currency}`;
    const emptyPair = {
      check: 'hold',
      referenceId,
      userId,
      currency,
      expected: ZERO,
      actual: ZERO,
    };
    pairsByKey.set(key, { ...emptyPair, ...pairsByKey.get(key), [side]: amount });
  }

  for (const hold of expectedHolds) addAmount('expected', hold);
  for (const hold of actualHolds) addAmount('actual', hold);
  return [...pairsByKey.values()];
}
