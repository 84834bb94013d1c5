import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { executeStatement, sql } from '../../src/db/sql.js';
import { fillTriggeredOrders } from '../../src/modules/trading/orders/execution.js';
import { runDueSchedules } from '../../src/modules/views/schedules/occurrences.js';
import { Big, formatAmount } from '../../src/utils/amounts.js';
import { ASSETS } from '../../src/utils/currencies.js';
import { reportBankEntry } from '../support/bankDeposits.js';
import { createFunding, getFunding } from '../support/fundings.js';
import { requestOrderCancellation } from '../support/orders.js';
import { createOtcRequest, quoteOtcRequest } from '../support/otc.js';
import { createSchedule, getSchedule, scheduleTransfer, WEEKLY_BUY } from '../support/schedules.js';
import { requestTradeQuote } from '../support/trades.js';
import {
  cancelTransfer,
  confirmQuote,
  createQuote,
  createRecipient,
  getProcessorRef,
  getTransfer,
} from '../support/transfers.js';
import { requestWithdrawal } from '../support/withdrawals.js';
import {
  predictCardAud,
  predictOtcTrade,
  predictTrade,
  predictTransferFee,
  PRICES_AUD,
} from './model.js';

const generateAud = (minimum, maximum) =>
  fc
    .integer({ min: minimum * 100, max: maximum * 100 })
    .map((cents) => new Big(`${cents}e-2`).toFixed(2));

const convertFromAud = (amountAud, currency) =>
  currency === 'AUD'
    ? amountAud
    : formatAmount(new Big(amountAud).div(PRICES_AUD[currency]), currency);

const assets = fc.constantFrom(...ASSETS);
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

/**
 * `fields` generates an operation's input. `run` sends it and resolves to whether the server
 * executed it, which a rule may refuse. `predict` then applies it to the model, from the input
 * alone. No operation runs the price job, which would replace PRICES_AUD.
 */
const OPERATIONS = {
  funding: {
    getMaximumFundedAud: ({ amountAud }) => amountAud,
    fields: fc.record({ amountAud: generateAud(10, 10_000) }),
    async run({ context, user }, { amountAud }) {
      const funding = await createFunding(user, amountAud);
      context.gateways.funding.approvePayment(funding.processorRef);
      await runQueuedJobs(context);
      return (await getFunding(user, funding.id)).status === 'succeeded';
    },
    predict({ model, user }, { amountAud }) {
      model.credit(user, { currency: 'AUD', amount: amountAud });
    },
  },

  transfer: {
    fields: fc.record({
      sendAud: generateAud(10, 5000),
      outcome: fc.constantFrom('local', 'paid_out', 'failed'),
    }),
    async run(environment, { sendAud, outcome }) {
      const { context, user, otherUser } = environment;
      const handle = outcome === 'local' ? otherUser.handle : undefined;
      const response = await confirmQuote(user, await createQuote(user, { sendAud, handle }));
      if (!handle) context.gateways.payout.setOutcome(outcome);
      if (response.ok) await settleTransfer(environment, response.body);
      return isExecuted(response);
    },
    predict({ model, user, otherUser }, { sendAud, outcome }) {
      if (outcome === 'failed') return;
      model.debit(user, { currency: 'AUD', amount: sendAud });
      if (outcome !== 'local') return;
      const amount = new Big(sendAud).minus(predictTransferFee(sendAud));
      model.credit(otherUser, { currency: 'AUD', amount });
    },
  },

  // A late payment is one that the server learns of after the sender has cancelled.
  cardTransfer: {
    getMaximumFundedAud: ({ sendAud, outcome }) => (outcome === 'late' ? sendAud : '0'),
    fields: fc.record({
      sendAud: generateAud(10, 2000),
      outcome: fc.constantFrom('paid', 'declined', 'cancelled', 'late'),
    }),
    async run(environment, { sendAud, outcome }) {
      const { context, user } = environment;
      const quote = await createQuote(user, { sendAud });
      const response = await confirmQuote(user, quote, { paymentMethod: 'card' });
      if (!isExecuted(response)) return false;

      const { funding, payout } = context.gateways;
      const processorRef = await getProcessorRef(user, response.body);
      payout.setOutcome('paid_out');
      if (outcome === 'declined') funding.declinePayment(processorRef);
      if (['paid', 'late'].includes(outcome)) funding.approvePayment(processorRef);
      if (['cancelled', 'late'].includes(outcome))
        await cancelTransfer(user, response.body).expect(200);
      await settleTransfer(environment, response.body);
      return true;
    },
    predict({ model, user }, { sendAud, outcome }) {
      const cardAud = predictCardAud(sendAud, model.getBalances(user)['available AUD'] ?? '0');
      if (['paid', 'late'].includes(outcome))
        model.credit(user, { currency: 'AUD', amount: cardAud });
      if (outcome === 'paid') model.debit(user, { currency: 'AUD', amount: sendAud });
    },
  },

  holdingTransfer: {
    fields: fc.record({
      sendAud: generateAud(10, 2000),
      sourceAsset: assets,
      outcome: fc.constantFrom('paid_out', 'failed'),
    }),
    async run(environment, { outcome, ...fields }) {
      const { context, user } = environment;
      const { id: recipientId } = await createRecipient(user);
      const quoteResponse = await user.post('/quotes', { recipientId, ...fields });
      if (!isExecuted(quoteResponse)) return false;

      const response = await confirmQuote(user, quoteResponse.body);
      context.gateways.payout.setOutcome(outcome);
      if (response.ok) await settleTransfer(environment, response.body);
      return isExecuted(response);
    },
    predict({ model, user }, { sendAud, sourceAsset, outcome }) {
      const sale = { base: sourceAsset, quote: 'AUD', side: 'sell', quoteAmount: sendAud };
      model.exchange(user, predictTrade(sale));
      if (outcome === 'paid_out') model.debit(user, { currency: 'AUD', amount: sendAud });
    },
  },

  bankDeposit: {
    getMaximumFundedAud: ({ amountAud }) => amountAud,
    fields: fc.record({ amountAud: generateAud(1, 50_000), reportCount: fc.constantFrom(1, 2) }),
    async run({ context, user }, { amountAud, reportCount }) {
      const entry = { amountAud, bankReference: randomUUID() };
      for (let index = 0; index < reportCount; index += 1)
        await reportBankEntry({ context }, user, entry);
      return true;
    },
    predict({ model, user }, { amountAud }) {
      model.credit(user, { currency: 'AUD', amount: amountAud });
    },
  },

  withdrawal: {
    fields: fc.record({
      amountAud: generateAud(1, 30_000),
      outcome: fc.constantFrom('paid_out', 'failed'),
    }),
    async run(environment, { amountAud, outcome }) {
      const { context, user } = environment;
      const response = await requestWithdrawal(user, { amountAud });
      context.gateways.payout.setOutcome(outcome);
      if (response.ok) await settleTransfer(environment, response.body);
      return isExecuted(response);
    },
    predict({ model, user }, { amountAud, outcome }) {
      if (outcome === 'paid_out') model.debit(user, { currency: 'AUD', amount: amountAud });
    },
  },

  // Staff settle a pending payout, and then record its return up to twice.
  resolvedTransfer: {
    fields: fc.record({
      sendAud: generateAud(10, 2000),
      outcome: fc.constantFrom('paid_out', 'refunded'),
      returnCount: fc.nat(2),
    }),
    async run(environment, { sendAud, outcome, returnCount }) {
      const { context, operator, user } = environment;
      const response = await confirmQuote(user, await createQuote(user, { sendAud }));
      if (!isExecuted(response)) return false;
      context.gateways.payout.setOutcome('pending');
      await settleTransfer(environment, response.body);

      const path = `/operator/transfers/${response.body.id}`;
      const reason = 'Confirmed by phone';
      await operator.post(`${path}/resolve`, { outcome, reason }).expect(200);
      await Promise.all(
        Array.from({ length: returnCount }, () => operator.post(`${path}/return`, { reason })),
      );
      return true;
    },
    predict({ model, user }, { sendAud, outcome, returnCount }) {
      if (outcome === 'refunded' || returnCount > 0) return;
      model.debit(user, { currency: 'AUD', amount: sendAud });
    },
  },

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

  scheduledTransfer: {
    fields: fc.record({ sendAud: generateAud(10, 5000) }),
    async run({ context, operator, user }, fields) {
      const transferId = await runSchedule(context, user, await scheduleTransfer(user, fields));
      if (!transferId) return false;

      context.gateways.payout.setOutcome('paid_out');
      await settleTransfer({ context, operator, user }, { id: transferId });
      return true;
    },
    predict: ({ model, user }, { sendAud }) =>
      model.debit(user, { currency: 'AUD', amount: sendAud }),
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

export const OPERATION_TYPES = Object.keys(OPERATIONS);

export const operationArbitrary = fc.oneof(
  ...OPERATION_TYPES.map((type) =>
    fc.record({
      type: fc.constant(type),
      userIndex: fc.constantFrom(0, 1),
      fields: OPERATIONS[type].fields,
    }),
  ),
);

/** Returns the most that an operation can bring into the wallets from outside. */
export function getMaximumFundedAud({ type, fields }) {
  return OPERATIONS[type].getMaximumFundedAud?.(fields) ?? '0';
}

/** Runs an operation on the server and, unless it is refused, on the model. Returns whether it ran. */
export async function runOperation({ users, ...shared }, { type, userIndex, fields }) {
  const environment = { ...shared, user: users[userIndex], otherUser: users[1 - userIndex] };
  const wasExecuted = await OPERATIONS[type].run(environment, fields);
  if (wasExecuted) OPERATIONS[type].predict(environment, fields);
  return wasExecuted;
}

/** Runs the jobs of `transfer`, and releases it if it comes under review. */
async function settleTransfer({ context, operator, user }, transfer) {
  await runQueuedJobs(context);
  if ((await getTransfer(user, transfer)).status !== 'flagged') return;

  await operator.post(`/operator/transfers/${transfer.id}/release`).expect(200);
  await runQueuedJobs(context);
}

/** Makes `schedule` due without moving the clock. Returns the ID of its transfer or trade, or null. */
async function runSchedule(context, user, schedule) {
  await executeStatement(
    context,
    sql`UPDATE schedules SET next_run_at = ${context.clock.now()} WHERE id = ${schedule.id}`,
  );
  await Promise.all([runDueSchedules(context), runDueSchedules(context)]);
  return (await getSchedule(user, schedule)).occurrences[0].resourceId;
}

function isExecuted({ ok, status, text }) {
  if (!ok && status !== 422) throw new Error(`Unexpected response status ${status}: ${text}`);
  return ok;
}
