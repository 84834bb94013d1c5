import { processEach } from '../../../jobs/processEach.js';
import { isExpired } from '../../../utils/dates.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { runMoneyAction } from '../../identity/moneyActions/service.js';
import { withUserLock } from '../../identity/users/service.js';
import { AUD_PRICE, listTradablePrices } from '../prices/service.js';
import { assertWithinOtcWindow } from '../trades/limits.js';
import { calculateMarketPrice } from '../trades/pricing.js';
import { settleTrade } from '../trades/settlement.js';
import { changeOrderStatus, releaseOrderFunds } from './lifecycle.js';
import { isTriggered, priceOrder } from './pricing.js';
import { selectOrder, selectOverdueOrders, selectTriggeredOrders } from './repository.js';

export async function fillTriggeredOrders(context) {
  for (const { asset: base, aud } of await listTradablePrices(context)) {
    const market = { base, basePriceAud: aud, quotePriceAud: AUD_PRICE };
    const buyPrice = calculateMarketPrice({ ...market, side: 'buy' }).price;
    const sellPrice = calculateMarketPrice({ ...market, side: 'sell' }).price;
    const orders = await selectTriggeredOrders(context, { base, buyPrice, sellPrice });
    await processEach(context, orders, fillOrder);
  }
}

export async function expireOverdueOrders(context) {
  await processEach(context, await selectOverdueOrders(context), expireOrder);
}

/** Reads the order and the price again under the lock, since either can have changed. */
function fillOrder(context, { userId, orderId }) {
  return runMoneyAction(context, { userId, isCustomerOnly: true }, async (transaction) => {
    const order = await selectOrder(transaction, { userId, orderId });
    if (order.status !== 'open' || isExpired(order.expiresAt, transaction.clock.now())) return;

    const terms = await priceOrder(transaction, order);
    if (!isTriggered(order, terms.price)) return;
    await assertWithinOtcWindow(transaction, { userId, terms });

    await releaseOrderFunds(transaction, order);
    const trade = await settleTrade(transaction, { userId, terms });
    await changeOrderStatus(transaction, order, { status: 'filled', tradeId: trade.id });
    await recordNotifications(transaction, [{ userId, type: 'order_filled', resourceId: orderId }]);
  });
}

function expireOrder(context, { userId, orderId }) {
  return withUserLock(context, userId, async (transaction) => {
    const order = await selectOrder(transaction, { userId, orderId });
    if (order.status !== 'open') return;

    await releaseOrderFunds(transaction, order);
    await changeOrderStatus(transaction, order, { status: 'expired' });
    await recordNotifications(transaction, [
      { userId, type: 'order_expired', resourceId: orderId },
    ]);
  });
}
