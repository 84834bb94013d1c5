import fc from 'fast-check';
import { fillTriggeredOrders } from '../../src/modules/trading/orders/execution.js';
import { Big } from '../../src/utils/amounts.js';
import { requestOrderCancellation } from '../support/orders.js';
import { createOtcRequest, quoteOtcRequest } from '../support/otc.js';
import { createSchedule, WEEKLY_BUY } from '../support/schedules.js';
import { requestTradeQuote } from '../support/trades.js';
import { predictOtcTrade, predictTrade, PRICES_AUD } from './model.js';
import {
  assets,
  convertFromAud,
  generateAud,
  isExecuted,
  runSchedule,
} from './operationHelpers.js';

const sides = fc.constantFrom('buy', 'sell');

const TRIGGERED_ORDERS = [
  { side: 'buy', type: 'limit', priceRatio: '1.02' },
  { side: 'sell', type: 'limit', priceRatio: '0.98' },
  { side: 'sell', type: 'stop', priceRatio: '1.02' },
];

const createVaultOperation = (path, [from, to], maximumAud) => ({
  fields: fc
    .record({ asset: fc.constantFrom('ETH', 'USDT'), valueAud: generateAud(1, maximumAud) })
    .map(({ asset, valueAud }) => ({ asset, amount: convertFromAud(valueAud, asset) })),
  run: async ({ user }, fields) => isExecuted(await user.post(path, fields)),
  predict({ model, user }, { asset, amount }) {
    model.debit(user, { account: from, currency: asset, amount });
    model.credit(user, { account: to, currency: asset, amount });
  },
});

/** Trades and vault moves. operations.js describes an entry. */
export const ASSET_OPERATIONS = {
  trade: {
    fields: fc
      .record({
        base: assets,
        quote: fc.constantFrom('AUD', 'USDT'),
        side: sides,
        valueAud: generateAud(1, 49_000),
        fixedSide: fc.constantFrom('base', 'quote'),
      })
      .map(({ valueAud, fixedSide, ...order }) => ({
        ...order,
        [`${fixedSide}Amount`]: convertFromAud(valueAud, order[fixedSide]),
      })),
    async run({ user }, order) {
      const response = await requestTradeQuote(user, order);
      return (
        isExecuted(response) &&
        isExecuted(await user.post('/trades', { quoteId: response.body.id }))
      );
    },
    predict: ({ model, user }, order) => model.exchange(user, predictTrade(order)),
  },

  // The desk quotes the reference price, so rounding alone has to prevent a gain.
  otc: {
    fields: fc.record({ base: assets, side: sides, amount: generateAud(50_000, 70_000) }),
    async run({ operator, user }, order) {
      const request = await createOtcRequest(user, order);
      await quoteOtcRequest(operator, request, { quotedPrice: PRICES_AUD[order.base] });
      return isExecuted(await user.post(`/otc/${request.id}/accept`));
    },
    predict: ({ model, user }, order) => model.exchange(user, predictOtcTrade(order)),
  },

  // An order at a price that has triggered fills as a trade does, unless it is cancelled first.
  order: {
    fields: fc
      .record({
        base: assets,
        kind: fc.constantFrom(...TRIGGERED_ORDERS),
        valueAud: generateAud(2, 20_000),
        isCancelled: fc.boolean(),
      })
      .map(({ base, kind: { side, type, priceRatio }, valueAud, isCancelled }) => {
        const price = new Big(PRICES_AUD[base]).times(priceRatio).toFixed();
        const amount =
          side === 'buy'
            ? { quoteAmount: valueAud }
            : { baseAmount: convertFromAud(valueAud, base) };
        return { order: { base, side, type, price, ...amount }, isCancelled };
      }),
    async run({ context, user }, { order, isCancelled }) {
      const response = await user.post('/orders', order);
      if (!isExecuted(response)) return false;

      if (!isCancelled) await fillTriggeredOrders(context);
      // This also ends an order that the OTC threshold has kept waiting.
      return (
        (await requestOrderCancellation(user, response.body)).body.code === 'order_already_filled'
      );
    },
    predict: ({ model, user }, { order }) =>
      model.exchange(user, predictTrade({ ...order, quote: 'AUD' })),
  },

  recurringBuy: {
    fields: fc.record({ asset: assets, amountAud: generateAud(1, 49_000) }),
    run: async ({ context, user }, fields) =>
      runSchedule(context, user, await createSchedule(user, { ...WEEKLY_BUY, ...fields })),
    predict({ model, user }, { asset, amountAud }) {
      const order = { base: asset, quote: 'AUD', side: 'buy', quoteAmount: amountAud };
      model.exchange(user, predictTrade(order));
    },
  },

  vaultDeposit: createVaultOperation('/vault/deposits', ['available', 'vault'], 50_000),
  vaultWithdrawal: createVaultOperation('/vault/withdrawals', ['vault', 'available'], 10_000),
};
