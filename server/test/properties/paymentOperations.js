import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { Big } from '../../src/utils/amounts.js';
import { reportBankEntry } from '../support/bankDeposits.js';
import { listCases, requestCaseResolution } from '../support/cases.js';
import { createFunding, getFunding } from '../support/fundings.js';
import { scheduleTransfer } from '../support/schedules.js';
import {
  cancelTransfer,
  confirmQuote,
  createQuote,
  createRecipient,
  getProcessorRef,
  getTransfer,
} from '../support/transfers.js';
import { requestWithdrawal } from '../support/withdrawals.js';
import { predictCardAud, predictTrade, predictTransferFee } from './model.js';
import { assets, generateAud, isExecuted, runSchedule } from './operationHelpers.js';

/** Fundings, transfers and withdrawals. operations.js describes an entry. */
export const PAYMENT_OPERATIONS = {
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

  // Staff refund a pending payout, which the provider then pays.
  correctedTransfer: {
    fields: fc.record({
      sendAud: generateAud(10, 2000),
      outcome: fc.constantFrom('debited', 'absorbed'),
    }),
    async run(environment, { sendAud, outcome }) {
      const { context, operator, user } = environment;
      const response = await confirmQuote(user, await createQuote(user, { sendAud }));
      if (!isExecuted(response)) return false;
      context.gateways.payout.setOutcome('pending');
      await settleTransfer(environment, response.body);

      const resolution = { outcome: 'refunded', reason: 'Confirmed by phone' };
      await operator
        .post(`/operator/transfers/${response.body.id}/resolve`, resolution)
        .expect(200);
      context.gateways.payout.setOutcome('paid_out');
      await runQueuedJobs(context);

      const cases = await listCases(operator, user);
      const staffCase = cases.find(({ type }) => type === 'contradicted_payout');
      await requestCaseResolution(operator, staffCase, outcome).expect(200);
      return true;
    },
    predict({ model, user }, { sendAud, outcome }) {
      if (outcome === 'absorbed') return;
      const amount = new Big(sendAud).minus(predictTransferFee(sendAud));
      model.debit(user, { currency: 'AUD', amount });
    },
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
};

/** Runs the jobs of `transfer`, and releases it if it comes under review. */
async function settleTransfer({ context, operator, user }, transfer) {
  await runQueuedJobs(context);
  if ((await getTransfer(user, transfer)).status !== 'flagged') return;

  await operator.post(`/operator/transfers/${transfer.id}/release`).expect(200);
  await runQueuedJobs(context);
}
