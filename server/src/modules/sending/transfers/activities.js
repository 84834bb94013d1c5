import { recordActivities } from '../../core/activity/service.js';
import { findUser } from '../../identity/users/service.js';
import { formatPayee } from '../payees/responses.js';

export function recordSentActivity(context, transfer) {
  const { recipient, sendAud } = transfer;
  return recordActivities(context, [
    {
      userId: transfer.userId,
      type: 'transfer',
      direction: 'out',
      resourceId: transfer.id,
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
      status: 'paid_out',
      amount: transfer.receiveAmount,
      currency: 'AUD',
      counterpartyName: sender.name,
      counterpartyCountryCode: 'AU',
      valueAud: transfer.receiveAmount,
    },
  ]);
}
