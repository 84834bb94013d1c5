import { randomUUID } from 'node:crypto';
import { postCorrection } from '../../../src/modules/funding/corrections/service.js';
import { withUserLock } from '../../../src/modules/identity/users/service.js';
import { Big } from '../../../src/utils/amounts.js';
import { createAlert } from '../../support/alerts.js';
import { createBankDeposit } from '../../support/bankDeposits.js';
import { buildProblemReport, makeComplaint } from '../../support/cases.js';
import { createCardRefund, createFunding } from '../../support/fundings.js';
import { placeOrder } from '../../support/orders.js';
import { createOtcRequest, quoteOtcRequest } from '../../support/otc.js';
import { buildTransferSchedule, createSchedule, WEEKLY_BUY } from '../../support/schedules.js';
import { listDevices } from '../../support/security.js';
import { START_TIME } from '../../support/testServer.js';
import { createTradeQuote, placeTrade } from '../../support/trades.js';
import {
  createQuote,
  createRecipient,
  KENYAN_RECIPIENT,
  sendCardTransfer,
  sendTransfer,
} from '../../support/transfers.js';
import { depositToVault } from '../../support/vault.js';

/** Returns a `buildInput` that puts the ID of a new resource in the path. */
export function withResource(createResource, body) {
  return async (user, server) => ({ path: { id: (await createResource(user, server)).id }, body });
}

/** Deposits before the month ends. START_TIME is on the 1st, when the interest is paid. */
async function createInterestPayment(user, { clock, runJobs }) {
  clock.advanceBy({ days: -2 });
  await depositToVault(user, '1', 'BTC');
  clock.freezeAt(START_TIME);
  await runJobs();
  return (await user.get('/vault/interest-payments')).body.items[0];
}

async function createReversedChargeback(user, { gateways, runJobs }) {
  const { processorRef } = await createFunding(user, '10');
  gateways.funding.approvePayment(processorRef);
  for (const status of ['open', 'won']) {
    gateways.funding.disputePayment(processorRef, status);
    await runJobs();
  }
  return { id: (await user.get('/activity?type=chargeback')).body.items[0].resourceId };
}

function createCorrection({ id: userId }, { context }) {
  const fields = {
    cause: 'failed_card_refund',
    reference: 'BOAB-7K2M-Q9XW',
    amountAud: new Big('10'),
  };
  return withUserLock(context, userId, (transaction) =>
    postCorrection(transaction, { ...fields, userId, resourceId: randomUUID() }),
  );
}

async function createQuotedOtcRequest(user, server) {
  return quoteOtcRequest(await server.createOperator(), await createOtcRequest(user));
}

const withSchedule = (body) => withResource((user) => createSchedule(user, WEEKLY_BUY), body);
const withRecipient = (body) => withResource((user) => createRecipient(user), body);

/** Requests that name a resource of the caller, which no other user may read or change. */
export const resourceCases = [
  {
    name: 'POST /cases',
    buildInput: async (user) => ({
      body: buildProblemReport('trade', await placeTrade(user, { quoteAmount: '100' })),
    }),
  },
  { name: 'GET /cases/{id}', buildInput: withResource((user) => makeComplaint(user)) },
  {
    name: 'POST /cases/{id}/messages',
    buildInput: withResource((user) => makeComplaint(user), { text: 'Any news?' }),
  },
  {
    name: 'DELETE /me/sessions/{id}',
    buildInput: withResource(async (user) => (await listDevices(user))[0]),
  },
  { name: 'GET /recipients/{id}', buildInput: withRecipient() },
  { name: 'GET /recipients/{id}/transfers', buildInput: withRecipient() },
  { name: 'GET /recipients/{id}/total', buildInput: withRecipient() },
  { name: 'PUT /recipients/{id}', buildInput: withRecipient({ ...KENYAN_RECIPIENT, name: 'Joy' }) },
  { name: 'PATCH /recipients/{id}', buildInput: withRecipient({ name: 'Joy' }) },
  { name: 'DELETE /recipients/{id}', buildInput: withRecipient() },
  { name: 'GET /fundings/{id}', buildInput: withResource((user) => createFunding(user)) },
  { name: 'POST /fundings/{id}/cancel', buildInput: withResource((user) => createFunding(user)) },
  { name: 'GET /corrections/{id}', buildInput: withResource(createCorrection) },
  { name: 'GET /chargebacks/{id}', buildInput: withResource(createReversedChargeback) },
  {
    name: 'GET /bank-deposits/{id}',
    buildInput: withResource((user, server) => createBankDeposit(server, user)),
  },
  { name: 'GET /card-refunds/{id}', buildInput: withResource(createCardRefund) },
  {
    name: 'GET /transfers/{id}',
    buildInput: withResource((user) => sendTransfer(user, { sendAud: '100' })),
  },
  {
    name: 'POST /transfers/{id}/cancel',
    buildInput: withResource((user) => sendCardTransfer(user, { sendAud: '100' })),
  },
  {
    name: 'GET /trades/{id}',
    buildInput: withResource((user) => placeTrade(user, { quoteAmount: '100' })),
  },
  { name: 'GET /alerts/{id}', buildInput: withResource((user) => createAlert(user)) },
  { name: 'DELETE /alerts/{id}', buildInput: withResource((user) => createAlert(user)) },
  { name: 'GET /schedules/{id}', buildInput: withSchedule() },
  { name: 'PATCH /schedules/{id}', buildInput: withSchedule({ amountAud: '75' }) },
  { name: 'DELETE /schedules/{id}', buildInput: withSchedule() },
  { name: 'POST /schedules/{id}/pause', buildInput: withSchedule() },
  { name: 'POST /schedules/{id}/resume', buildInput: withSchedule() },
  {
    name: 'POST /schedules',
    buildInput: async (user) => ({ body: await buildTransferSchedule(user) }),
  },
  { name: 'GET /orders/{id}', buildInput: withResource((user) => placeOrder(user)) },
  { name: 'POST /orders/{id}/cancel', buildInput: withResource((user) => placeOrder(user)) },
  { name: 'GET /otc/{id}', buildInput: withResource(createQuotedOtcRequest) },
  { name: 'POST /otc/{id}/accept', buildInput: withResource(createQuotedOtcRequest) },
  { name: 'POST /otc/{id}/decline', buildInput: withResource(createQuotedOtcRequest) },
  { name: 'GET /vault/moves/{id}', buildInput: withResource((user) => depositToVault(user, '1')) },
  { name: 'GET /vault/interest-payments/{id}', buildInput: withResource(createInterestPayment) },
  {
    name: 'POST /quotes',
    async buildInput(user) {
      const recipient = await createRecipient(user);
      return { body: { recipientId: recipient.id, receiveAmount: '8038' } };
    },
  },
  {
    name: 'POST /transfers',
    async buildInput(user) {
      const quote = await createQuote(user, { sendAud: '100' });
      return { body: { quoteId: quote.id } };
    },
  },
  {
    name: 'POST /trades',
    async buildInput(user) {
      const quote = await createTradeQuote(user, { quoteAmount: '100' });
      return { body: { quoteId: quote.id } };
    },
  },
  {
    name: 'POST /notifications/read',
    async buildInput(user, server) {
      const sender = await server.createApprovedUser({ balances: { AUD: '100' } });
      await sendTransfer(sender, { handle: user.handle, sendAud: '100' });
      const [notification] = (await user.get('/notifications')).body.items;
      return { body: { lastNotificationId: notification.id } };
    },
  },
  {
    name: 'GET /idempotency-keys/{key}',
    async buildInput(user) {
      await user
        .post('/fundings', { amountAud: '200' })
        .set('Idempotency-Key', 'key-1')
        .expect(201);
      return { path: { key: 'key-1' } };
    },
  },
];
