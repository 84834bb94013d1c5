import { addHours } from 'date-fns/addHours';
import { readPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { Big, parseAmount, ZERO } from '../../../utils/amounts.js';
import { createHold } from '../../core/ledger/holds.js';
import { runMoneyAction } from '../../identity/moneyActions/service.js';
import { withUserLock } from '../../identity/users/service.js';
import { assertTradeSize } from '../trades/limits.js';
import { createOrderError } from './errors.js';
import { changeOrderStatus, getHeldFunds, releaseOrderFunds } from './lifecycle.js';
import { estimateValueAud, priceOrder } from './pricing.js';
import {
  insertOrder,
  selectAllOpenOrders,
  selectOpenOrders,
  selectOrder,
  selectOrders,
} from './repository.js';
import { formatOrder } from './responses.js';
import { ORDER_RULES } from './rules.js';

export { selectOrders as listOrderRows } from './repository.js';

export function placeOrder(context, attempt, request) {
  const { userId } = attempt;
  const fields = parseOrderFields(request);

  return runMoneyAction(context, { ...attempt, isCustomerOnly: true }, async (transaction) => {
    await assertWithinOrderLimits(transaction, { userId, order: fields });

    const expiresAt = addHours(transaction.clock.now(), ORDER_RULES.ttlDays * 24);
    const order = await insertOrder(transaction, { ...fields, userId, expiresAt });
    const hold = { type: 'order_hold', referenceId: order.id, userId, ...getHeldFunds(order) };
    await createHold(transaction, hold);
    return formatOrder(order);
  });
}

/** Returns an order that is already cancelled, so that a request can follow a lost response. */
export function cancelOrder(context, { userId, orderId }) {
  return withUserLock(context, userId, async (transaction) => {
    const order = await loadOrder(transaction, { userId, orderId });
    if (order.status === 'filled') throw createOrderError('order_already_filled');
    if (order.status === 'expired') throw createOrderError('order_expired');
    if (order.status === 'cancelled') return formatOrder(order);

    await releaseOrderFunds(transaction, order);
    return formatOrder(await changeOrderStatus(transaction, order, { status: 'cancelled' }));
  });
}

export async function getOrder(context, { userId, orderId }) {
  return formatOrder(await loadOrder(context, { userId, orderId }));
}

export function listOrders(context, { userId, state, cursor, limit }) {
  return readPage(
    { cursor, limit },
    (range) => selectOrders(context, { userId, state, ...range }),
    formatOrder,
  );
}

/** Returns `{ orderId, currency, amount }` for each open order of the user. */
export async function listOrderFunds(context, userId) {
  const orders = await selectOpenOrders(context, userId);
  return orders.map((order) => ({ orderId: order.id, ...getHeldFunds(order) }));
}

/** Returns the hold of each open order. */
export async function listExpectedOrderHolds(context) {
  const orders = await selectAllOpenOrders(context);
  return orders.map((order) => ({
    referenceId: order.id,
    userId: order.userId,
    ...getHeldFunds(order),
  }));
}

function parseOrderFields({ base, side, type, ...request }) {
  if (type === 'stop' && side === 'buy') throw createOrderError('stop_requires_sale');

  const price = new Big(request.price);
  if (price.eq(ZERO)) throw createCommonError('invalid_request', { field: 'price' });

  const [field, currency] = side === 'buy' ? ['quoteAmount', 'AUD'] : ['baseAmount', base];
  if (!request[field]) throw createCommonError('invalid_request', { field });
  return { base, side, type, price, [field]: parseAmount(request[field], { currency, field }) };
}

async function assertWithinOrderLimits(transaction, { userId, order }) {
  const valueAud = estimateValueAud(order, await priceOrder(transaction, order));
  await assertTradeSize(transaction, { userId, terms: { ...order, valueAud } });

  const maximumCount = ORDER_RULES.maximumOpenCount;
  const openOrders = await selectOpenOrders(transaction, userId);
  if (openOrders.length >= maximumCount)
    throw createOrderError('too_many_orders', { maximumCount });
}

async function loadOrder(context, { userId, orderId }) {
  const order = await selectOrder(context, { userId, orderId });
  if (!order) throw createCommonError('not_found');
  return order;
}
