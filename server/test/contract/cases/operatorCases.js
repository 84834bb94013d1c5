import { listTimelineEvents } from '../../../src/modules/operations/customers/timeline.js';
import { makeComplaint, openStuckPayoutCase } from '../../support/cases.js';
import { createFunding } from '../../support/fundings.js';
import { NEW_ADDRESS, submitKyc } from '../../support/kyc.js';
import { createOtcRequest } from '../../support/otc.js';
import { enableSecondFactor } from '../../support/security.js';
import { sendAndPayOut, sendTransfer } from '../../support/transfers.js';
import { withResource } from './resourceCases.js';

const REASON = { reason: 'Requested by phone' };
const REFUND = { outcome: 'refunded', ...REASON };

const withCustomer = (body) => withResource((user) => user, body);
const withOtcRequest = (body) => withResource((user) => createOtcRequest(user), body);
const withTransfer = (sendAud, body) =>
  withResource((user) => sendTransfer(user, { sendAud }), body);
const withCase = (body) => withResource((user, server) => openStuckPayoutCase(server, user), body);
const withSubmission = (body) =>
  withResource(async (_user, server) => submitKyc(await server.createUser()), body);

const sendPaidTransfer = (user, server) => sendAndPayOut(server, user, { sendAud: '100' });

async function createTransferReport(user, server) {
  await sendPaidTransfer(user, server);
  const operator = await server.createOperator();
  return (await operator.post('/operator/transfer-reports').expect(201)).body;
}

async function addSecondFactor(user, server) {
  await enableSecondFactor(server, user);
  return user;
}

async function buildTimelineEventInput(user, { context }) {
  await createFunding(user);
  const { items } = await listTimelineEvents(context, { customerId: user.id, limit: 1 });
  return { path: { id: user.id, eventId: items[0].id } };
}

/** Requests that an operator sends. The user of each case is the customer concerned. */
export const operatorCases = [
  { name: 'GET /operator/queues' },
  { name: 'GET /operator/cases' },
  { name: 'GET /operator/cases/{id}', buildInput: withCase() },
  {
    name: 'POST /operator/cases/{id}/notes',
    buildInput: withCase({ text: 'Called the provider' }),
  },
  {
    name: 'POST /operator/cases/{id}/replies',
    async buildInput(_user, server) {
      const { id } = await makeComplaint(await server.createUser());
      return { path: { id }, body: { text: 'We are looking into it.' } };
    },
  },
  { name: 'POST /operator/cases/{id}/resolve', buildInput: withCase(REFUND) },
  { name: 'POST /operator/screenings', buildInput: () => ({ body: { name: 'Grace Wanjiru' } }) },
  {
    name: 'POST /operator/suspicious-matters',
    buildInput: ({ id }) => ({ body: { customerId: id, ...REASON } }),
  },
  { name: 'GET /operator/unreported-transfers' },
  { name: 'GET /operator/transfer-reports' },
  {
    name: 'POST /operator/transfer-reports',
    async buildInput(user, server) {
      await sendPaidTransfer(user, server);
    },
  },
  {
    name: 'GET /operator/transfer-reports/{id}/file',
    buildInput: withResource(createTransferReport),
  },
  { name: 'GET /operator/reconciliation' },
  { name: 'GET /operator/reconciliation/file' },
  { name: 'GET /operator/positions' },
  { name: 'GET /operator/audit-log' },
  { name: 'GET /operator/customers', buildInput: ({ email }) => ({ query: { query: email } }) },
  { name: 'GET /operator/customers/{id}', buildInput: withCustomer() },
  { name: 'POST /operator/customers/{id}/freeze', buildInput: withCustomer(REASON) },
  { name: 'POST /operator/customers/{id}/unfreeze', buildInput: withCustomer(REASON) },
  { name: 'GET /operator/customers/{id}/identity', buildInput: withCustomer() },
  { name: 'GET /operator/customers/{id}/timeline', buildInput: withCustomer() },
  { name: 'GET /operator/customers/{id}/timeline/{eventId}', buildInput: buildTimelineEventInput },
  { name: 'GET /operator/customers/{id}/devices', buildInput: withCustomer() },
  { name: 'GET /operator/customers/{id}/notes', buildInput: withCustomer() },
  { name: 'POST /operator/customers/{id}/notes', buildInput: withCustomer({ text: 'Called us' }) },
  { name: 'POST /operator/customers/{id}/sign-out', buildInput: withCustomer(REASON) },
  {
    name: 'POST /operator/customers/{id}/correct-email',
    buildInput: ({ id, email }) => ({ path: { id }, body: { email: `new.${email}`, ...REASON } }),
  },
  {
    name: 'POST /operator/customers/{id}/correct-address',
    buildInput: withCustomer({ address: NEW_ADDRESS, ...REASON }),
  },
  {
    name: 'POST /operator/customers/{id}/reset-second-factor',
    buildInput: withResource(addSecondFactor, REASON),
  },
  { name: 'POST /operator/transfers/{id}/recall', buildInput: withTransfer('100', REASON) },
  {
    name: 'POST /operator/fundings/{id}/recheck',
    buildInput: withResource((user) => createFunding(user)),
  },
  { name: 'GET /operator/kyc' },
  { name: 'GET /operator/kyc/{id}', buildInput: withSubmission() },
  { name: 'POST /operator/kyc/{id}/approve', buildInput: withSubmission() },
  { name: 'POST /operator/kyc/{id}/reject', buildInput: withSubmission(REASON) },
  { name: 'GET /operator/transfers' },
  { name: 'GET /operator/transfers/{id}', buildInput: withTransfer('100') },
  { name: 'POST /operator/transfers/{id}/recheck', buildInput: withTransfer('100') },
  { name: 'POST /operator/transfers/{id}/resolve', buildInput: withTransfer('100', REFUND) },
  {
    name: 'POST /operator/transfers/{id}/return',
    buildInput: withResource(sendPaidTransfer, REASON),
  },
  { name: 'POST /operator/transfers/{id}/release', buildInput: withTransfer('10000') },
  { name: 'POST /operator/transfers/{id}/refund', buildInput: withTransfer('10000', REASON) },
  { name: 'GET /operator/otc' },
  { name: 'GET /operator/otc/{id}', buildInput: withOtcRequest() },
  { name: 'POST /operator/otc/{id}/quote', buildInput: withOtcRequest({ quotedPrice: '100100' }) },
  { name: 'POST /operator/otc/{id}/decline', buildInput: withOtcRequest(REASON) },
  { name: 'PUT /operator/prices/EPT', buildInput: () => ({ body: { aud: '0.45' } }) },
  { name: 'GET /operator/prices/EPT/limits' },
  {
    name: 'DELETE /operator/interest-rates/{asset}/{effectiveFrom}',
    buildInput: () => ({ path: { asset: 'XRP', effectiveFrom: '2026-07-01' } }),
  },
  { name: 'GET /operator/interest-rates' },
  {
    name: 'POST /operator/interest-rates',
    buildInput: () => ({ body: { asset: 'XRP', aprPct: '3' } }),
  },
];
