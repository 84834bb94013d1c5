import { readPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { getFunding } from '../../funding/fundings/service.js';
import { formatQuote } from '../quotes/responses.js';
import { createQuote } from '../quotes/service.js';
import { listReceivedTransfers } from './activities.js';
import { isCancellable } from './cancellation.js';
import { getRecentUsage } from './limits.js';
import { selectSentTransfers, selectTransfer } from './repository.js';
import { formatReceivedTransfer, formatSentTransfer } from './responses.js';

export {
  markTransfersReported,
  selectExpectedHolds as listExpectedTransferHolds,
  selectPayeeWindow as listPayeeWindow,
  selectSenderWindow as listSenderWindow,
  selectUnreportedTransfers as listUnreportedTransfers,
} from './complianceRepository.js';
export { confirmQuote, openTransfer, sendTransfer } from './creation.js';
export {
  selectHasTransfers as hasSentTransfers,
  selectOpenTransfers as listOpenTransfers,
  selectTransfer as findTransfer,
  selectTransfersById as listTransfersById,
  selectTransferFees as listTransferFees,
  selectUsualCountryCode as findUsualCountryCode,
} from './repository.js';
export {
  selectLatestUnrefundedWithdrawal as findLatestUnrefundedWithdrawal,
  selectReleasedWithdrawal as findReleasedWithdrawal,
  updateAccountHolderName as setAccountHolderName,
} from './withdrawalRepository.js';

export async function quoteTransfer(context, { user, ...request }) {
  const quote = await createQuote(context, { user, ...request });
  const { remainingLimitAud } = await getRecentUsage(context, user.id);
  return formatQuote({ ...quote, remainingLimitAud }, context.clock.now());
}

/** Returns the user's latest transfer if it is a closing withdrawal that was refunded, but not cancelled. */
export async function findFailedClosingWithdrawal(context, userId) {
  const range = { beforeSequence: Number.MAX_SAFE_INTEGER, rowLimit: 1 };
  const [transfer] = await selectSentTransfers(context, { userId, ...range });
  const isFailed =
    transfer?.flagReason === 'closing_withdrawal' &&
    transfer.status === 'refunded' &&
    !transfer.isCancelled;
  return isFailed ? transfer : undefined;
}

export async function getTransfer(context, { userId, transferId, publicUrl }) {
  const transfer = await selectTransfer(context, transferId);
  if (transfer?.userId === userId) return describeSentTransfer(context, transfer, publicUrl);

  const isReceived = transfer?.toUserId === userId && transfer.status === 'paid_out';
  if (!isReceived) throw createCommonError('not_found');
  return formatReceivedTransfer(transfer);
}

export function listTransfers(context, { userId, direction, cursor, limit, publicUrl }) {
  const [selectTransfers, formatTransfer] =
    direction === 'in'
      ? [listReceivedTransfers, formatReceivedTransfer]
      : [selectSentTransfers, formatSentTransfer];

  return readPage(
    { cursor, limit },
    (range) => selectTransfers(context, { userId, ...range }),
    (transfer) => formatTransfer(transfer, publicUrl),
  );
}

/** Adds what a list omits: the card payment, which reading polls, and the terms of a wait. */
async function describeSentTransfer(context, transfer, publicUrl) {
  const { userId, fundingId, status } = transfer;
  const funding = fundingId && (await getFunding(context, { userId, fundingId }));

  return {
    ...formatSentTransfer(transfer, publicUrl),
    ...(funding && { funding, checkoutUrl: status === 'created' ? funding.checkoutUrl : null }),
    ...(status === 'flagged' && { typicalReviewHours: context.config.typicalReviewHours }),
    ...((await isCancellable(context, transfer)) && { isCancellable: true }),
  };
}
