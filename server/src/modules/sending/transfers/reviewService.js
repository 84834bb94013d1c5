import { readPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { findUser, withUserLocks } from '../../identity/users/service.js';
import { createTransferError } from './errors.js';
import { closeTransferCases } from './escalation.js';
import { advancePayout } from './payouts.js';
import { selectTransfer } from './repository.js';
import { formatOperatorTransfer } from './responses.js';
import { selectOperatorTransfers } from './reviewRepository.js';
import { completeTransfer, refundTransfer, releaseFlaggedTransfer } from './settlement.js';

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
  const decision = { operatorId, transferId, outcome: 'released' };
  return decideTransfer(context, decision, async (transaction, transfer) => {
    assertFlagged(transfer);
    const sender = await findUser(transaction, transfer.userId);
    if (sender.isFrozen) throw createTransferError('sender_frozen');

    await releaseFlaggedTransfer(transaction, transfer);
    await auditTransfer(transaction, transfer, { operatorId, action: 'transfer_released' });
  });
}

export function refundAfterReview(context, { operatorId, transferId, reason }) {
  const decision = { operatorId, transferId, outcome: 'refunded', reason };
  return decideTransfer(context, decision, async (transaction, transfer) => {
    assertFlagged(transfer);
    await refundTransfer(transaction, transfer, reason);
    const auditEntry = { operatorId, action: 'transfer_refunded', details: { reason } };
    await auditTransfer(transaction, transfer, auditEntry);
  });
}

/** Settles a processing transfer as `paid_out` or `refunded`, on an operator's own finding. */
export function resolveTransfer(context, decision) {
  const { operatorId, outcome, reason } = decision;
  return decideTransfer(context, decision, async (transaction, transfer) => {
    await resolvePayout(transaction, transfer, decision);
    const auditEntry = { operatorId, action: 'transfer_resolved', details: { outcome, reason } };
    await auditTransfer(transaction, transfer, auditEntry);
  });
}

export async function resolvePayoutCase(transaction, { subjectId }, decision) {
  await resolvePayout(transaction, await loadTransfer(transaction, subjectId), decision);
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

/** Closes the cases of a transfer and calls `applyDecision(transaction, transfer)`, with its parties locked. */
async function decideTransfer(context, { transferId, ...decision }, applyDecision) {
  const { userId, toUserId } = await loadTransfer(context, transferId);
  if ([userId, toUserId].includes(decision.operatorId)) throw createTransferError('own_transfer');

  return withUserLocks(context, [userId, toUserId], async (transaction) => {
    // Another decision may have committed while this one waited for the locks.
    const transfer = await loadTransfer(transaction, transferId);
    const { operatorId, outcome, reason } = decision;
    await closeTransferCases(transaction, transfer, { operatorId, outcome, reason });
    await applyDecision(transaction, transfer);
    return getOperatorTransfer(transaction, transferId);
  });
}

async function resolvePayout(transaction, transfer, { outcome, reason }) {
  const { status } = transfer;
  if (status !== 'processing') throw createTransferError('transfer_not_processing', { status });

  if (outcome === 'paid_out') await completeTransfer(transaction, transfer);
  else await refundTransfer(transaction, transfer, reason);
}

function assertFlagged({ status }) {
  if (status !== 'flagged') throw createTransferError('transfer_not_flagged', { status });
}

async function loadTransfer(context, transferId) {
  const transfer = await selectTransfer(context, transferId);
  if (!transfer) throw createCommonError('not_found');
  return transfer;
}

function auditTransfer(context, { id, userId }, auditEntry) {
  return recordAuditEntry(context, { ...auditEntry, customerId: userId, resourceId: id });
}
