import { recordAuditEntry } from '../audit/service.js';
import { createCaseError } from './errors.js';
import { insertCase, lockOpenCase, updateOpenCase } from './repository.js';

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

/** Closes `staffCase` with an operator's outcome, and audits that. Only one decision succeeds. */
export async function recordCaseDecision(transaction, staffCase, { operatorId, outcome, reason }) {
  const { id, number, type, customerId, details } = staffCase;
  if (customerId === operatorId) throw createCaseError('own_case');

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
