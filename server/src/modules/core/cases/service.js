import { formatAmount } from '../../../utils/amounts.js';
import { recordAuditEntry } from '../audit/service.js';
import { createCaseError } from './errors.js';
import { insertCase, insertNote, lockOpenCase, updateOpenCase } from './repository.js';

export {
  insertMessage as addCaseMessage,
  selectMessages as listCaseMessages,
} from './messageRepository.js';
export {
  insertCase as openCase,
  insertNote as addCaseNote,
  lockOpenCase,
  selectCase as findCase,
  selectNewestCases as listNewestCases,
  selectNotes as listCaseNotes,
  selectOpenCases as listOpenCases,
  selectOpenCaseSummary as summarizeOpenCases,
  updateCaseDetails,
  updateOpenCases as closeCases,
} from './repository.js';

/** As `openCase`, but returns the open case that the subject already has, if it has one. */
export async function openOrLockCase(transaction, fields) {
  return (await insertCase(transaction, fields)) ?? lockOpenCase(transaction, fields);
}

/** Opens a case of `type` about a funding, a refund or a chargeback, with its amount as a detail. */
export function openPaymentCase(context, type, { id, userId, amountAud }) {
  const details = { amountAud: formatAmount(amountAud, 'AUD') };
  return insertCase(context, { type, subjectId: id, customerId: userId, details });
}

/** Throws `own_case` if the operator is the customer whom their action concerns. */
export function assertNotOwnCase(operatorId, customerId) {
  if (operatorId === customerId) throw createCaseError('own_case');
}

/** Audits that an operator opened `staffCase`, and stores their `reason` as a note. */
export async function recordCaseOpening(transaction, staffCase, { operatorId, reason }) {
  const { id, number, type, customerId } = staffCase;
  const note = { caseId: id, authorId: operatorId, text: reason };
  const isRetry = (await insertNote(transaction, note)) === 0;
  if (isRetry) return;

  await recordAuditEntry(transaction, {
    operatorId,
    action: 'case_opened',
    customerId,
    resourceId: id,
    details: { number, type },
  });
}

/** Closes `staffCase` with an operator's outcome, and audits that. Only one decision succeeds. */
export async function recordCaseDecision(transaction, staffCase, { operatorId, outcome, reason }) {
  const { id, number, type, customerId, details } = staffCase;
  assertNotOwnCase(operatorId, customerId);

  const rowCount = await updateOpenCase(transaction, id, { operatorId, outcome, reason });
  if (rowCount === 0) throw createCaseError('case_closed');

  await recordAuditEntry(transaction, {
    operatorId,
    action: 'case_resolved',
    customerId,
    resourceId: id,
    details: { number, type, outcome, reason, amountAud: details.amountAud },
  });
}
