import { createCommonError } from '../../../errors.js';
import { createCaseError } from '../../core/cases/errors.js';
import {
  addCaseMessage,
  assertNotOwnCase,
  findCase,
  listCaseMessages,
} from '../../core/cases/service.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { withUserLock } from '../../identity/users/service.js';
import { createHelpError } from './errors.js';
import { CUSTOMER_CASE_TYPES, MAXIMUM_CUSTOMER_MESSAGE_COUNT } from './rules.js';

/** Throws `not_found` for a case type that customers cannot see. */
export async function loadHelpCase(context, caseId) {
  const helpCase = await findCase(context, caseId);
  if (!CUSTOMER_CASE_TYPES.includes(helpCase?.type)) throw createCommonError('not_found');
  return helpCase;
}

/**
 * Adds a message in a transaction that has locked the customer. Returns false for a repeat of the
 * latest message, so that a request whose response was lost can be sent again.
 */
export async function appendMessage(transaction, helpCase, { authorId, text }) {
  if (helpCase.closedAt) throw createCaseError('case_closed');

  const messages = await listCaseMessages(transaction, helpCase.id);
  const latestMessage = messages.at(-1);
  if (latestMessage?.authorId === authorId && latestMessage.text === text) return false;

  if (authorId === helpCase.customerId) {
    const messageCount = messages.filter((message) => message.authorId === authorId).length;
    if (messageCount >= MAXIMUM_CUSTOMER_MESSAGE_COUNT) {
      throw createHelpError('too_many_case_messages');
    }
  }
  await addCaseMessage(transaction, { caseId: helpCase.id, authorId, text });
  return true;
}

export async function sendStaffReply(context, { operatorId, caseId, text }) {
  const { customerId } = await loadHelpCase(context, caseId);
  assertNotOwnCase(operatorId, customerId);

  await withUserLock(context, customerId, async (transaction) => {
    const helpCase = await findCase(transaction, caseId);
    const isNew = await appendMessage(transaction, helpCase, { authorId: operatorId, text });
    if (isNew) await notifyCustomer(transaction, helpCase, { type: 'case_replied', reply: text });
  });
}

/** The reason of a decision is internal, so the customer must have had a reply. */
export async function sendClosureNotification(transaction, helpCase) {
  const messages = await listCaseMessages(transaction, helpCase.id);
  if (messages.every(({ authorId }) => authorId === helpCase.customerId)) {
    throw createHelpError('case_unanswered');
  }
  await notifyCustomer(transaction, helpCase, { type: 'case_closed' });
}

function notifyCustomer(transaction, { id, number, customerId }, { type, reply }) {
  return recordNotifications(transaction, [
    { userId: customerId, type, resourceId: id, details: { caseNumber: number, reply } },
  ]);
}
