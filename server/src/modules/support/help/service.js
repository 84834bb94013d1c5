import { addHours } from 'date-fns';
import { readPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { hashText } from '../../../utils/hashing.js';
import {
  listCaseMessages,
  listNewestCases,
  listOpenCases,
  openCase,
} from '../../core/cases/service.js';
import { queueEmail } from '../../core/emails/service.js';
import { formatUser } from '../../identity/users/responses.js';
import { setFrozenState, withUserLock } from '../../identity/users/service.js';
import { createHelpError } from './errors.js';
import { appendMessage, loadHelpCase } from './messages.js';
import { formatCustomerCase, formatCustomerCaseSummary } from './responses.js';
import { COMPLAINT_DUE_DAYS, CUSTOMER_CASE_TYPES, MAXIMUM_OPEN_CASE_COUNT } from './rules.js';
import { describeSubject } from './subjects.js';

const CASE_BUILDERS = { problem_report: buildProblemReport, complaint: buildComplaint };

export function listCustomerCases(context, { userId, ...pageQuery }) {
  const filter = { types: CUSTOMER_CASE_TYPES, customerId: userId };
  return readPage(
    pageQuery,
    (range) => listNewestCases(context, { ...filter, ...range }),
    formatCustomerCaseSummary,
  );
}

export async function getCustomerCase(context, { userId, caseId }) {
  const helpCase = await loadOwnCase(context, { userId, caseId });
  return formatCustomerCase(helpCase, await listCaseMessages(context, caseId));
}

/** Opens a case, or adds `text` to the open one that has the same subject. */
export async function submitCase(context, { userId, type, ...request }) {
  const text = request.text.trim();
  const fields = await CASE_BUILDERS[type](context, { ...request, userId, text });

  return withUserLock(context, userId, async (transaction) => {
    const helpCase = await findOrOpenCase(transaction, { ...fields, type, customerId: userId });
    await appendMessage(transaction, helpCase, { authorId: userId, text });
    return getCustomerCase(transaction, { userId, caseId: helpCase.id });
  });
}

export function sendCustomerMessage(context, { userId, caseId, text }) {
  return withUserLock(context, userId, async (transaction) => {
    const helpCase = await loadOwnCase(transaction, { userId, caseId });
    await appendMessage(transaction, helpCase, { authorId: userId, text: text.trim() });
    return getCustomerCase(transaction, { userId, caseId });
  });
}

/** The freeze has no cause, so nothing but staff lifts it. Its case asks them to follow up. */
export function freezeOwnAccount(context, userId) {
  return withUserLock(context, userId, async (transaction, user) => {
    await setFrozenState(transaction, { userId, isFrozen: true });
    await openCase(transaction, { type: 'self_freeze', subjectId: userId, customerId: userId });
    if (!user.isFrozen) await queueEmail(transaction, { userId, type: 'account_self_frozen' });
    return formatUser({ ...user, isFrozen: true });
  });
}

// The sender and the payee of one transfer have separate cases.
async function buildProblemReport(context, request) {
  const details = await describeSubject(context, request);
  return { subjectId: `${request.userId}:${details.resourceId}`, details };
}

// The subject is the text, so a repeated request finds its case.
function buildComplaint(context, { userId, text }) {
  const dueAt = addHours(context.clock.now(), COMPLAINT_DUE_DAYS * 24);
  return { subjectId: `${userId}:${hashText(text)}`, dueAt };
}

async function findOrOpenCase(transaction, fields) {
  const { type, subjectId, customerId } = fields;
  const openCases = await listOpenCases(transaction, {
    types: CUSTOMER_CASE_TYPES,
    customerId,
    afterSequence: 0,
    rowLimit: MAXIMUM_OPEN_CASE_COUNT,
  });
  const existingCase = openCases.find((helpCase) => helpCase.subjectId === subjectId);
  if (existingCase) return existingCase;
  if (openCases.length === MAXIMUM_OPEN_CASE_COUNT) {
    throw createHelpError('too_many_open_cases', { maximumCount: MAXIMUM_OPEN_CASE_COUNT });
  }

  const helpCase = await openCase(transaction, fields);
  const { number: caseNumber, dueAt, details } = helpCase;
  await queueEmail(transaction, {
    userId: customerId,
    type: `${type}_received`,
    details: { caseNumber, dueAt, reference: details.reference },
  });
  return helpCase;
}

async function loadOwnCase(context, { userId, caseId }) {
  const helpCase = await loadHelpCase(context, caseId);
  if (helpCase.customerId !== userId) throw createCommonError('not_found');
  return helpCase;
}
