import { describe, expect, it } from 'vitest';
import { grantOperatorRole } from '../../src/modules/identity/users/service.js';
import { makeComplaint } from '../support/cases.js';
import { createFunding } from '../support/fundings.js';
import { createOtcRequest, sendOtcQuote } from '../support/otc.js';
import { startTestServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';

const { context, createApprovedUser, createOperator } = await startTestServer();

describe('an operator', () => {
  it('cannot recheck their own transfer', async () => {
    const operator = await createOperator({ balances: { AUD: '100' }, kycStatus: 'approved' });
    const { id } = await sendTransfer(operator, { sendAud: '100' });

    const { body } = await operator.post(`/operator/transfers/${id}/recheck`);

    expect(body.code).toBe('own_transfer');
  });

  it('cannot recheck their own top-up', async () => {
    const operator = await createOperator();
    const { id } = await createFunding(operator);

    const { body } = await operator.post(`/operator/fundings/${id}/recheck`);

    expect(body.code).toBe('own_case');
  });

  it('cannot add a note to a case about themselves', async () => {
    const operator = await createOperator();
    const { id } = await makeComplaint(operator);

    const { body } = await operator.post(`/operator/cases/${id}/notes`, { text: 'Justified' });

    expect(body.code).toBe('own_case');
  });

  it.each([
    ['price', sendOtcQuote],
    ['decline', (operator, { id }) => operator.post(`/operator/otc/${id}/decline`)],
  ])('cannot %s an OTC request that they made as a customer', async (_action, sendDecision) => {
    const user = await createApprovedUser();
    const request = await createOtcRequest(user);
    await grantOperatorRole(context, user.email);

    const { body } = await sendDecision(user, request);

    expect(body.code).toBe('own_case');
  });
});
