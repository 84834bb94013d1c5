import { readPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { findUser, withUserLocks } from '../../identity/users/service.js';
import { createTransferError } from './errors.js';
import { advancePayout } from './payouts.js';
import { selectTransfer } from './repository.js';
import { formatOperatorTransfer } from './responses.js';
import { selectOperatorTransfers } from './reviewRepository.js';
import { refundTransfer, releaseFlaggedTransfer } from './settlement.js';

export { selectQueueSummary as summarizeTransferQueue } from './reviewRepository.js';

export function listOperatorTransfers(context, { status, userId, cursor, limit }) {
  return readPage(
    { cursor, limit },
    (range) => selectOperatorTransfers(context, { queue: status, userId, ...range }),
    (transfer) => formatOperatorTransfer(transfer, context.clock.now()),
  );
}

export async function getOperatorTransfer(context, transferId) {
  return formatOperatorTransfer(await loadTransfer(context, transferId), context.clock.now());
}

export function releaseAfterReview(context, { operatorId, transferId }) {
  const decision = { operatorId, transferId, action: 'transfer_released' };
  return decideTransfer(context, decision, async (transaction, transfer) => {
    const sender = await findUser(transaction, transfer.userId);
    if (sender.isFrozen) throw createTransferError('sender_frozen');
    await releaseFlaggedTransfer(transaction, transfer);
  });
}

export function refundAfterReview(context, { operatorId, transferId, reason }) {
  const decision = { operatorId, transferId, action: 'transfer_refunded', details: { reason } };
  return decideTransfer(context, decision, (transaction, transfer) =>
    refundTransfer(transaction, transfer, reason),
  );
}

export async function recheckTransfer(context, { operatorId, transferId }) {
  const transfer = await loadTransfer(context, transferId);
  await auditTransfer(context, transfer, { operatorId, action: 'transfer_rechecked' });

  try {
    await advancePayout(context, transferId);
  } catch (error) {
    context.logger.warn({ err: error, transferId }, 'Payout outcome is unknown');
    throw createTransferError('payout_provider_unavailable');
  }
  return getOperatorTransfer(context, transferId);
}

/** Calls `applyDecision(transaction, transfer)` on a flagged transfer, with its parties locked. */
async function decideTransfer(context, { transferId, ...auditEntry }, applyDecision) {
  const { userId, toUserId } = await loadTransfer(context, transferId);
  if ([userId, toUserId].includes(auditEntry.operatorId)) throw createTransferError('own_transfer');

  return withUserLocks(context, [userId, toUserId], async (transaction) => {
    // Another decision may have committed while this one waited for the locks.
    const transfer = await loadTransfer(transaction, transferId);
    const { status } = transfer;
    if (status !== 'flagged') throw createTransferError('transfer_not_flagged', { status });

    await applyDecision(transaction, transfer);
    await auditTransfer(transaction, transfer, auditEntry);
    return getOperatorTransfer(transaction, transferId);
  });
}

async function loadTransfer(context, transferId) {
  const transfer = await selectTransfer(context, transferId);
  if (!transfer) throw createCommonError('not_found');
  return transfer;
}

function auditTransfer(context, { id, userId }, auditEntry) {
  return recordAuditEntry(context, { ...auditEntry, customerId: userId, resourceId: id });
}
