import { getSecondsSince, isExpired } from '../../../utils/dates.js';
import { formatMessage } from '../../support/help/responses.js';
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
    isAnswered: staffCase.isLatestMessageFromStaff,
    closedAt,
    outcome: staffCase.outcome,
    reason: staffCase.reason,
    closedByEmail: usersById.get(staffCase.closedBy)?.email ?? null,
  };
}

/** `usersById` also has the authors of `notes` and `messages`. */
export function formatCase(staffCase, { subject, notes, messages, usersById, now }) {
  return {
    ...formatCaseSummary(staffCase, { usersById, now }),
    subject,
    outcomes: listOutcomes(staffCase, subject),
    notes: notes.map(({ authorId, ...note }) => ({
      ...note,
      authorEmail: usersById.get(authorId).email,
    })),
    messages: messages.map((message) => ({
      ...formatMessage(message, staffCase),
      authorEmail: usersById.get(message.authorId).email,
    })),
  };
}

function listOutcomes({ type, closedAt }, subject) {
  if (closedAt) return [];
  const { outcomes = {}, isOutcomeOffered = () => true } = CASE_TYPES[type];
  return Object.keys(outcomes).filter((outcome) => isOutcomeOffered(outcome, subject));
}

function formatCustomerSummary({ id, email, handle, legalName, language }) {
  return { id, email, handle, legalName, language };
}
