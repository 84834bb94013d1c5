import { afterEach, describe, expect, it } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { listCases, requestCaseResolution } from '../support/cases.js';
import { createCardFundedUser } from '../support/closure.js';
import { getFunding, startCheckout } from '../support/fundings.js';
import { measurePlatformChanges } from '../support/platformAccounts.js';
import { startTestServer } from '../support/testServer.js';
import { getAvailableBalance, getWallet } from '../support/wallets.js';

const testServer = await startTestServer({ logger: createLogger({ level: 'silent' }) });
const { clock, context, createOperator, gateways, runJobs } = testServer;
const operator = await createOperator();

afterEach(async () => {
  expect(await findLedgerDifferences(context)).toEqual([]);
});

async function getLatestCase(user) {
  const [{ id }] = await listCases(operator, user);
  return (await operator.get(`/operator/cases/${id}`).expect(200)).body;
}

async function resolveLatestCase(user, outcome) {
  await requestCaseResolution(operator, await getLatestCase(user), outcome).expect(200);
}

describe('a payment of another amount', () => {
  async function payMismatchedAmount() {
    const checkout = await startCheckout(testServer);
    gateways.funding.approvePayment(checkout.processorRef, '150.00');
    await runJobs();
    return checkout;
  }

  it("waits for staff, who see the processor's response", async () => {
    const { user, id } = await payMismatchedAmount();

    expect((await getFunding(user, id)).stage).toBe('under_review');
    expect(await getLatestCase(user)).toMatchObject({
      type: 'mismatched_funding',
      subject: { amountAud: '200.00', processorResponse: { summary: 'succeeded: AUD 150.00' } },
    });
  });

  it('is credited with the amount that the processor took', async () => {
    const { user } = await payMismatchedAmount();

    await resolveLatestCase(user, 'credited');

    expect(await getAvailableBalance(user, 'AUD')).toBe('150.00');
    const { body } = await user.get('/activity');
    expect(body.items).toMatchObject([{ amount: '150.00', status: 'succeeded' }]);
  });

  it('stays failed once staff have failed it', async () => {
    const { user, id } = await payMismatchedAmount();

    await resolveLatestCase(user, 'failed');
    await runJobs();

    expect((await getFunding(user, id)).failureCause).toBe('reviewed');
    expect(await listCases(operator, user)).toMatchObject([{ status: 'closed' }]);
  });
});

describe('a payment without a final status after an hour', () => {
  async function abandonChallenge() {
    const checkout = await startCheckout(testServer);
    gateways.funding.challengePayment(checkout.processorRef);
    clock.advanceBy({ hours: 1 });
    await runJobs();
    return checkout;
  }

  it('leaves the queue when the processor responds', async () => {
    const { user, processorRef } = await abandonChallenge();

    gateways.funding.approvePayment(processorRef);
    await runJobs();

    expect(await listCases(operator, user)).toMatchObject([
      { type: 'unconfirmed_funding', outcome: 'credited', closedByEmail: null },
    ]);
  });

  it('is reported if it is declined after staff credited it', async () => {
    const { user, processorRef } = await abandonChallenge();
    await resolveLatestCase(user, 'credited');

    gateways.funding.declinePayment(processorRef);
    await runJobs();

    expect(await getLatestCase(user)).toMatchObject({
      type: 'contradicted_funding',
      status: 'open',
    });
  });

  it.each([
    ['debited', '0.00'],
    ['absorbed', '200.00'],
  ])('is %s after that decline, until the bank approves it late', async (outcome, availableAud) => {
    const { user, processorRef } = await abandonChallenge();
    await resolveLatestCase(user, 'credited');
    gateways.funding.declinePayment(processorRef);
    await runJobs();

    const changes = await measurePlatformChanges(testServer, async () => {
      await resolveLatestCase(user, outcome);
      expect(await getAvailableBalance(user, 'AUD')).toBe(availableAud);

      gateways.funding.approvePayment(processorRef);
      clock.advanceBy({ minutes: 2 });
      await runJobs();
    });

    expect(changes).toEqual({});
    expect(await getAvailableBalance(user, 'AUD')).toBe('200.00');
  });

  it('can be credited if it succeeds after staff failed it', async () => {
    const { user, processorRef } = await abandonChallenge();
    await resolveLatestCase(user, 'failed');
    gateways.funding.approvePayment(processorRef);
    await runJobs();

    await resolveLatestCase(user, 'credited');

    expect(await getAvailableBalance(user, 'AUD')).toBe('200.00');
  });
});

it('opens a case for a payment that succeeds after its account has closed', async () => {
  const { user, id, processorRef } = await startCheckout(testServer);
  await user.post(`/fundings/${id}/cancel`).expect(200);
  await user.delete('/me').expect(204);

  gateways.funding.approvePayment(processorRef);
  await runJobs();

  expect(await getLatestCase(user)).toMatchObject({
    type: 'late_funding',
    subject: { status: 'failed' },
  });
});

describe('a card refund without a final status after 24 hours', () => {
  async function leaveRefundUnconfirmed(processorOutcome = 'pending') {
    const user = await createCardFundedUser(testServer, ['50']);
    gateways.funding.setRefundOutcome(processorOutcome);
    await user.post('/fundings/refunds').expect(200);
    clock.advanceBy({ hours: 24 });
    await runJobs();
    return user;
  }

  it.each([
    ['pending', expect.objectContaining({ summary: 'pending' })],
    ['timeout', null],
  ])('waits for staff if the outcome is %s', async (processorOutcome, processorResponse) => {
    const user = await leaveRefundUnconfirmed(processorOutcome);

    expect(await getLatestCase(user)).toMatchObject({
      type: 'unconfirmed_card_refund',
      subject: { amountAud: '50.00', processorResponse },
    });
  });

  it.each([
    ['sent_to_card', '0.00'],
    ['returned_to_wallet', '50.00'],
  ])('is resolved as %s', async (outcome, available) => {
    const user = await leaveRefundUnconfirmed();

    await resolveLatestCase(user, outcome);

    expect(await getWallet(user, 'AUD')).toMatchObject({ available, locked: '0.00' });
  });

  it.each([
    ['sent_to_card', 'failed'],
    ['returned_to_wallet', 'succeeded'],
  ])('is reported if it was resolved as %s and has %s', async (outcome, processorOutcome) => {
    const user = await leaveRefundUnconfirmed();
    await resolveLatestCase(user, outcome);

    gateways.funding.setRefundOutcome(processorOutcome);
    await runJobs();

    expect((await getLatestCase(user)).type).toBe('contradicted_card_refund');
  });

  it.each([
    ['sent_to_card', 'failed', 'returned_to_wallet', '50.00'],
    ['returned_to_wallet', 'succeeded', 'debited', '0.00'],
    ['returned_to_wallet', 'succeeded', 'absorbed', '50.00'],
  ])('that was %s and has %s is %s', async (outcome, processorOutcome, correction, available) => {
    const user = await leaveRefundUnconfirmed();
    await resolveLatestCase(user, outcome);
    gateways.funding.setRefundOutcome(processorOutcome);
    await runJobs();

    await resolveLatestCase(user, correction);

    expect(await getAvailableBalance(user, 'AUD')).toBe(available);
  });
});
