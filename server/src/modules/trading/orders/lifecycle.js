import { defineLifecycle } from '../../../utils/lifecycle.js';
import { releaseHold } from '../../core/ledger/holds.js';
import { updateOrderStatus } from './repository.js';

const orderLifecycle = defineLifecycle('an order', {
  open: ['filled', 'cancelled', 'expired'],
  filled: [],
  cancelled: [],
  expired: [],
});

/** The caller holds the lock of the order's user, as every change to an order does. */
export function changeOrderStatus(transaction, order, { status, tradeId }) {
  orderLifecycle.assertTransition(order.status, status);
  return updateOrderStatus(transaction, order.id, { status, tradeId });
}

export function releaseOrderFunds(transaction, order) {
  return releaseHold(transaction, { type: 'order_release', referenceId: order.id });
}

/** Returns the `{ currency, amount }` that `order` holds while it is open. */
export function getHeldFunds({ side, base, baseAmount, quoteAmount }) {
  return side === 'buy'
    ? { currency: 'AUD', amount: quoteAmount }
    : { currency: base, amount: baseAmount };
}
