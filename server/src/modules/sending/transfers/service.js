import { readPage } from '../../../db/paging.js';
import { awaitPipeline } from '../../../db/pipeline.js';
import { createCommonError } from '../../../errors.js';
import { ZERO } from '../../../utils/amounts.js';
import { assertPayeeAvailable } from '../payees/service.js';
import { createRecipientSnapshot } from '../quotes/destinations.js';
import { LOCAL_RATE } from '../quotes/pricing.js';
import { consumeQuote } from '../quotes/service.js';
import { recordLastSend } from '../recipients/repository.js';
import { recordSentActivity } from './activities.js';
import { assertWithinRollingLimit, findFlagReason, getRecentUsage } from './limits.js';
import { reserveFunds } from './postings.js';
import { generateReference } from './references.js';
import {
  insertTransfer,
  selectReceivedTransfers,
  selectSentTransfers,
  selectTransfer,
} from './repository.js';
import { formatReceivedTransfer, formatSentTransfer } from './responses.js';
import { dispatchTransfer } from './settlement.js';

/** Confirms a quote. The caller's transaction has locked the sender and any payee. */
export async function createTransfer(context, { userId, quoteId }) {
  const [quote, usage] = await awaitPipeline([
    consumeQuote(context, { userId, quoteId }),
    getRecentUsage(context, userId),
  ]);
  assertWithinRollingLimit(quote.sendAud, usage);

  if (quote.toUserId) await assertPayeeAvailable(context, quote.toUserId);
  return openTransfer(context, { quote, flagReason: findFlagReason(quote.sendAud, usage) });
}

/**
 * Sends `sendAud` to the user's own Australian bank account, with no fee or limit. It is always
 * flagged, so that an operator checks the account holder. `recipient` is a normalised account.
 */
export function createClosingWithdrawal(context, { user, recipient, sendAud }) {
  const quote = {
    userId: user.id,
    recipient: createRecipientSnapshot({ ...recipient, name: user.legalName }),
    sendAud,
    feeAud: ZERO,
    rate: LOCAL_RATE,
    receiveAmount: sendAud,
  };
  return openTransfer(context, { quote, flagReason: 'closing_withdrawal' });
}

export async function getTransfer(context, { userId, transferId }) {
  const transfer = await selectTransfer(context, transferId);
  if (transfer?.userId === userId) return formatSentTransfer(transfer);

  const isReceived = transfer?.toUserId === userId && transfer.status === 'paid_out';
  if (!isReceived) throw createCommonError('not_found');
  return formatReceivedTransfer(transfer);
}

export function listTransfers(context, { userId, direction, cursor, limit }) {
  const [selectTransfers, formatTransfer] =
    direction === 'in'
      ? [selectReceivedTransfers, formatReceivedTransfer]
      : [selectSentTransfers, formatSentTransfer];

  return readPage(
    { cursor, limit },
    (range) => selectTransfers(context, { userId, ...range }),
    formatTransfer,
  );
}

async function openTransfer(context, { quote, flagReason }) {
  const statuses = ['created', flagReason ? 'flagged' : 'processing'];
  const transfer = await insertWithUniqueReference(context, { quote, statuses, flagReason });

  // The dispatch sees the first three writes, because each is one statement that precedes it.
  const results = await awaitPipeline([
    reserveFunds(context, transfer),
    recordSentActivity(context, transfer),
    transfer.recipientId && recordLastSend(context, transfer),
    flagReason ? transfer : dispatchTransfer(context, transfer),
  ]);
  return formatSentTransfer(results.at(-1));
}

async function insertWithUniqueReference(context, fields) {
  const transfer = await insertTransfer(context, { ...fields, reference: generateReference() });
  return transfer ?? insertWithUniqueReference(context, fields);
}
