import { lockOpenCase, openCase, recordCaseOpening } from '../../core/cases/service.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { cancelUnsentTransfer, isUnsent } from '../../sending/transfers/cancellation.js';
import { auditTransfer, decideTransfer } from '../../sending/transfers/reviewService.js';
import { describeSubject } from '../../support/help/subjects.js';

const SENT_STATUSES = ['processing', 'paid_out'];

/**
 * Refunds a transfer that has not left, and opens a recall case for one that has. Returns
 * `{ caseId }`, which is null if the sender has the money. A repeat changes nothing.
 */
export async function recallTransfer(context, { operatorId, transferId, reason }) {
  let caseId = null;
  await decideTransfer(context, { operatorId, transferId }, async (transaction, transfer) => {
    if (isUnsent(transfer)) {
      const auditEntry = { operatorId, action: 'transfer_refunded', details: { reason } };
      await auditTransfer(transaction, transfer, auditEntry);
      await cancelUnsentTransfer(transaction, transfer);
    } else if (SENT_STATUSES.includes(transfer.status)) {
      caseId = await openRecallCase(transaction, transfer, { operatorId, reason });
    }
  });
  return { caseId };
}

async function openRecallCase(transaction, { id: transferId, userId }, { operatorId, reason }) {
  const subject = { type: 'recall', subjectId: transferId };
  const existingCase = await lockOpenCase(transaction, subject);
  if (existingCase) return existingCase.id;

  const resource = { userId, resourceType: 'transfer', resourceId: transferId };
  const details = await describeSubject(transaction, resource);
  const staffCase = await openCase(transaction, { ...subject, customerId: userId, details });

  await recordCaseOpening(transaction, staffCase, { operatorId, reason });
  await recordNotifications(transaction, [
    {
      userId,
      type: 'recall_opened',
      resourceId: staffCase.id,
      details: { caseNumber: staffCase.number, reference: details.reference },
    },
  ]);
  return staffCase.id;
}
