import { afterEach, describe, expect, it } from 'vitest';
import { PLATFORM_ACCOUNTS } from '../../src/modules/core/ledger/accounts.js';
import { chargeUser } from '../../src/modules/core/ledger/debts.js';
import { advanceFunding } from '../../src/modules/funding/fundings/polling.js';
import { withUserLock } from '../../src/modules/identity/users/service.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { Big } from '../../src/utils/amounts.js';
import { listBlockers } from '../support/closure.js';
import { startTestServer } from '../support/testServer.js';
import { cancelTransfer, confirmQuote, createQuote, getTransfer } from '../support/transfers.js';
import { createCardTransferSteps } from './cardTransferSteps.js';

const server = await startTestServer();
const { context, gateways, createApprovedUser, runJobs } = server;
const {
  startCardTransfer,
  approvePayment,
  declinePayment,
  getStatus,
  listNotificationTypes,
  expectWallet,
} = createCardTransferSteps(server);

afterEach(async () => {
  expect(await findLedgerDifferences(context)).toEqual([]);
});

describe('an unpaid card transfer', () => {
  it.each([
    { availableAud: '0', cardAud: '300.00', available: '0.00', locked: '0.00' },
    { availableAud: '50', cardAud: '250.00', available: '0.00', locked: '50.00' },
    { availableAud: '296', cardAud: '10.00', available: '6.00', locked: '290.00' },
  ])('asks the card for $cardAud with $availableAud in the wallet', async (expected) => {
    const payment = await startCardTransfer({ availableAud: expected.availableAud });

    const { status, funding } = await getTransfer(payment.user, payment.transfer);
    expect([status, funding.amountAud]).toEqual(['created', expected.cardAud]);
    await expectWallet(payment, expected.available, expected.locked);
  });

  it('has a funding that is marked as its payment', async () => {
    const { user, transfer } = await startCardTransfer();

    const { body: activity } = await user.get('/activity');
    const { body: funding } = await user.get(`/fundings/${transfer.fundingId}`);

    expect(activity.items).toContainEqual(
      expect.objectContaining({ resourceId: funding.id, subtype: 'transfer_payment' }),
    );
    expect(funding.transferId).toBe(transfer.id);
  });

  it('returns the same checkout for a repeated idempotency key', async () => {
    const user = await createApprovedUser();
    const quote = await createQuote(user, { sendAud: '300' });
    const confirm = () =>
      confirmQuote(user, quote, { paymentMethod: 'card' }).set('Idempotency-Key', 'double-tap');

    const [first, second] = [await confirm(), await confirm()];

    expect(first.body.checkoutUrl).toEqual(expect.any(String));
    expect(second.body).toEqual(first.body);
  });

  it('is refused while the sender owes a reversed card payment', async () => {
    const user = await createApprovedUser();
    const charge = { type: 'chargeback', referenceId: user.id, to: PLATFORM_ACCOUNTS.funding };
    await withUserLock(context, user.id, (transaction) =>
      chargeUser(transaction, { ...charge, userId: user.id, amount: new Big('40') }),
    );
    const quote = await createQuote(user, { sendAud: '300' });

    const { body } = await confirmQuote(user, quote, { paymentMethod: 'card' }).expect(409);

    expect(body.code).toBe('debt_outstanding');
  });

  it('counts towards the 30-day limit until it fails', async () => {
    const payment = await startCardTransfer();
    const getLimit = async () =>
      (await createQuote(payment.user, { sendAud: '10' })).remainingLimitAud;
    expect(await getLimit()).toBe('19700.00');

    await declinePayment(payment);

    expect(await getLimit()).toBe('20000.00');
  });

  it('blocks closing the account until it fails', async () => {
    const payment = await startCardTransfer({ availableAud: '0' });
    const getClosure = async () => (await payment.user.get('/me/closure').expect(200)).body;
    expect((await getClosure()).blockers[0].type).toBe('open_transfer');

    await declinePayment(payment);

    expect((await getClosure()).canClose).toBe(true);
  });
});

describe('cancelling an unpaid transfer', () => {
  it("releases the wallet's part and closes the checkout", async () => {
    const payment = await startCardTransfer();

    const { body } = await cancelTransfer(payment.user, payment.transfer).expect(200);

    expect(body).toMatchObject({
      status: 'refunded',
      isCancelled: true,
      funding: { status: 'failed' },
    });
    expect((await payment.user.get('/activity?type=transfer')).body.items[0].status).toBe(
      'cancelled',
    );
    await expectWallet(payment, '50.00');
  });

  it('blocks closing the account until a late payment has reached the wallet', async () => {
    const { user, transfer, processorRef } = await startCardTransfer({ availableAud: '0' });
    gateways.funding.challengePayment(processorRef);
    await cancelTransfer(user, transfer).expect(200);
    gateways.funding.approvePayment(processorRef);

    await advanceFunding(context, transfer.fundingId);

    expect(await listBlockers(user)).toMatchObject([{ action: 'wait', amount: '300.00' }]);
  });

  it('works while the processor is down, and a later payment goes to the wallet', async () => {
    const payment = await startCardTransfer();
    gateways.funding.setAvailable(false);
    await cancelTransfer(payment.user, payment.transfer).expect(200);
    gateways.funding.setAvailable(true);

    await approvePayment(payment);

    expect(await listNotificationTypes(payment)).toEqual(['transfer_payment_late']);
    await expectWallet(payment, '300.00');
  });

  it('either refunds or sends when it races the payment', async () => {
    const payments = await Promise.all(Array.from({ length: 6 }, () => startCardTransfer()));
    payments.forEach(({ processorRef }) => gateways.funding.approvePayment(processorRef));

    const cancellations = payments.map(({ user, transfer }) => cancelTransfer(user, transfer));
    const [, ...responses] = await Promise.all([runJobs(), ...cancellations]);
    await runJobs();

    for (const [index, payment] of payments.entries()) {
      expect(await getStatus(payment)).toBe(responses[index].ok ? 'refunded' : 'paid_out');
      await expectWallet(payment, responses[index].ok ? '300.00' : '0.00');
    }
  });
});
