import { normalizeFields } from '../../../errors.js';
import { openCase } from '../../core/cases/service.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { protectDocument } from '../kyc/documents.js';
import { normalizeDocNumber, normalizeLegalName } from '../kyc/identity.js';
import { screenCustomer } from '../sanctions/service.js';
import { assertCanChangeDetails } from '../users/guards.js';
import { setLegalName, withUserLock } from '../users/service.js';
import { createDetailsError } from './errors.js';
import {
  insertNameChange,
  selectLatestNameChange,
  selectNameChange,
  updateNameChangeStatus,
} from './repository.js';
import { formatOperatorNameChange } from './responses.js';
import { getDetails } from './service.js';

/** Queues the new name for review and screens it. The current name applies until it is approved. */
export function requestNameChange(context, { userId, fields }) {
  const { legalName, docType, docNumber } = normalizeFields({
    legalName: () => normalizeLegalName(fields.legalName),
    docType: () => fields.docType,
    docNumber: () => normalizeDocNumber(fields.docNumber),
  });
  const document = protectDocument(context.config.documentEncryptionKey, { docType, docNumber });

  return withUserLock(context, userId, async (transaction, user) => {
    assertCanChangeDetails(user);
    if (legalName === user.legalName) throw createDetailsError('name_unchanged');
    const latestChange = await selectLatestNameChange(transaction, userId);
    if (latestChange?.status === 'pending') throw createDetailsError('name_change_pending');

    const names = { previousName: user.legalName, legalName };
    const { id } = await insertNameChange(transaction, { userId, docType, ...names, ...document });
    await openCase(transaction, {
      type: 'name_change',
      subjectId: id,
      customerId: userId,
      details: names,
    });
    await screenCustomer(transaction, { id: userId, legalName });
    return getDetails(transaction, user);
  });
}

export async function getOperatorNameChange(context, nameChangeId) {
  return formatOperatorNameChange(context, await selectNameChange(context, nameChangeId));
}

export async function approveNameChange(transaction, { subjectId: nameChangeId }) {
  const { userId, legalName } = await decideNameChange(transaction, {
    nameChangeId,
    status: 'approved',
  });
  await setLegalName(transaction, { userId, legalName });
  // The list may have changed since the request.
  await screenCustomer(transaction, { id: userId, legalName });
}

export function rejectNameChange(transaction, { subjectId: nameChangeId }, { reason }) {
  return decideNameChange(transaction, { nameChangeId, status: 'rejected', rejectReason: reason });
}

async function decideNameChange(transaction, decision) {
  const nameChange = await updateNameChangeStatus(transaction, decision);
  const { id, userId, status, rejectReason } = nameChange;
  await recordNotifications(transaction, [
    { userId, type: `name_change_${status}`, resourceId: id, details: { reason: rejectReason } },
  ]);
  return nameChange;
}
