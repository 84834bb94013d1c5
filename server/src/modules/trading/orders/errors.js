import { defineErrors } from '../../../errors.js';

export const createOrderError = defineErrors({
  stop_requires_sale: { status: 422, field: 'type', message: 'A stop-loss can only sell.' },
  too_many_orders: {
    status: 422,
    message: 'You can have up to {maximumCount} open orders. Cancel one to place another.',
  },
  order_already_filled: { status: 409, message: 'This order has already filled.' },
  order_expired: { status: 409, message: 'This order has already expired.' },
});
