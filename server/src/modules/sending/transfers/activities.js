import { listReceivedTransferActivities, recordActivities } from '../../core/activity/service.js';
import { findUser } from '../../identity/users/service.js';
import { formatPayee } from '../payees/responses.js';
import { selectTransfersById } from './repository.js';

export function recordSentActivity(context, transfer) {
  const { recipient, sendAud } = transfer;
  return recordActivities(context, [
    {
      userId: transfer.userId,
      type: 'transfer',
      subtype: transfer.isWithdrawal ? 'withdrawal' : null,
      direction: 'out',
      resourceId: transfer.id,
      reference: transfer.reference,
      paymentReference: transfer.paymentReference,
      status: transfer.status,
      amount: sendAud,
      currency: 'AUD',
      counterAmount: transfer.receiveAmount,
      counterCurrency: recipient.payoutCurrency,
      counterpartyName: recipient.name,
      counterpartyCountryCode: recipient.countryCode,
      valueAud: sendAud,
    },
  ]);
}

export async function recordReceivedActivity(context, transfer) {
  const sender = formatPayee(await findUser(context, transfer.userId));
  await recordActivities(context, [
    {
      userId: transfer.toUserId,
      type: 'transfer',
      direction: 'in',
      resourceId: transfer.id,
      reference: transfer.reference,
      paymentReference: transfer.paymentReference,
      status: 'paid_out',
      amount: transfer.receiveAmount,
      currency: 'AUD',
      counterpartyName: sender.name,
      counterpartyCountryCode: 'AU',
      valueAud: transfer.receiveAmount,
    },
  ]);
}

/** Each transfer has the `sequence` of its arrival, which a review can delay past later transfers. */
export async function listReceivedTransfers(context, { userId, ...range }) {
  const activities = await listReceivedTransferActivities(context, { userId, ...range });
  const transferIds = activities.map(({ resourceId }) => resourceId);
  const transfers = await selectTransfersById(context, transferIds);

  return activities.map(({ resourceId, sequence }) => ({
    ...transfers.find(({ id }) => id === resourceId),
    sequence,
  }));
}
