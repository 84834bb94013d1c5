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

describe('an operator who is the subject of a suspicious matter', () => {
  async function createSuspect() {
    const [suspect, reporter] = [await createOperator(), await createOperator()];
    const { body: matter } = await reporter
      .post('/operator/suspicious-matters', { customerId: suspect.id, reason: 'Splits transfers' })
      .expect(201);
    return { suspect, reporter, matter };
  }

  const listItems = async (operator, path) => (await operator.get(path).expect(200)).body.items;

  it.each(['/operator/cases', '/operator/cases?queue=suspicious_matters'])(
    'does not see it in %s',
    async (path) => {
      const { suspect, reporter, matter } = await createSuspect();
      const listedMatter = expect.objectContaining({ id: matter.id });

      expect(await listItems(reporter, path)).toContainEqual(listedMatter);
      expect(await listItems(suspect, path)).not.toContainEqual(listedMatter);
    },
  );

  it('does not see it in the size of its queue', async () => {
    const { suspect, reporter } = await createSuspect();
    const getQueueSize = async (operator) =>
      (await listItems(operator, '/operator/queues')).find(
        ({ name }) => name === 'suspicious_matters',
      ).count;

    expect(await getQueueSize(suspect)).toBe((await getQueueSize(reporter)) - 1);
  });

  it('cannot open it', async () => {
    const { suspect, matter } = await createSuspect();

    expect((await suspect.get(`/operator/cases/${matter.id}`)).body.code).toBe('not_found');
  });

  it('does not see it in the audit log', async () => {
    const { suspect, reporter } = await createSuspect();
    const path = `/operator/audit-log?customerId=${suspect.id}`;

    expect(await listItems(reporter, path)).toHaveLength(1);
    expect(await listItems(suspect, path)).toEqual([]);
  });

  it.each(['', '/timeline', '/notes'])('cannot read their customer page%s', async (subpath) => {
    const { suspect } = await createSuspect();

    const { body } = await suspect.get(`/operator/customers/${suspect.id.toUpperCase()}${subpath}`);

    expect(body.code).toBe('own_account');
  });
});
