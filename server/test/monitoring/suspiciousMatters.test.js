import { describe, expect, it } from 'vitest';
import { listCases, requestCaseResolution } from '../support/cases.js';
import { startTestServer } from '../support/testServer.js';
import { sendAndPayOut } from '../support/transfers.js';

const server = await startTestServer();
const { clock, createApprovedUser, createOperator } = server;
const operator = await createOperator();

function requestMatter({ id: customerId }, reason = 'Sends for other people') {
  return operator.post('/operator/suspicious-matters', { customerId, reason });
}

const openMatter = async (...input) => (await requestMatter(...input).expect(201)).body;

describe('a suspicious matter', () => {
  it('is due in 3 business days, counted in Sydney', async () => {
    // Thursday in Sydney, and Wednesday in UTC.
    clock.freezeAt('2026-06-03T23:00:00.000Z');

    const staffCase = await openMatter(await createApprovedUser());

    expect(staffCase).toMatchObject({
      queue: 'suspicious_matters',
      dueAt: '2026-06-08T23:00:00.000Z',
      notes: [{ text: 'Sends for other people', authorEmail: operator.email }],
    });
  });

  it('keeps its deadline when a second suspicion is added', async () => {
    const customer = await createApprovedUser();
    const { id, dueAt } = await openMatter(customer, 'First');
    clock.advanceBy({ days: 1 });

    const staffCase = await openMatter(customer, 'Second');

    expect(staffCase).toMatchObject({ id, dueAt, notes: [{ text: 'First' }, { text: 'Second' }] });
  });

  it('closes as reported only with a report number', async () => {
    const staffCase = await openMatter(await createApprovedUser());
    const refusal = await requestCaseResolution(operator, staffCase, 'reported').expect(400);

    const { body } = await operator.post(`/operator/cases/${staffCase.id}/resolve`, {
      outcome: 'reported',
      reason: 'Lodged today',
      reportNumber: ' SMR 48213 ',
    });

    expect(refusal.body.params.field).toBe('reportNumber');
    expect(body).toMatchObject({ outcome: 'reported', details: { reportNumber: 'SMR 48213' } });
  });

  it('is opened by escalating a monitoring case', async () => {
    const sender = await createApprovedUser({ balances: { AUD: '10000' } });
    await sendAndPayOut(server, sender, { sendAud: '5000' });
    await sendAndPayOut(server, sender, { sendAud: '5000' });
    const [monitoringCase] = await listCases(operator, sender);

    await requestCaseResolution(operator, monitoringCase, 'escalated').expect(200);

    expect(await listCases(operator, sender)).toMatchObject([
      { type: 'suspicious_matter', status: 'open', details: { sourceCaseId: monitoringCase.id } },
      { outcome: 'escalated' },
    ]);
  });

  it('cannot be about the operator who opens it', async () => {
    expect((await requestMatter(operator).expect(422)).body.code).toBe('own_case');
  });
});
