import { createCommonError } from '../../../errors.js';
import { formatPayee } from '../payees/responses.js';
import { getPayee } from '../payees/service.js';
import { describeAccount } from '../recipients/accounts.js';
import { selectRecipient } from '../recipients/repository.js';

/** Returns `{ recipientId, toUserId, recipient }` for a saved recipient or another user's handle. */
export async function resolveDestination(context, { userId, recipientId, handle }) {
  if (handle) {
    const payee = await getPayee(context, { senderId: userId, identifier: handle });
    return { recipientId: null, toUserId: payee.id, recipient: createPayeeSnapshot(payee) };
  }

  const recipient = await selectRecipient(context, { userId, recipientId });
  if (!recipient) throw createCommonError('not_found');
  return {
    recipientId: recipient.id,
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
