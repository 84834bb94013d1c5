import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { queryRows, sql } from '../../src/db/sql.js';
import { submitKyc } from '../support/kyc.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, createUser, createOperator } = await startTestServer();
const operator = await createOperator();

async function listQueuedIds() {
  const { body } = await operator.get('/operator/kyc').expect(200);
  return body.items.map((submission) => submission.id);
}

async function getSubmission(submissionId) {
  const { body } = await operator.get(`/operator/kyc/${submissionId}`).expect(200);
  return body;
}

describe('the KYC queue', () => {
  it('lists pending submissions oldest first', async () => {
    const first = await submitKyc(await createUser());
    const second = await submitKyc(await createUser());

    expect((await listQueuedIds()).slice(-2)).toEqual([first.id, second.id]);
  });

  it('drops a decided submission', async () => {
    const { id } = await submitKyc(await createUser());

    await operator.post(`/operator/kyc/${id}/approve`).expect(200);

    expect(await listQueuedIds()).not.toContain(id);
  });

  it('shows the decrypted document number', async () => {
    const { id } = await submitKyc(await createUser(), { docNumber: 'ak 0123456' });

    expect((await getSubmission(id)).docNumber).toBe('AK0123456');
  });

  it.each([
    [5, 300],
    [-5, 0],
  ])('shows the waiting time at %i minutes as %i seconds', async (minutes, expectedSeconds) => {
    const { id } = await submitKyc(await createUser());
    clock.advanceBy({ minutes });

    expect((await getSubmission(id)).ageSeconds).toBe(expectedSeconds);
  });

  it('shows another account that typed the same document differently', async () => {
    const otherUser = await createUser();
    await submitKyc(otherUser, { docNumber: 'PB7654321' });

    const { id } = await submitKyc(await createUser(), { docNumber: 'pb 765-4321' });

    expect((await getSubmission(id)).duplicateCustomers).toMatchObject([
      { email: otherUser.email },
    ]);
  });

  it("does not count the customer's own earlier submission as a duplicate", async () => {
    const user = await createUser();
    const rejected = await submitKyc(user, { docNumber: 'PC1112223' });
    await operator.post(`/operator/kyc/${rejected.id}/reject`, { reason: 'Typo' }).expect(200);

    const { id } = await submitKyc(user, { docNumber: 'PC1112223' });

    expect((await getSubmission(id)).duplicateCustomers).toEqual([]);
  });
});

describe.each([
  { action: 'approve', kycStatus: 'approved', kycRejectReason: null },
  { action: 'reject', kycStatus: 'rejected', kycRejectReason: 'The passport has expired.' },
])('POST /operator/kyc/{id}/$action', ({ action, kycStatus, kycRejectReason }) => {
  const requestBody = kycRejectReason ? { reason: kycRejectReason } : undefined;
  const sendDecision = (client, id) => client.post(`/operator/kyc/${id}/${action}`, requestBody);

  async function createDecidedUser() {
    const user = await createUser();
    const { id } = await submitKyc(user);
    await sendDecision(operator, id).expect(200);
    return user;
  }

  it("sets the customer's status and reason", async () => {
    const user = await createDecidedUser();

    const { body } = await user.get('/me').expect(200);

    expect(body).toMatchObject({ kycStatus, kycRejectReason });
  });

  it('notifies the customer', async () => {
    const user = await createDecidedUser();

    const rows = await queryRows(
      context,
      sql`SELECT type FROM notifications WHERE user_id = ${user.id}`,
    );

    expect(rows).toEqual([{ type: `kyc_${kycStatus}` }]);
  });

  it('writes the audit log', async () => {
    const user = await createDecidedUser();

    const rows = await queryRows(
      context,
      sql`SELECT operator_id, action FROM audit_entries WHERE customer_id = ${user.id}`,
    );

    expect(rows).toEqual([{ operatorId: operator.id, action: `kyc_${kycStatus}` }]);
  });

  it("refuses the operator's own submission", async () => {
    const applicant = await createOperator();
    const { id } = await submitKyc(applicant);

    const { body } = await sendDecision(applicant, id).expect(422);

    expect(body.code).toBe('own_kyc_submission');
  });

  it('refuses the submission of a closed account', async () => {
    const user = await createUser();
    const { id } = await submitKyc(user);
    await user.delete('/me').expect(204);

    expect((await sendDecision(operator, id)).body.code).toBe('account_closed');
  });

  it('responds with 404 for an unknown submission', async () => {
    const { body } = await sendDecision(operator, randomUUID()).expect(404);

    expect(body.code).toBe('not_found');
  });
});

it('refuses a rejection with a blank reason', async () => {
  const { id } = await submitKyc(await createUser());

  const { body } = await operator.post(`/operator/kyc/${id}/reject`, { reason: ' ' }).expect(400);

  expect(body.params.field).toBe('reason');
});

it('applies exactly one of two concurrent decisions', async () => {
  const { id } = await submitKyc(await createUser());

  const responses = await Promise.all([
    operator.post(`/operator/kyc/${id}/approve`),
    operator.post(`/operator/kyc/${id}/reject`, { reason: 'Unreadable' }),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

describe('an identity check', () => {
  it('shows the issuer of the document and earlier rejections', async () => {
    const user = await createUser();
    const rejected = await submitKyc(user);
    await operator.post(`/operator/kyc/${rejected.id}/reject`, { reason: 'Wrong name' });

    const { id } = await submitKyc(user, { docIssuer: ' Sierra  Leone ' });

    expect(await getSubmission(id)).toMatchObject({
      docIssuer: 'Sierra Leone',
      earlierRejections: [{ id: rejected.id, reason: 'Wrong name' }],
    });
  });

  it('records how it was verified', async () => {
    const { id } = await submitKyc(await createUser());

    await operator.post(`/operator/kyc/${id}/approve`, { verificationMethod: 'original' });

    expect((await getSubmission(id)).verificationMethod).toBe('original');
  });

  it('is audited each time that it is viewed', async () => {
    const { id, userId } = await submitKyc(await createUser());

    await getSubmission(id);
    await getSubmission(id);

    const { body } = await operator.get('/operator/audit-log').query({ customerId: userId });
    const entry = { action: 'kyc_viewed', operatorId: operator.id, resourceId: id };
    expect(body.items).toMatchObject([entry, entry]);
  });

  it.each([
    [59, 1],
    [60, 2],
  ])(
    'in a queue that is read again after %i minutes has %i audit entries',
    async (minutes, count) => {
      const { id, userId } = await submitKyc(await createUser());
      const reviewer = await createOperator();

      await reviewer.get('/operator/kyc').expect(200);
      clock.advanceBy({ minutes });
      await reviewer.get('/operator/kyc').expect(200);

      const { body } = await reviewer.get('/operator/audit-log').query({ customerId: userId });
      const entry = { action: 'kyc_viewed', operatorId: reviewer.id, resourceId: id };
      expect(body.items).toMatchObject(Array(count).fill(entry));
    },
  );
});
