import { readPage, toSinglePage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { getSecondsSince } from '../../../utils/dates.js';
import { recordPolledIdentityViews } from '../../core/audit/service.js';
import { createCaseError } from '../../core/cases/errors.js';
import {
  addCaseNote,
  assertNotOwnCase,
  findCase,
  listCaseMessages,
  listCaseNotes,
  listNewestCases,
  listOpenCases,
  recordCaseDecision,
  summarizeOpenCases,
} from '../../core/cases/service.js';
import { loadUsersById, withUserLocks } from '../../identity/users/service.js';
import { sendStaffReply } from '../../support/help/messages.js';
import { CASE_TYPES, listQueueTypes, QUEUE_NAMES } from './caseTypes.js';
import { formatCase, formatCaseSummary } from './responses.js';

const MAXIMUM_CUSTOMER_CASE_COUNT = 20;

// An operator never sees a case about themselves, since that would tip off a suspect.

export async function listQueues(context, { operatorId } = {}) {
  await openDueCases(context);
  const queues = [];
  for (const name of QUEUE_NAMES) {
    const filter = { types: listQueueTypes(name), hiddenCustomerId: operatorId };
    const { count, oldestAt } = await summarizeOpenCases(context, filter);
    const oldestAgeSeconds = oldestAt && getSecondsSince(oldestAt, context.clock.now());
    queues.push({ name, count, oldestAgeSeconds });
  }
  return toSinglePage(queues);
}

/** Lists the open cases of `queue` oldest first, or without it, all cases newest first. */
export async function listCases(context, { operatorId, queue, customerId, ...pageQuery }) {
  await openDueCases(context);
  const filter = { customerId, hiddenCustomerId: operatorId };
  const selectCases = (range) =>
    queue
      ? listOpenCases(context, { types: listQueueTypes(queue), ...filter, ...range })
      : listNewestCases(context, { ...filter, ...range });

  const page = await readPage(pageQuery, selectCases, (staffCase) => staffCase);
  return { ...page, items: await summarizeCases(context, page.items) };
}

/** Lists the oldest open cases about a customer. */
export async function listOpenCustomerCases(context, customerId) {
  const range = { afterSequence: 0, rowLimit: MAXIMUM_CUSTOMER_CASE_COUNT };
  const filter = { types: Object.keys(CASE_TYPES), customerId };
  return summarizeCases(context, await listOpenCases(context, { ...filter, ...range }));
}

export async function viewCase(context, { operatorId, caseId }) {
  const staffCase = await loadCase(context, caseId);
  if (staffCase.customerId === operatorId) throw createCommonError('not_found');

  const { loadSubject, showsIdentity } = CASE_TYPES[staffCase.type];
  if (showsIdentity) {
    const views = [{ customerId: staffCase.customerId, resourceId: null }];
    await recordPolledIdentityViews(context, { operatorId, views });
  }

  const subject = loadSubject ? await loadSubject(context, staffCase.subjectId, staffCase) : null;
  const notes = await listCaseNotes(context, caseId);
  const messages = await listCaseMessages(context, caseId);
  const authorIds = [...notes, ...messages].map(({ authorId }) => authorId);
  const usersById = await loadUsersById(context, [...listUserIds(staffCase), ...authorIds]);
  return formatCase(staffCase, { subject, notes, messages, usersById, now: context.clock.now() });
}

export async function annotateCase(context, { operatorId, caseId, text }) {
  const { customerId } = await loadCase(context, caseId);
  assertNotOwnCase(operatorId, customerId);
  await addCaseNote(context, { caseId, authorId: operatorId, text: text.trim() });
  return viewCase(context, { operatorId, caseId });
}

export async function replyToCase(context, { operatorId, caseId, text }) {
  await sendStaffReply(context, { operatorId, caseId, text: text.trim() });
  return viewCase(context, { operatorId, caseId });
}

/** Closes a case and runs the handler of its outcome, both or neither. */
export async function resolveCase(context, { caseId, ...request }) {
  const staffCase = await loadCase(context, caseId);
  const { outcomes = {} } = CASE_TYPES[staffCase.type];
  if (!Object.hasOwn(outcomes, request.outcome)) {
    throw createCommonError('invalid_request', { field: 'outcome' });
  }

  const decision = { ...request, reason: request.reason.trim() };
  await withUserLocks(context, [staffCase.customerId, decision.customerId], async (transaction) => {
    await recordCaseDecision(transaction, staffCase, decision);
    await assertOutcomeOffered(transaction, staffCase, decision.outcome);
    await outcomes[decision.outcome]?.(transaction, staffCase, decision);
  });
  return viewCase(context, { operatorId: decision.operatorId, caseId });
}

async function assertOutcomeOffered(transaction, staffCase, outcome) {
  const { isOutcomeOffered, loadSubject } = CASE_TYPES[staffCase.type];
  if (!isOutcomeOffered) return;

  const subject = await loadSubject(transaction, staffCase.subjectId, staffCase);
  if (!isOutcomeOffered(outcome, subject)) throw createCaseError('case_changed');
}

// This runs in the API, so that staff see what is overdue even while no worker runs.
async function openDueCases(context) {
  for (const caseType of Object.values(CASE_TYPES)) await caseType.openDueCases?.(context);
}

async function summarizeCases(context, cases) {
  const usersById = await loadUsersById(context, cases.flatMap(listUserIds));
  const now = context.clock.now();
  return cases.map((staffCase) => formatCaseSummary(staffCase, { usersById, now }));
}

async function loadCase(context, caseId) {
  const staffCase = await findCase(context, caseId);
  if (!staffCase) throw createCommonError('not_found');
  return staffCase;
}

function listUserIds({ customerId, closedBy }) {
  return [customerId, closedBy];
}
