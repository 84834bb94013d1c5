import { createCommonError } from '../../../errors.js';
import { addSydneyBusinessDays } from '../../../utils/dates.js';
import { normalizeText } from '../../../utils/text.js';
import {
  assertNotOwnCase,
  openOrLockCase,
  recordCaseOpening,
  updateCaseDetails,
} from '../../core/cases/service.js';
import { withUserLock } from '../../identity/users/service.js';

const DUE_BUSINESS_DAY_COUNT = 3;

/** Returns the ID of the case. */
export function openSuspiciousMatter(context, { operatorId, customerId, reason }) {
  return withUserLock(context, customerId, (transaction, user) => {
    if (!user) throw createCommonError('not_found');
    assertNotOwnCase(operatorId, user.id);

    const subject = { subjectId: user.id, customerId: user.id };
    return recordSuspicion(transaction, subject, { operatorId, reason: reason.trim() });
  });
}

export function escalateCase(transaction, { id, number, subjectId, customerId }, decision) {
  const details = { sourceCaseId: id, sourceCaseNumber: number };
  return recordSuspicion(transaction, { subjectId, customerId, details }, decision);
}

export async function recordReportNumber(transaction, { id }, decision) {
  const reportNumber = normalizeText(decision.reportNumber ?? '');
  if (!reportNumber) throw createCommonError('invalid_request', { field: 'reportNumber' });
  await updateCaseDetails(transaction, id, { reportNumber });
}

/** The reason becomes a note. A subject's open matter gets it too, and keeps its deadline. */
async function recordSuspicion(transaction, subject, { operatorId, reason }) {
  const type = 'suspicious_matter';
  const dueAt = addSydneyBusinessDays(transaction.clock.now(), DUE_BUSINESS_DAY_COUNT);
  const staffCase = await openOrLockCase(transaction, { ...subject, type, dueAt });

  await recordCaseOpening(transaction, staffCase, { operatorId, reason });
  return staffCase.id;
}
