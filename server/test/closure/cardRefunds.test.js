import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { FUNDING_BATCH_SIZE } from '../../src/modules/funding/refunds/planning.js';
import { listRefunds } from '../../src/modules/funding/refunds/service.js';
import { advanceRefund } from '../../src/modules/funding/refunds/settlement.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { freezeAccount } from '../support/accounts.js';
import { createCardFundedUser, listBlockers } from '../support/closure.js';
import { createFunding } from '../support/fundings.js';
import { startTestServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';
import { getWallet } from '../support/wallets.js';
import { createCardRefundSteps } from './cardRefundSteps.js';

const testServer = await startTestServer();
const { context, gateways, createUser, runJobs } = testServer;
const { requestRefund, listProcessorRefunds, setKycStatus, refundWithOutcome } =
  createCardRefundSteps(testServer);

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
