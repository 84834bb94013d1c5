import { readPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { enqueueJob } from '../../../jobs/queue.js';
import { formatAmount } from '../../../utils/amounts.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { closeCases } from '../../core/cases/service.js';
import { findUser, withUserLocks } from '../../identity/users/service.js';
import { createTransferError } from './errors.js';
import { closeTransferCases } from './escalation.js';
import { advancePayout } from './payouts.js';
import { selectTransfer } from './repository.js';
import { resolvePayout, returnPayout } from './resolution.js';
import { formatOperatorTransfer } from './responses.js';
import { selectOperatorTransfers } from './reviewRepository.js';
import {
  ADVANCE_PAYOUT_JOB,
  isPayeeClosed,
  PAYEE_CLOSED_REASON,
  refundTransfer,
  releaseFlaggedTransfer,
} from './settlement.js';

export function listOperatorTransfers(context, { status, cursor, limit, ...parties }) {
  return readPage(
    { cursor, limit },
    (range) => selectOperatorTransfers(context, { queue: status, ...parties, ...range }),
    (transfer) => formatOperatorTransfer(transfer, context.clock.now()),
  );
}

export async function getOperatorTransfer(context, transferId) {
  const transfer = await loadTransfer(context, transferId);
  const sender = await findUser(context, transfer.userId);
  const payee = transfer.toUserId && (await findUser(context, transfer.toUserId));
  return {
    ...formatOperatorTransfer(transfer, context.clock.now()),
    isSenderFrozen: sender.isFrozen,
    isPayeeFrozen: payee?.isFrozen ?? false,
  };
}

/** Releases a flagged transfer, or refunds it if its payee has closed their account. */
export function releaseAfterReview(context, { operatorId, transferId }) {
  return decideTransfer(context, { operatorId, transferId }, async (transaction, transfer) => {
    assertFlagged(transfer);
    const sender = await findUser(transaction, transfer.userId);
    if (sender.isFrozen) throw createTransferError('sender_frozen');
    if (await isPayeeClosed(transaction, transfer)) {
      return refundFlaggedTransfer(transaction, transfer, {
        operatorId,
        reason: PAYEE_CLOSED_REASON,
      });
    }

    await closeTransferCases(transaction, transfer, { operatorId, outcome: 'released' });
    await auditTransfer(transaction, transfer, { operatorId, action: 'transfer_released' });
    return releaseFlaggedTransfer(transaction, transfer);
  });
}

export function refundAfterReview(context, { operatorId, transferId, reason }) {
  return decideTransfer(context, { operatorId, transferId }, (transaction, transfer) => {
    assertFlagged(transfer);
    return refundFlaggedTransfer(transaction, transfer, { operatorId, reason });
  });
}

/** Settles a processing transfer as `paid_out` or `refunded`, on an operator's own finding. */
export function resolveTransfer(context, { operatorId, transferId, outcome, reason }) {
  const details = { outcome, reason };
  return decideTransfer(context, { operatorId, transferId }, async (transaction, transfer) => {
    await closeTransferCases(transaction, transfer, { operatorId, ...details });
    await auditTransfer(transaction, transfer, {
      operatorId,
      action: 'transfer_resolved',
      details,
    });
    await resolvePayout(transaction, transfer, details);
  });
}

export async function resolvePayoutCase(transaction, { subjectId }, decision) {
  await resolvePayout(transaction, await loadTransfer(transaction, subjectId), decision);
}

export function recordReturnedPayout(context, { operatorId, transferId, reason }) {
  return decideTransfer(context, { operatorId, transferId }, async (transaction, transfer) => {
    await returnPayout(transaction, transfer, { reason });
    await closeCases(transaction, {
      types: ['contradicted_payout'],
      subjectId: transfer.id,
      outcome: 'payout_returned',
      operatorId,
      reason,
    });
    const auditEntry = { operatorId, action: 'transfer_returned', details: { reason } };
    await auditTransfer(transaction, transfer, auditEntry);
  });
}

export async function returnPayoutCase(transaction, { subjectId }, decision) {
  await returnPayout(transaction, await loadTransfer(transaction, subjectId), decision);
}

export async function recheckTransfer(context, { operatorId, transferId }) {
  const transfer = await loadOthersTransfer(context, { operatorId, transferId });
  await auditTransfer(context, transfer, { operatorId, action: 'transfer_rechecked' });

  const { isPending, error } = await advancePayout(context, transferId).catch((cause) => ({
    isPending: true,
    error: cause,
  }));
  // A refusal ends the payout's job, and this recheck may have sent the payout again.
  if (isPending) await enqueueJob(context, ADVANCE_PAYOUT_JOB, { subjectId: transferId });
  if (error) {
    context.logger.warn({ err: error, transferId }, 'Payout outcome is unknown');
    throw createTransferError('payout_provider_unavailable');
  }
  return getOperatorTransfer(context, transferId);
}

/** Calls `applyDecision(transaction, transfer)` with the parties of the transfer locked. */
export async function decideTransfer(context, { operatorId, transferId }, applyDecision) {
  const { userId, toUserId } = await loadOthersTransfer(context, { operatorId, transferId });

  return withUserLocks(context, [userId, toUserId], async (transaction) => {
    // Another decision may have committed while this one waited for the locks.
    await applyDecision(transaction, await loadTransfer(transaction, transferId));
    return getOperatorTransfer(transaction, transferId);
  });
}

async function refundFlaggedTransfer(transaction, transfer, { operatorId, reason }) {
  await closeTransferCases(transaction, transfer, { operatorId, outcome: 'refunded', reason });
  const auditEntry = { operatorId, action: 'transfer_refunded', details: { reason } };
  await auditTransfer(transaction, transfer, auditEntry);
  return refundTransfer(transaction, transfer, reason);
}

function assertFlagged({ status }) {
  if (status !== 'flagged') throw createTransferError('transfer_not_flagged', { status });
}

async function loadTransfer(context, transferId) {
  const transfer = await selectTransfer(context, transferId);
  if (!transfer) throw createCommonError('not_found');
  return transfer;
}

/** Throws `own_transfer` if the operator is the sender or the payee. */
async function loadOthersTransfer(context, { operatorId, transferId }) {
  const transfer = await loadTransfer(context, transferId);
  const { userId, toUserId } = transfer;
  if ([userId, toUserId].includes(operatorId)) throw createTransferError('own_transfer');
  return transfer;
}

export function auditTransfer(context, { id, userId, reference, sendAud }, auditEntry) {
  const details = { ...auditEntry.details, reference, amountAud: formatAmount(sendAud, 'AUD') };
  return recordAuditEntry(context, { ...auditEntry, customerId: userId, resourceId: id, details });
}
