import { recordAuditEntry } from '../audit/service.js';
import { createCaseError } from './errors.js';
import { updateOpenCase } from './repository.js';

export {
  insertMessage as addCaseMessage,
  selectMessages as listCaseMessages,
} from './messageRepository.js';
export {
  insertCase as openCase,
  insertNote as addCaseNote,
  selectCase as findCase,
  selectNewestCases as listNewestCases,
  selectNotes as listCaseNotes,
  selectOpenCases as listOpenCases,
  selectOpenCaseSummary as summarizeOpenCases,
  updateOpenCases as closeCases,
} from './repository.js';

/** Closes `staffCase` with an operator's outcome, and audits that. Only one decision succeeds. */
export async function recordCaseDecision(transaction, staffCase, { operatorId, outcome, reason }) {
  const { id, number, type, customerId } = staffCase;
  if (customerId === operatorId) throw createCaseError('own_case');

  const rowCount = await updateOpenCase(transaction, id, { operatorId, outcome, reason });
  if (rowCount === 0) throw createCaseError('case_closed');

  await recordAuditEntry(transaction, {
    operatorId,
    action: 'case_resolved',
    customerId,
    resourceId: id,
    details: { number, type, outcome, reason },
  });
}
