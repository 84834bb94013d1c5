import { describe, expect, it } from 'vitest';
import { executeStatement, sql } from '../../src/db/sql.js';
import { START_TIME, startTestServer } from '../support/testServer.js';

const { context, clock, createOperator, createUser } = await startTestServer();
const operator = await createOperator();

const postAction = ({ id }, action, body) =>
  operator.post(`/operator/customers/${id}/${action}`, body).expect(200);

async function readAuditLog(query) {
  return (await operator.get('/operator/audit-log').query(query).expect(200)).body;
}

describe('audit log', () => {
  it('names the operator, the customer, the reason and the time', async () => {
    const customer = await createUser();
    await postAction(customer, 'freeze', { reason: ' Phone reported stolen ' });

    const { items } = await readAuditLog({ limit: 1 });

    expect(items).toMatchObject([
      {
        action: 'account_frozen',
        operatorEmail: operator.email,
        customerEmail: customer.email,
        details: { reason: 'Phone reported stolen' },
        createdAt: START_TIME,
      },
    ]);
  });

  it('lists an action that concerns no customer', async () => {
    await operator.put('/operator/prices/EPT', { aud: '0.45' }).expect(200);

    const { items } = await readAuditLog({ limit: 1 });

    expect(items).toMatchObject([{ action: 'price_set', customerEmail: null }]);
  });

  it('filters by customer', async () => {
    const customer = await createUser();
    await postAction(customer, 'freeze');
    await postAction(await createUser(), 'freeze');

    const { items } = await readAuditLog({ customerId: customer.id });

    expect(items).toMatchObject([{ customerId: customer.id }]);
  });

  it('filters by operator, topic and Sydney date together', async () => {
    const otherOperator = await createOperator();
    const { id } = await createUser();
    await otherOperator.post(`/operator/customers/${id}/freeze`).expect(200);
    clock.freezeAt('2026-06-02T00:00:00+10:00');
    await otherOperator.put('/operator/prices/EPT', { aud: '0.45' }).expect(200);
    await otherOperator.post(`/operator/customers/${id}/unfreeze`).expect(200);
    await postAction({ id }, 'freeze');

    const filter = { operatorId: otherOperator.id, topic: 'account', date: '2026-06-02' };
    const { items } = await readAuditLog(filter);

    expect(items).toMatchObject([{ action: 'account_unfrozen' }]);
  });

  it('pages from the newest entry to the oldest', async () => {
    const customer = await createUser();
    await postAction(customer, 'freeze');
    await postAction(customer, 'unfreeze');
    const query = { customerId: customer.id, limit: 1 };

    const firstPage = await readAuditLog(query);
    const secondPage = await readAuditLog({ ...query, cursor: firstPage.nextCursor });

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ action: 'account_unfrozen' }] },
      { items: [{ action: 'account_frozen' }], nextCursor: null },
    ]);
  });

  it.each([
    ['an update', sql`UPDATE audit_entries SET details = '{}'`],
    ['a deletion', sql`DELETE FROM audit_entries`],
  ])('refuses %s', async (_name, statement) => {
    await expect(executeStatement(context, statement)).rejects.toThrow('append-only');
  });
});
