import { afterEach, describe, expect, it } from 'vitest';
import { readDisputes } from '../../src/modules/funding/chargebacks/disputes.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { listCases, requestCaseResolution } from '../support/cases.js';
import { createCardFundedUser, requestClosingWithdrawal } from '../support/closure.js';
import { startCheckout } from '../support/fundings.js';
import { measurePlatformChanges } from '../support/platformAccounts.js';
import { startTestServer } from '../support/testServer.js';
import { sendAndPayOut } from '../support/transfers.js';
import { getAvailableBalance } from '../support/wallets.js';

const server = await startTestServer();
const { clock, context, createOperator, gateways, runJobs } = server;
const operator = await createOperator();

afterEach(async () => {
  expect(await findLedgerDifferences(context)).toEqual([]);
});

async function resolveLatestCase(user, outcome) {
  const [staffCase] = await listCases(operator, user);
  await requestCaseResolution(operator, staffCase, outcome).expect(200);
}

async function listOpenCases(user) {
  return (await listCases(operator, user)).filter(({ status }) => status === 'open');
}

describe('a credited top-up that the processor has declined', () => {
  /** Staff credit a top-up of AUD 200, which the processor then declines. */
  async function createContradiction() {
    const checkout = await startCheckout({ createUser: server.createApprovedUser });
    gateways.funding.challengePayment(checkout.processorRef);
    clock.advanceBy({ hours: 1 });
    await runJobs();
    await resolveLatestCase(checkout.user, 'credited');
    gateways.funding.declinePayment(checkout.processorRef);
    await runJobs();
    return checkout;
  }

  /** The dispute is read before the payment's next recheck, which can be weeks later or never. */
  function approveAndDispute(processorRef) {
    gateways.funding.approvePayment(processorRef);
    gateways.funding.disputePayment(processorRef, 'lost');
    return readDisputes(context);
  }

  function approveLate(processorRef) {
    gateways.funding.approvePayment(processorRef);
    clock.advanceBy({ minutes: 2 });
    return runJobs();
  }

  it.each(['debited', 'absorbed'])(
    'leaves the card account once if it is %s and then charged back',
    async (outcome) => {
      const { user, processorRef } = await createContradiction();

      const changes = await measurePlatformChanges(server, async () => {
        await resolveLatestCase(user, outcome);
        await approveAndDispute(processorRef);
      });

      expect(changes).toEqual({ funding: '200' });
    },
  );

  it('cannot be corrected once it is charged back', async () => {
    const { user, processorRef } = await createContradiction();

    await approveAndDispute(processorRef);

    expect(await listOpenCases(user)).toMatchObject([{ type: 'chargeback' }]);
  });

  it('goes to staff if it was debited, and is approved after the account has closed', async () => {
    const { user, processorRef } = await createContradiction();
    await resolveLatestCase(user, 'debited');
    await user.delete('/me').expect(204);

    await approveLate(processorRef);

    expect(await listOpenCases(user)).toMatchObject([
      { type: 'late_funding', details: { amountAud: '200.00' } },
    ]);
  });

  it('needs no staff if its late approval only clears the debt of a closed account', async () => {
    const { user, processorRef } = await createContradiction();
    await sendAndPayOut(server, user, { sendAud: '200' });
    await user.delete('/me').expect(204);
    await requestCaseResolution(operator, (await listOpenCases(user))[0], 'debited').expect(200);

    const changes = await measurePlatformChanges(server, () => approveLate(processorRef));

    expect(changes).toEqual({ funding: '-200', receivable: '200' });
    expect(await listOpenCases(user)).toEqual([]);
  });
});

describe('a card refund that staff marked as sent, and then returned to the wallet', () => {
  async function createReturnedRefund() {
    const user = await createCardFundedUser(server, ['50']);
    gateways.funding.setRefundOutcome('pending');
    await user.post('/fundings/refunds').expect(200);
    clock.advanceBy({ hours: 24 });
    await runJobs();
    await resolveLatestCase(user, 'sent_to_card');
    gateways.funding.setRefundOutcome('failed');
    await runJobs();
    await resolveLatestCase(user, 'returned_to_wallet');
    return user;
  }

  it('can be sent to the card again', async () => {
    const user = await createReturnedRefund();

    await user.post('/fundings/refunds').expect(200);

    expect(await getAvailableBalance(user, 'AUD')).toBe('0.00');
  });

  it('can be withdrawn by a rejected customer, like any declined refund', async () => {
    const user = await createReturnedRefund();

    await requestClosingWithdrawal(user).expect(201);
  });
});
