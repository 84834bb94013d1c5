import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { listBlockers, requestClosingWithdrawal } from '../support/closure.js';
import { createFunding } from '../support/fundings.js';
import { startTestServer } from '../support/testServer.js';
import { getWallet } from '../support/wallets.js';
import { createCardRefundSteps } from './cardRefundSteps.js';

const testServer = await startTestServer();
const { context, gateways, runJobs } = testServer;
const { requestRefund, listProcessorRefunds, setKycStatus, refundWithOutcome } =
  createCardRefundSteps(testServer);

beforeEach(() => gateways.funding.setRefundOutcome('succeeded'));

afterEach(async () => {
  expect(await findLedgerDifferences(context)).toEqual([]);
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
