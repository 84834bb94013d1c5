import { openTransferCase } from '../../src/modules/sending/transfers/escalation.js';
import { sendTransfer } from './transfers.js';

/** Sends AUD 100 and opens its case at once, without moving the clock. */
export async function openStuckPayoutCase({ context }, sender) {
  return openTransferCase(context, 'stuck_payout', await sendTransfer(sender, { sendAud: '100' }));
}

/** Lists the open and closed cases about `customer`, newest first. */
export async function listCases(operator, customer) {
  const query = { customerId: customer.id };
  return (await operator.get('/operator/cases').query(query).expect(200)).body.items;
}

export function requestCaseResolution(operator, staffCase, outcome) {
  const decision = { outcome, reason: 'Confirmed by phone' };
  return operator.post(`/operator/cases/${staffCase.id}/resolve`, decision);
}

export async function makeComplaint(customer, text = 'The fee was not what I expected.') {
  return (await customer.post('/cases', { type: 'complaint', text }).expect(201)).body;
}

export function buildProblemReport(resourceType, { id: resourceId }, text = 'It has not arrived.') {
  return { type: 'problem_report', resourceType, resourceId, text };
}
