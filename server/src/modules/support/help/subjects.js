import { createCommonError } from '../../../errors.js';
import { getDeposit } from '../../funding/bankDeposits/service.js';
import { getFunding } from '../../funding/fundings/service.js';
import { getRefund } from '../../funding/refunds/service.js';
import { getTransfer } from '../../sending/transfers/service.js';
import { getTrade } from '../../trading/trades/service.js';

/** Each `load` throws `not_found` for another user's resource. A withdrawal is a transfer. */
const SUBJECT_TYPES = {
  transfer: {
    load: (context, userId, transferId) => getTransfer(context, { userId, transferId }),
    getAmountAud: (transfer) =>
      transfer.direction === 'in' ? transfer.receiveAmount : transfer.sendAud,
  },
  funding: {
    load: (context, userId, fundingId) => getFunding(context, { userId, fundingId }),
    getAmountAud: (funding) => funding.amountAud,
  },
  bank_deposit: {
    load: (context, userId, depositId) => getDeposit(context, { userId, depositId }),
    getAmountAud: (deposit) => deposit.amountAud,
  },
  card_refund: {
    load: (context, userId, refundId) => getRefund(context, { userId, refundId }),
    getAmountAud: (refund) => refund.amountAud,
  },
  trade: {
    load: (context, userId, tradeId) => getTrade(context, { userId, tradeId }),
    getAmountAud: (trade) => trade.valueAud,
  },
};

/** Returns the `details` of a problem report about one of the user's own resources. */
export async function describeSubject(context, { userId, resourceType, resourceId }) {
  if (!resourceType) throw createCommonError('invalid_request', { field: 'resourceType' });
  if (!resourceId) throw createCommonError('invalid_request', { field: 'resourceId' });

  const { load, getAmountAud } = SUBJECT_TYPES[resourceType];
  const resource = await load(context, userId, resourceId);
  return {
    resourceType,
    resourceId: resource.id,
    reference: resource.reference,
    amountAud: getAmountAud(resource),
  };
}
