import { readPage } from '../../../db/paging.js';
import { withTransaction } from '../../../db/transaction.js';
import { createCommonError } from '../../../errors.js';
import { insertAuditEntry } from '../../core/audit/repository.js';
import { advancePayout } from './payouts.js';
import { lockUsers, selectUser } from '../../identity/users/repository.js';
import { createTransferError } from './errors.js';
import { selectTransfer } from './repository.js';
import { formatOperatorTransfer } from './responses.js';
import { selectOperatorTransfers } from './reviewRepository.js';
import { refundTransfer, releaseFlaggedTransfer } from './settlement.js';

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
    const sender = await selectUser(transaction, transfer.userId);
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

  const status = await advancePayout(context, transferId);
  if (status === 'unknown') throw createTransferError('payout_provider_unavailable');
  return getOperatorTransfer(context, transferId);
}

/** Calls `applyDecision(transaction, transfer)` on a flagged transfer, with its parties locked. */
function decideTransfer(context, { transferId, ...auditEntry }, applyDecision) {
  return withTransaction(context, async (transaction) => {
    const { userId, toUserId } = await loadTransfer(transaction, transferId);
    const partyIds = toUserId ? [userId, toUserId] : [userId];
    if (partyIds.includes(auditEntry.operatorId)) throw createTransferError('own_transfer');

    await lockUsers(transaction, partyIds);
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
  return insertAuditEntry(context, { ...auditEntry, customerId: userId, resourceId: id });
}
