import { describe, expect, it } from 'vitest';
import { openCase } from '../../src/modules/core/cases/service.js';
import { listCases, openStuckPayoutCase, requestCaseResolution } from '../support/cases.js';
import { submitKyc } from '../support/kyc.js';
import { createOtcRequest, quoteOtcRequest } from '../support/otc.js';
import { startIsolatedServer, startTestServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';
import { getWallet } from '../support/wallets.js';

const server = await startTestServer();
const { context, createApprovedUser, createOperator, createUser, runJobs } = server;
const operator = await createOperator();

async function createCase(attributes) {
  const customer = await createApprovedUser({ balances: { AUD: '100' }, ...attributes });
  return { customer, staffCase: await openStuckPayoutCase(server, customer) };
}

describe('a case', () => {
  it('shows its number, customer, subject and outcomes', async () => {
    const { customer, staffCase } = await createCase();

    const { body } = await operator.get(`/operator/cases/${staffCase.id}`).expect(200);

    expect(body).toMatchObject({
      number: expect.stringMatching(/^C-\d{6}$/),
      status: 'open',
      customer: { email: customer.email },
      subject: { sendAud: '100.00' },
      outcomes: ['paid_out', 'refunded'],
    });
  });

  it('is opened once per type and subject', async () => {
    const { customer, staffCase } = await createCase();

    await openCase(context, staffCase);

    expect(await listCases(operator, customer)).toMatchObject([{ id: staffCase.id }]);
  });

  it('keeps notes in order, with their author', async () => {
    const path = `/operator/cases/${(await createCase()).staffCase.id}/notes`;
    await operator.post(path, { text: ' Called the provider ' }).expect(200);

    const { body } = await operator.post(path, { text: 'No answer' }).expect(200);

    expect(body.notes).toMatchObject([
      { text: 'Called the provider', authorEmail: operator.email },
      { text: 'No answer' },
    ]);
  });

  it('stores a retried note once', async () => {
    const path = `/operator/cases/${(await createCase()).staffCase.id}/notes`;
    await operator.post(path, { text: 'No answer' }).expect(200);

    const { body } = await operator.post(path, { text: 'No answer' }).expect(200);

    expect(body.notes).toMatchObject([{ text: 'No answer' }]);
  });

  it('is in its queue until it is resolved', async () => {
    const { customer, staffCase } = await createCase();
    const query = { queue: 'stuck_transfers', customerId: customer.id };
    const listQueue = async () => (await operator.get('/operator/cases').query(query)).body.items;
    expect(await listQueue()).toMatchObject([{ id: staffCase.id }]);

    await requestCaseResolution(operator, staffCase, 'refunded').expect(200);

    expect(await listQueue()).toEqual([]);
  });
});

describe('resolving a case', () => {
  it('runs the handler of the outcome, and audits the decision', async () => {
    const { customer, staffCase } = await createCase();

    const { body } = await requestCaseResolution(operator, staffCase, 'refunded').expect(200);

    expect(body).toMatchObject({
      outcome: 'refunded',
      closedByEmail: operator.email,
      outcomes: [],
    });
    expect(await getWallet(customer, 'AUD')).toMatchObject({ available: '100.00' });
    const auditLog = await operator.get('/operator/audit-log').query({ customerId: customer.id });
    expect(auditLog.body.items).toMatchObject([
      { action: 'case_resolved', details: { number: body.number, outcome: 'refunded' } },
    ]);
  });

  it('takes exactly one of two concurrent decisions', async () => {
    const { staffCase } = await createCase();

    const responses = await Promise.all(
      ['paid_out', 'refunded'].map((outcome) =>
        requestCaseResolution(operator, staffCase, outcome),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.each(['approved', 'constructor'])('refuses the unlisted outcome %s', async (outcome) => {
    const { body } = await requestCaseResolution(operator, (await createCase()).staffCase, outcome);

    expect(body).toMatchObject({ code: 'invalid_request', params: { field: 'outcome' } });
  });

  it('is refused to the operator whom the case is about', async () => {
    const { customer, staffCase } = await createCase({ role: 'operator' });

    expect((await requestCaseResolution(customer, staffCase, 'refunded')).body.code).toBe(
      'own_case',
    );
  });
});

describe('a case with its own decision routes', () => {
  it('closes when a verification is approved', async () => {
    const customer = await createUser();
    const submission = await submitKyc(customer);

    await operator.post(`/operator/kyc/${submission.id}/approve`).expect(200);

    expect(await listCases(operator, customer)).toMatchObject([
      { type: 'verification', outcome: 'approved', closedByEmail: operator.email },
    ]);
  });

  it('closes when a flagged transfer is released', async () => {
    const customer = await createApprovedUser({ balances: { AUD: '10000' } });
    const transfer = await sendTransfer(customer, { sendAud: '10000' });

    await operator.post(`/operator/transfers/${transfer.id}/release`).expect(200);

    expect(await listCases(operator, customer)).toMatchObject([
      { type: 'flagged_transfer', outcome: 'released', closedByEmail: operator.email },
    ]);
  });

  it('closes when an OTC request is priced', async () => {
    const customer = await createApprovedUser({ balances: { AUD: '70000' } });
    await runJobs();

    await quoteOtcRequest(operator, await createOtcRequest(customer));

    expect(await listCases(operator, customer)).toMatchObject([{ outcome: 'quoted' }]);
  });

  it('is overdue when an OTC request lapses, and closes at the next job run', async () => {
    const isolated = await startIsolatedServer();
    const customer = await isolated.createApprovedUser({ balances: { AUD: '70000' } });
    await createOtcRequest(customer);
    isolated.clock.advanceBy({ hours: 24 });
    const reviewer = await isolated.createOperator();
    expect(await listCases(reviewer, customer)).toMatchObject([{ isOverdue: true }]);

    await isolated.runJobs();

    expect(await listCases(reviewer, customer)).toMatchObject([{ outcome: 'expired' }]);
  });
});
