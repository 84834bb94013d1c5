import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { executeStatement, sql } from '../../src/db/sql.js';
import { findLedgerDifferences } from '../../src/modules/core/ledger/verification.js';
import { FUNDING_BATCH_SIZE } from '../../src/modules/funding/refunds/planning.js';
import { listRefunds } from '../../src/modules/funding/refunds/service.js';
import { advanceRefund } from '../../src/modules/funding/refunds/settlement.js';
import { freezeAccount } from '../support/accounts.js';
import {
  createCardFundedUser,
  listBlockers,
  requestClosingWithdrawal,
} from '../support/closure.js';
import { createFunding } from '../support/fundings.js';
import { startTestServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';
import { getWallet } from '../support/wallets.js';

const testServer = await startTestServer();
const { context, gateways, createUser, runJobs } = testServer;

const requestRefund = (user) => user.post('/fundings/refunds');

/** Returns the refunds that the processor has received, in the order of their fundings. */
function listProcessorRefunds({ processorRefs }) {
  return processorRefs.flatMap((processorRef) =>
    gateways.funding.listRefunds().filter((refund) => refund.processorRef === processorRef),
  );
}

function setKycStatus(user, kycStatus) {
  return executeStatement(
    context,
    sql`UPDATE users SET kyc_status = ${kycStatus} WHERE id = ${user.id}`,
  );
}

/** Requests the refund of one funding of AUD 50, to which the processor responds with `outcome`. */
async function refundWithOutcome(outcome) {
  const user = await createCardFundedUser(testServer, ['50']);
  gateways.funding.setRefundOutcome(outcome);
  await requestRefund(user).expect(200);
  await runQueuedJobs(context);
  return user;
}

beforeEach(() => gateways.funding.setRefundOutcome('succeeded'));

afterEach(async () => {
  expect(await findLedgerDifferences(context)).toEqual([]);
});

describe('POST /fundings/refunds', () => {
  it('locks the AUD before the processor is called', async () => {
    const user = await createCardFundedUser(testServer, ['50']);

    await requestRefund(user).expect(200);

    expect(await getWallet(user, 'AUD')).toMatchObject({ available: '0.00', locked: '50.00' });
    expect(listProcessorRefunds(user)).toEqual([]);
  });

  it('returns each funding to its own card', async () => {
    const user = await createCardFundedUser(testServer, ['50', '120.50']);

    await requestRefund(user);
    await runJobs();

    expect(listProcessorRefunds(user)).toMatchObject([
      { processorRef: user.processorRefs[0], amountAud: '50.00', status: 'succeeded' },
      { processorRef: user.processorRefs[1], amountAud: '120.50', status: 'succeeded' },
    ]);
  });

  it('refunds only the balance, starting with the newest funding', async () => {
    const user = await createCardFundedUser(testServer, ['20', '50', '30']);
    await setKycStatus(user, 'approved');
    await sendTransfer(user, { sendAud: '60' });
    await setKycStatus(user, 'rejected');

    await requestRefund(user);
    await runJobs();

    expect(listProcessorRefunds(user)).toMatchObject([
      { processorRef: user.processorRefs[1], amountAud: '10.00' },
      { processorRef: user.processorRefs[2], amountAud: '30.00' },
    ]);
  });

  it('refunds more fundings than one batch holds', async () => {
    const user = await createCardFundedUser(testServer, ['10']);
    for (let index = 0; index < FUNDING_BATCH_SIZE; index += 1) {
      gateways.funding.approvePayment((await createFunding(user, '10')).processorRef);
      await runQueuedJobs(context);
    }

    await requestRefund(user).expect(200);

    expect(await getWallet(user, 'AUD')).toMatchObject({ available: '0.00', locked: '210.00' });
  });

  it('refunds what a partial chargeback left of a funding', async () => {
    const user = await createCardFundedUser(testServer, ['200']);
    const [processorRef] = user.processorRefs;
    vi.spyOn(gateways.funding, 'listDisputes').mockResolvedValueOnce([
      { disputeRef: 'partial', processorRef, amountAud: '120.50', status: 'lost' },
    ]);
    await runJobs();
    const operator = await testServer.createOperator();
    await operator.post(`/operator/customers/${user.id}/unfreeze`, {}).expect(200);

    await requestRefund(user).expect(200);
    await runJobs();

    expect(listProcessorRefunds(user)).toMatchObject([{ amountAud: '79.50' }]);
  });

  it('refunds a funding once under concurrent requests and workers', async () => {
    const user = await createCardFundedUser(testServer, ['50']);

    await Promise.all(Array.from({ length: 10 }, () => requestRefund(user)));
    const [{ id: refundId }] = await listRefunds(context, { userId: user.id, status: 'pending' });
    await Promise.all([
      advanceRefund(context, refundId),
      advanceRefund(context, refundId),
      runJobs(),
    ]);

    expect(listProcessorRefunds(user)).toMatchObject([{ amountAud: '50.00', status: 'succeeded' }]);
  });

  it('does not refund a funding again after a later top-up', async () => {
    const user = await refundWithOutcome('succeeded');
    gateways.funding.approvePayment((await createFunding(user, '80')).processorRef);
    await runJobs();

    await requestRefund(user).expect(200);
    await runJobs();

    expect(listProcessorRefunds(user)).toHaveLength(1);
    expect(await listBlockers(user)).toEqual([]);
  });

  it.each([
    ['an empty wallet', {}, 'no_aud_balance'],
    ['AUD that no card funded', { balances: { AUD: '5' } }, 'no_refundable_funding'],
    [
      'an approved customer',
      { kycStatus: 'approved', balances: { AUD: '5' } },
      'closing_withdrawal_required',
    ],
  ])('refuses %s', async (_description, attributes, expectedCode) => {
    const user = await createUser(attributes);

    expect((await requestRefund(user).expect(422)).body.code).toBe(expectedCode);
  });

  it('refuses another amount than the one confirmed', async () => {
    const user = await createCardFundedUser(testServer, ['50']);

    const { body } = await user.post('/fundings/refunds', { amountAud: '20.00' }).expect(409);

    expect(body.code).toBe('balance_changed');
  });

  it('refuses a frozen account', async () => {
    const user = await createCardFundedUser(testServer, ['50']);
    await freezeAccount(context, user);

    expect((await requestRefund(user)).body.code).toBe('account_frozen');
  });
});

describe.each(['pending', 'timeout'])('a refund with the outcome %s', (outcome) => {
  it('keeps the AUD locked', async () => {
    const user = await refundWithOutcome(outcome);

    expect(await getWallet(user, 'AUD')).toMatchObject({ available: '0.00', locked: '50.00' });
  });

  it('blocks closing', async () => {
    const user = await refundWithOutcome(outcome);

    expect(await listBlockers(user)).toMatchObject([{ type: 'pending_refund', action: 'wait' }]);
  });

  it('is completed by the periodic job under the same refund ID', async () => {
    const user = await refundWithOutcome(outcome);

    gateways.funding.setRefundOutcome('succeeded');
    await runJobs();

    expect(listProcessorRefunds(user)).toMatchObject([{ status: 'succeeded' }]);
    expect(await getWallet(user, 'AUD')).toMatchObject({ available: '0.00', locked: '0.00' });
  });
});

describe('the refund of a customer who is then frozen', () => {
  it('is held until the account is unfrozen', async () => {
    const user = await createCardFundedUser(testServer, ['50']);
    const operator = await testServer.createOperator();
    await requestRefund(user).expect(200);
    await freezeAccount(context, user);

    await runJobs();
    expect(listProcessorRefunds(user)).toEqual([]);

    await operator.post(`/operator/customers/${user.id}/unfreeze`, {}).expect(200);
    await runJobs();
    expect(listProcessorRefunds(user)).toMatchObject([{ status: 'succeeded' }]);
  });

  it('still settles if the processor already has it', async () => {
    const user = await refundWithOutcome('pending');
    await freezeAccount(context, user);

    gateways.funding.setRefundOutcome('succeeded');
    await runJobs();

    expect(await getWallet(user, 'AUD')).toMatchObject({ available: '0.00', locked: '0.00' });
  });
});

describe('a declined refund', () => {
  it('notifies the customer, who can open it', async () => {
    const user = await refundWithOutcome('failed');

    const [{ type, resourceId }] = (await user.get('/notifications')).body.items;

    expect(type).toBe('card_refund_failed');
    const { body } = await user.get(`/card-refunds/${resourceId}`).expect(200);
    expect(body).toMatchObject({ status: 'failed', amountAud: '50.00' });
  });

  it('is no longer reported once a later refund has succeeded', async () => {
    const user = await refundWithOutcome('failed');
    expect(await listBlockers(user)).toMatchObject([{ action: 'retry_refund' }]);
    gateways.funding.setRefundOutcome('succeeded');
    await requestRefund(user).expect(200);

    gateways.funding.approvePayment((await createFunding(user, '80')).processorRef);
    await runJobs();

    expect(await listBlockers(user)).toMatchObject([{ action: 'refund' }]);
  });

  it('lets a rejected customer withdraw to a bank, after a review', async () => {
    const user = await refundWithOutcome('failed');
    const operator = await testServer.createOperator();

    const { body: transfer } = await requestClosingWithdrawal(user).expect(201);
    await operator.post(`/operator/transfers/${transfer.id}/release`).expect(200);
    await runJobs();

    expect(transfer).toMatchObject({ status: 'flagged', recipient: { name: 'Jordan Taylor' } });
    expect(await listBlockers(user)).toEqual([]);
  });

  it('does not let a later card payment be withdrawn to a bank', async () => {
    const user = await refundWithOutcome('failed');
    gateways.funding.approvePayment((await createFunding(user, '5000')).processorRef);
    await runJobs();

    expect((await requestClosingWithdrawal(user)).body.code).toBe('kyc_required');
    expect(await listBlockers(user)).toMatchObject([{ action: 'refund' }]);
  });

  it('does not let a customer without an identity withdraw', async () => {
    const user = await refundWithOutcome('failed');
    await setKycStatus(user, 'none');

    expect((await requestClosingWithdrawal(user)).body.code).toBe('kyc_required');
  });
});

describe('a refund to which the processor is slow to respond', () => {
  it("does not delay another customer's refund", async () => {
    // Settles the refunds of earlier tests, so that the slow one is polled first.
    await runJobs();
    const otherUser = await refundWithOutcome('pending');
    const [slowRefund] = listProcessorRefunds(await refundWithOutcome('pending'));
    gateways.funding.setRefundOutcome('succeeded');
    const isOtherRefunded = () => listProcessorRefunds(otherUser)[0].status === 'succeeded';
    const { refund } = gateways.funding;
    vi.spyOn(gateways.funding, 'refund').mockImplementation(async (request) => {
      if (request.refundId === slowRefund.refundId) await vi.waitUntil(isOtherRefunded, 30_000);
      return refund(request);
    });

    await runJobs();

    expect(gateways.funding.refund.mock.settledResults).not.toContainEqual(
      expect.objectContaining({ type: 'rejected' }),
    );
    expect(isOtherRefunded()).toBe(true);
  });
});
