import { getSecondsSince, isExpired } from '../../../utils/dates.js';
import { CASE_TYPES } from './caseTypes.js';

/** `usersById` has the customer of the case, and the operator who closed it. */
export function formatCaseSummary(staffCase, { usersById, now }) {
  const { id, number, type, subjectId, details, createdAt, dueAt, closedAt } = staffCase;
  const customer = usersById.get(staffCase.customerId);
  return {
    id,
    number,
    type,
    queue: CASE_TYPES[type].queue,
    status: closedAt ? 'closed' : 'open',
    subjectId,
    customer: customer ? formatCustomerSummary(customer) : null,
    details,
    createdAt,
    ageSeconds: getSecondsSince(createdAt, now),
    dueAt,
    isOverdue: !closedAt && dueAt !== null && isExpired(dueAt, now),
    closedAt,
    outcome: staffCase.outcome,
    reason: staffCase.reason,
    closedByEmail: usersById.get(staffCase.closedBy)?.email ?? null,
  };
}

/** `usersById` also has the authors of `notes`. */
export function formatCase(staffCase, { subject, notes, usersById, now }) {
  const { outcomes = {} } = CASE_TYPES[staffCase.type];
  return {
    ...formatCaseSummary(staffCase, { usersById, now }),
    subject,
    outcomes: staffCase.closedAt ? [] : Object.keys(outcomes),
    notes: notes.map(({ authorId, ...note }) => ({
      ...note,
      authorEmail: usersById.get(authorId).email,
    })),
  };
}

function formatCustomerSummary({ id, email, handle, legalName, language }) {
  return { id, email, handle, legalName, language };
}
