import { toSinglePage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { normalizeText } from '../../../utils/text.js';
import { withUserLock } from '../../identity/users/service.js';
import { normalizeAccount } from './accounts.js';
import { createRecipientError } from './errors.js';
import { normalizeRecipientName } from './names.js';
import {
  insertRecipient,
  markRecipientDeleted,
  selectRecipient,
  selectRecipients,
  updateRecipientDetails,
} from './repository.js';
import { formatRecipient } from './responses.js';

export {
  recordLastSend,
  selectRecentRecipients as listRecentRecipients,
  selectRecipient as findRecipient,
  selectRecipientsById as listRecipientsById,
} from './repository.js';

export const MAXIMUM_RECIPIENT_COUNT = 200;

const nameCollator = new Intl.Collator('en');

export async function listRecipients(context, userId) {
  const recipients = await selectRecipients(context, userId);
  recipients.sort((left, right) => nameCollator.compare(left.name, right.name));
  return toSinglePage(recipients.map(formatRecipient));
}

export async function getRecipient(context, { userId, recipientId }) {
  const recipient = await selectRecipient(context, { userId, recipientId });
  if (!recipient) throw createCommonError('not_found');
  return formatRecipient(recipient);
}

/** Returns the existing recipient, with any new town or purpose, if one has the name and account. */
export function createRecipient(context, { userId, fields }) {
  const details = normalizeDetails(fields);
  return withUserLock(context, userId, async (transaction) => {
    const recipients = await selectRecipients(transaction, userId);
    const existingRecipient = recipients.find((recipient) => hasDetails(recipient, details));
    if (existingRecipient) {
      return formatRecipient(await updateReportDetails(transaction, existingRecipient, fields));
    }

    if (recipients.length >= MAXIMUM_RECIPIENT_COUNT) {
      throw createRecipientError('too_many_recipients', { maximumCount: MAXIMUM_RECIPIENT_COUNT });
    }
    const recipient = { userId, ...details, ...normalizeReportDetails(fields) };
    return formatRecipient(await insertRecipient(transaction, recipient));
  });
}

/**
 * Applies `fields` over the recipient's stored details, and validates the result as a whole. A
 * change is refused if `fields.version` is given and is not the stored version.
 */
export function updateRecipient(context, { userId, recipientId, fields }, listener) {
  return withUserLock(context, userId, async (transaction) => {
    const recipient = await getRecipient(transaction, { userId, recipientId });
    const { countryCode = recipient.countryCode } = fields;
    const town = countryCode === recipient.countryCode ? recipient.town : null;
    const values = { ...recipient, town, ...fields };
    const details = { ...normalizeDetails(values), ...normalizeReportDetails(values) };
    if (hasDetails(recipient, details)) return recipient;

    const { version = recipient.version } = fields;
    if (version !== recipient.version) throw createRecipientError('recipient_changed');

    const updatedRecipient = await updateRecipientDetails(transaction, recipientId, details);
    await listener.onUpdate(transaction, updatedRecipient);
    return formatRecipient(updatedRecipient);
  });
}

export function replaceRecipient(context, { fields, ...key }, listener) {
  return updateRecipient(context, { ...key, fields: { providerCode: null, ...fields } }, listener);
}

export function deleteRecipient(context, { userId, recipientId }, listener) {
  return withUserLock(context, userId, async (transaction) => {
    const recipient = await getRecipient(transaction, { userId, recipientId });
    await markRecipientDeleted(transaction, recipientId);
    await listener.onDelete(transaction, recipient);
  });
}

function updateReportDetails(transaction, recipient, fields) {
  const details = normalizeReportDetails({ ...recipient, ...fields });
  if (hasDetails(recipient, details)) return recipient;
  return updateRecipientDetails(transaction, recipient.id, { ...recipient, ...details });
}

function hasDetails(recipient, details) {
  return Object.entries(details).every(([field, value]) => recipient[field] === value);
}

function normalizeDetails(fields) {
  return { name: normalizeRecipientName(fields.name), ...normalizeAccount(fields) };
}

function normalizeReportDetails({ town, purpose = null }) {
  return { town: normalizeText(town ?? '') || null, purpose };
}
