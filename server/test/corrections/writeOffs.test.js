import { afterEach, describe, expect, it } from 'vitest';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { createChargebackSteps } from '../fundings/chargebackSteps.js';
import { listCases, requestCaseResolution } from '../support/cases.js';
import { listNotificationTypes } from '../support/notifications.js';
import { measurePlatformChanges } from '../support/platformAccounts.js';
import { startTestServer } from '../support/testServer.js';
import { sendAndPayOut } from '../support/transfers.js';
import { getAvailableBalance } from '../support/wallets.js';

const server = await startTestServer();
const { clock, context, createApprovedUser, createOperator } = server;
const { payByCard, setDisputeStatus } = createChargebackSteps(server);

afterEach(async () => {
  expect(await findLedgerDifferences(context)).toEqual([]);
});

/** Creates a customer who sent AUD 150 of a top-up of AUD 200 that was then charged back. */
async function createDebtor() {
  const user = await createApprovedUser();
  const funding = await payByCard(user, '200');
  await sendAndPayOut(server, user, { sendAud: '150' });
  await setDisputeStatus(funding, 'lost');
  return { user, funding };
}

/** Reads as a new operator, since the tests move the clock past the end of a session. */
async function listDebtCases(user) {
  const cases = await listCases(await createOperator(), user);
  return cases.filter(({ type }) => type === 'unpaid_debt');
}

async function createDebtCase() {
  const debtor = await createDebtor();
  clock.advanceBy({ days: 7 });
  const [staffCase] = await listDebtCases(debtor.user);
  return { ...debtor, staffCase, operator: await createOperator() };
}

async function createWriteOff() {
  const debtCase = await createDebtCase();
  await requestCaseResolution(debtCase.operator, debtCase.staffCase, 'written_off').expect(200);
  return debtCase;
}

describe('the case of a debt', () => {
  it('opens after 7 days', async () => {
    const { user } = await createDebtor();
    clock.advanceBy({ days: 6 });
    expect(await listDebtCases(user)).toEqual([]);

    clock.advanceBy({ days: 1 });

    expect(await listDebtCases(user)).toMatchObject([{ details: { amountAud: '150.00' } }]);
  });

  it.each([
    ['100', { status: 'open', details: { amountAud: '50.00' } }],
    ['150', { status: 'closed', outcome: 'repaid' }],
  ])('follows a repayment of AUD %s', async (amountAud, expectedCase) => {
    const { user } = await createDebtCase();

    await payByCard(user, amountAud);

    expect(await listDebtCases(user)).toMatchObject([expectedCase]);
  });

  it('opens again 30 days after it was deferred', async () => {
    const { user, operator, staffCase } = await createDebtCase();
    await requestCaseResolution(operator, staffCase, 'deferred').expect(200);
    clock.advanceBy({ days: 29 });
    expect(await listDebtCases(user)).toHaveLength(1);

    clock.advanceBy({ days: 1 });

    expect(await listDebtCases(user)).toMatchObject([{ status: 'open' }, { outcome: 'deferred' }]);
  });
});

describe('a write-off', () => {
  it("moves the debt to the platform's losses", async () => {
    const { operator, staffCase } = await createDebtCase();

    const changes = await measurePlatformChanges(server, () =>
      requestCaseResolution(operator, staffCase, 'written_off').expect(200),
    );

    expect(changes).toEqual({ receivable: '150', losses: '-150' });
  });

  it('is audited with its amount and reason', async () => {
    const { operator } = await createWriteOff();

    const { body } = await operator.get('/operator/audit-log').expect(200);

    expect(body.items[0]).toMatchObject({
      operatorId: operator.id,
      details: { outcome: 'written_off', amountAud: '150.00', reason: 'Confirmed by phone' },
    });
  });

  it('is announced to the customer', async () => {
    const { user } = await createWriteOff();

    expect(await listNotificationTypes(user)).toContain('chargeback_written_off');
  });

  it('lets the customer close their account once it is unfrozen', async () => {
    const { user, operator } = await createWriteOff();

    await operator.post(`/operator/customers/${user.id}/unfreeze`).expect(200);

    await user.delete('/me').expect(204);
  });

  it('is recovered if its dispute is won, so the customer gets back only what they paid', async () => {
    const { user, funding } = await createWriteOff();

    const changes = await measurePlatformChanges(server, () => setDisputeStatus(funding, 'won'));

    expect(changes).toEqual({ funding: '-200', losses: '150' });
    expect(await getAvailableBalance(user, 'AUD')).toBe('50.00');
  });

  it('is not recovered from a later dispute', async () => {
    const { user, operator } = await createWriteOff();
    await operator.post(`/operator/customers/${user.id}/unfreeze`).expect(200);
    clock.advanceBy({ days: 1 });
    const laterFunding = await payByCard(user, '80');
    await setDisputeStatus(laterFunding, 'open');

    await setDisputeStatus(laterFunding, 'won');

    expect(await getAvailableBalance(user, 'AUD')).toBe('80.00');
  });
});
