import { recordNotifications } from '../../core/notifications/service.js';
import { runMoneyAction } from '../../identity/moneyActions/service.js';
import { assertCanMoveMoney } from '../../identity/users/guards.js';
import { getPairPrices } from '../../trading/prices/service.js';
import { assertTradeSize, assertWithinOtcWindow } from '../../trading/trades/limits.js';
import { calculateMarketTerms } from '../../trading/trades/pricing.js';
import { settleTrade } from '../../trading/trades/settlement.js';

/** Recurring buys. types.js describes the keys. */
export const buyType = {
  amountFields: ['amountAud'],
  targetFields: ['asset'],

  prepareTerms(_context, user, { asset, amountField, amount }) {
    return async (transaction) => {
      assertCanMoveMoney(user, { isCustomerOnly: true });
      const terms = { side: 'buy', valueAud: amount };
      await assertTradeSize(transaction, { userId: user.id, terms });
      return { asset, amountField, amount, currency: 'AUD' };
    };
  },

  estimateCostAud: (_context, { amount }) => amount,

  runOccurrence(context, schedule, runOnce) {
    const attempt = { userId: schedule.userId, isCustomerOnly: true };
    return runMoneyAction(context, attempt, (transaction) =>
      runOnce(transaction, () => buyAsset(transaction, schedule)),
    );
  },
};

async function buyAsset(transaction, { userId, asset, amount }) {
  const order = { base: asset, quote: 'AUD', side: 'buy', quoteAmount: amount };
  const terms = calculateMarketTerms({ ...order, ...(await getPairPrices(transaction, order)) });
  await assertWithinOtcWindow(transaction, { userId, terms });

  const trade = await settleTrade(transaction, { userId, terms });
  await recordNotifications(transaction, [
    { userId, type: 'recurring_buy_completed', resourceId: trade.id },
  ]);
  return trade;
}
