import { getFirstName } from '../../../../utils/names/segments.js';
import { selectTransferByToken } from '../repository.js';

// Anyone with the link reads this, so a review looks like any other transfer in preparation.
const STAGES_BY_STATUS = {
  created: 'preparing',
  flagged: 'preparing',
  processing: 'sending',
  paid_out: 'arrived',
  failed: 'stopped',
  refunded: 'stopped',
};

/** Returns all that the holder of `trackingToken` may know of its transfer, or undefined. */
export async function findTracking(context, trackingToken) {
  const transfer = await selectTransferByToken(context, trackingToken);
  if (!transfer) return undefined;

  const { status, collectionCode, customer, recipient, receiveAmount } = transfer;
  return {
    stage: status === 'processing' && collectionCode ? 'collectable' : STAGES_BY_STATUS[status],
    senderName: getFirstName(customer.legalName),
    recipientName: getFirstName(recipient.name),
    payout: { amount: receiveAmount.toFixed(), currency: recipient.payoutCurrency },
  };
}
