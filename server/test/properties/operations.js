import fc from 'fast-check';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { advanceFunding } from '../../src/modules/funding/fundings/settlement.js';
import { Big, formatAmount } from '../../src/utils/amounts.js';
import { ASSETS } from '../../src/utils/currencies.js';
import { createFunding, getFunding } from '../support/fundings.js';
import { createOtcRequest, quoteOtcRequest } from '../support/otc.js';
import { requestTradeQuote } from '../support/trades.js';
import { confirmQuote, createQuote } from '../support/transfers.js';

/** Prices whose ratios have no finite decimal form, so that nearly every trade rounds. */
export const PRICES_AUD = {
  BTC: '98765.43',
  ETH: '4812.37',
  XRP: '3.2141',
  BCH: '742.91',
  USDT: '1.5313',
  EPT: '0.4231',
};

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

/**
 * Each `run` resolves to whether the server executed the operation, which a rule may refuse. None
 * runs the price job, which would replace PRICES_AUD.
 */
const OPERATIONS = {
  funding: {
    fields: { amountAud: generateAud(10, 10_000) },
    async run({ context, user }, { amountAud }) {
      const funding = await createFunding(user, amountAud);
      context.gateways.funding.approvePayment(funding.processorRef);
      await advanceFunding(context, funding.id);
      return (await getFunding(user, funding.id)).status === 'succeeded';
    },
  },

  transfer: {
    fields: {
      sendAud: generateAud(10, 5000),
      outcome: fc.constantFrom('local', 'paid_out', 'failed'),
    },
    async run({ context, user, otherUser }, { sendAud, outcome }) {
      const handle = outcome === 'local' ? otherUser.handle : undefined;
      const response = await confirmQuote(user, await createQuote(user, { sendAud, handle }));
      if (!handle) context.gateways.payout.setOutcome(outcome);
      await runQueuedJobs(context);
      return isExecuted(response);
    },
  },

  trade: {
    fields: {
      base: assets,
      quote: fc.constantFrom('AUD', 'USDT'),
      side: sides,
      valueAud: generateAud(1, 49_000),
      amountField: fc.constantFrom('baseAmount', 'quoteAmount'),
    },
    async run({ user }, { valueAud, amountField, ...order }) {
      const amount = convertFromAud(
        valueAud,
        amountField === 'baseAmount' ? order.base : order.quote,
      );
      const response = await requestTradeQuote(user, { ...order, [amountField]: amount });
      return (
        isExecuted(response) &&
        isExecuted(await user.post('/trades', { quoteId: response.body.id }))
      );
    },
  },

  // The desk quotes the reference price, so rounding alone has to prevent a gain.
  otc: {
    fields: { base: assets, side: sides, amount: generateAud(50_000, 70_000) },
    async run({ operator, user }, order) {
      const request = await createOtcRequest(user, order);
      await quoteOtcRequest(operator, request, { quotedPrice: PRICES_AUD[order.base] });
      return isExecuted(await user.post(`/otc/${request.id}/accept`));
    },
  },

  vault: {
    fields: {
      asset: assets,
      depositAud: generateAud(1, 70_000),
      withdrawalAud: generateAud(1, 40_000),
    },
    async run({ user }, { asset, depositAud, withdrawalAud }) {
      const sendMove = (path, valueAud) =>
        user.post(path, { asset, amount: convertFromAud(valueAud, asset) });
      const deposit = await sendMove('/vault/deposits', depositAud);
      const withdrawal = await sendMove('/vault/withdrawals', withdrawalAud);
      return [deposit, withdrawal].map(isExecuted).includes(true);
    },
  },
};

export const OPERATION_TYPES = Object.keys(OPERATIONS);

export const operationArbitrary = fc.oneof(
  ...OPERATION_TYPES.map((type) =>
    fc.record({
      type: fc.constant(type),
      userIndex: fc.constantFrom(0, 1),
      fields: fc.record(OPERATIONS[type].fields),
    }),
  ),
);

export function runOperation({ users, ...environment }, { type, userIndex, fields }) {
  const parties = { user: users[userIndex], otherUser: users[1 - userIndex] };
  return OPERATIONS[type].run({ ...environment, ...parties }, fields);
}

function isExecuted({ ok, status, text }) {
  if (!ok && status !== 422) throw new Error(`Unexpected response status ${status}: ${text}`);
  return ok;
}
