import { readPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { formatAmount } from '../../../utils/amounts.js';
import { getStartOfSydneyDate, getSydneyDate } from '../../../utils/dates.js';
import { findRecipient } from '../recipients/service.js';
import {
  selectOpenTransfers,
  selectRecipientTotal,
  selectRecipientTransfers,
} from './repository.js';
import { formatSentTransfer } from './responses.js';

export async function listRecipientTransfers(
  context,
  { userId, recipientId, publicUrl, cursor, limit },
) {
  await assertOwnRecipient(context, { userId, recipientId });
  return readPage(
    { cursor, limit },
    (range) => selectRecipientTransfers(context, { recipientId, ...range }),
    (transfer) => formatSentTransfer(transfer, publicUrl),
  );
}

/** Returns what the user has sent to a recipient in this calendar year, and whether any is open. */
export async function getRecipientTotal(context, { userId, recipientId }) {
  await assertOwnRecipient(context, { userId, recipientId });
  const year = Number(getSydneyDate(context.clock.now()).slice(0, 4));
  const since = getStartOfSydneyDate(`${year}-01-01`);

  const total = await selectRecipientTotal(context, { userId, recipientId, since });
  const openTransfers = await selectOpenTransfers(context, userId);
  return {
    year,
    transferCount: total.transferCount,
    sentAud: formatAmount(total.sentAud, 'AUD'),
    hasOpenTransfer: openTransfers.some((transfer) => transfer.recipientId === recipientId),
  };
}

async function assertOwnRecipient(context, ids) {
  if (!(await findRecipient(context, ids))) throw createCommonError('not_found');
}
