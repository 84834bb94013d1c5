import { createCommonError } from '../../../errors.js';
import { formatPayee } from '../payees/responses.js';
import { getPayee } from '../payees/service.js';
import { describeAccount } from '../recipients/accounts.js';
import { findRecipient } from '../recipients/service.js';

/** Returns the destination fields of a quote, for a saved recipient or another user's handle. */
export async function resolveDestination(context, { userId, recipientId, handle }) {
  if (handle) {
    const payee = await getPayee(context, { senderId: userId, identifier: handle });
    return { recipientId: null, toUserId: payee.id, recipient: createPayeeSnapshot(payee) };
  }

  const recipient = await findRecipient(context, { userId, recipientId });
  if (!recipient) throw createCommonError('not_found');
  return {
    recipientId: recipient.id,
    recipientVersion: recipient.version,
    toUserId: null,
    recipient: createRecipientSnapshot(recipient),
  };
}

export function createRecipientSnapshot(recipient) {
  const { name, countryCode, payoutCurrency, method, accountNumber, providerCode } = recipient;
  return {
    name,
    countryCode,
    payoutCurrency,
    method,
    accountNumber,
    providerCode,
    town: recipient.town,
    purpose: recipient.purpose,
    ...describeAccount(recipient),
    handle: null,
  };
}

function createPayeeSnapshot(payee) {
  return {
    ...formatPayee(payee),
    countryCode: 'AU',
    payoutCurrency: 'AUD',
    method: 'wallet',
    accountNumber: null,
    formattedAccountNumber: null,
    providerCode: null,
    providerName: null,
  };
}
