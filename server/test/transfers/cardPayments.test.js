import { afterEach, describe, expect, it } from 'vitest';
import { PLATFORM_ACCOUNTS } from '../../src/modules/core/ledger/accounts.js';
import { chargeUser } from '../../src/modules/core/ledger/debts.js';
import { findLedgerDifferences } from '../../src/modules/core/ledger/verification.js';
import { advanceFunding } from '../../src/modules/funding/fundings/polling.js';
import { withUserLock } from '../../src/modules/identity/users/service.js';
import { applyCardPayment } from '../../src/modules/sending/transfers/cardPayments.js';
import { Big } from '../../src/utils/amounts.js';
import { listCases, requestCaseResolution } from '../support/cases.js';
import { listBlockers } from '../support/closure.js';
import { addListedName } from '../support/sanctions.js';
import { startTestServer } from '../support/testServer.js';
import {
  cancelTransfer,
  confirmQuote,
  createQuote,
  createRecipient,
  getProcessorRef,
  getTransfer,
  listStatuses,
  sendCardTransfer,
} from '../support/transfers.js';
import { getWallet } from '../support/wallets.js';

const server = await startTestServer();
const { context, clock, gateways, createApprovedUser, createOperator, runJobs } = server;

/** Creates a transfer of AUD 300 by card, from a wallet of AUD 50. */
async function startCardTransfer({ availableAud = '50', sender, ...fields } = {}) {
  const user = sender ?? (await createApprovedUser({ balances: { AUD: availableAud } }));
  const transfer = await sendCardTransfer(user, { sendAud: '300', ...fields });
  return { user, transfer, processorRef: await getProcessorRef(user, transfer) };
}

async function approvePayment({ processorRef }, receivedAud) {
  gateways.funding.approvePayment(processorRef, receivedAud);
  await runJobs();
}

async function declinePayment({ processorRef }) {
  gateways.funding.declinePayment(processorRef);
  await runJobs();
}

const getStatus = async ({ user, transfer }) => (await getTransfer(user, transfer)).status;

async function listNotificationTypes({ user }) {
  return (await user.get('/notifications')).body.items.map(({ type }) => type);
}

async function expectWallet({ user }, available, locked = '0.00') {
  expect(await getWallet(user, 'AUD')).toMatchObject({ available, locked });
}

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

describe('a successful card payment', () => {
  it('continues the transfer at its quoted rate', async () => {
    const payment = await startCardTransfer();
    clock.advanceBy({ minutes: 10 });

    await approvePayment(payment);

    const transfer = await getTransfer(payment.user, payment.transfer);
    expect(listStatuses(transfer)).toEqual(['created', 'processing', 'paid_out']);
    expect(transfer.receiveAmount).toBe('24615');
    await expectWallet(payment, '0.00');
  });

  it('cannot be spent before the transfer continues', async () => {
    const payment = await startCardTransfer();
    gateways.funding.approvePayment(payment.processorRef);

    await advanceFunding(context, payment.transfer.fundingId);

    expect(await getStatus(payment)).toBe('created');
    await expectWallet(payment, '0.00', '300.00');
  });

  it('pays another user once, however often its job runs', async () => {
    const payee = await createApprovedUser();
    const payment = await startCardTransfer({ handle: payee.handle });
    gateways.funding.approvePayment(payment.processorRef);
    await advanceFunding(context, payment.transfer.fundingId);

    await Promise.all([1, 2, 3].map(() => applyCardPayment(context, payment.transfer.id)));

    await expectWallet({ user: payee }, '294.00');
    expect(await getTransfer(payee, payment.transfer)).not.toHaveProperty('fundingId');
  });

  it('flags AUD 10,000', async () => {
    const payment = await startCardTransfer({ sendAud: '10000' });

    await approvePayment(payment);

    const cases = await listCases(await createOperator(), payment.user);
    expect(await getStatus(payment)).toBe('flagged');
    expect(cases).toContainEqual(expect.objectContaining({ type: 'flagged_transfer' }));
  });

  it('flags the third transfer in an hour, not counting failed ones', async () => {
    const sender = await createApprovedUser();
    await declinePayment(await startCardTransfer({ sender }));
    const payments = [];
    for (let index = 0; index < 3; index += 1) payments.push(await startCardTransfer({ sender }));

    for (const payment of payments) await approvePayment(payment);

    expect(await Promise.all(payments.map(getStatus))).toEqual(['paid_out', 'paid_out', 'flagged']);
  });

  it('flags the transfer of a sender who was frozen meanwhile', async () => {
    const payment = await startCardTransfer({ handle: (await createApprovedUser()).handle });
    const operator = await createOperator();
    await operator
      .post(`/operator/customers/${payment.user.id}/freeze`, { reason: 'Fraud' })
      .expect(200);

    await approvePayment(payment);

    const { body } = await operator.get(`/operator/transfers/${payment.transfer.id}`);
    expect(body).toMatchObject({ status: 'flagged', flagReason: 'sender_frozen' });
  });

  it('flags a transfer whose recipient was listed meanwhile', async () => {
    const sender = await createApprovedUser();
    const { id: recipientId, name } = await createRecipient(sender, {
      name: 'Ignatius Quillfeather',
    });
    const payment = await startCardTransfer({ sender, recipientId });
    await addListedName(server, name);

    await approvePayment(payment);

    expect(listStatuses(await getTransfer(sender, payment.transfer))).toEqual([
      'created',
      'flagged',
    ]);
  });

  it('stays in the wallet when staff credit less than the checkout asked for', async () => {
    const payment = await startCardTransfer();
    const operator = await createOperator();
    await approvePayment(payment, '200.00');

    const [staffCase] = await listCases(operator, payment.user);
    await requestCaseResolution(operator, staffCase, 'credited').expect(200);
    await runJobs();

    expect(await getStatus(payment)).toBe('failed');
    await expectWallet(payment, '250.00');
  });
});

describe('a failed card payment', () => {
  it("fails the transfer, releases the wallet's part and tells the sender", async () => {
    const payment = await startCardTransfer();

    await declinePayment(payment);

    expect(await getTransfer(payment.user, payment.transfer)).toMatchObject({
      status: 'failed',
      failureCause: null,
    });
    expect(await listNotificationTypes(payment)).toEqual(['transfer_failed']);
    await expectWallet(payment, '50.00');
  });

  it('fails the transfer when the checkout expires', async () => {
    const payment = await startCardTransfer();
    clock.advanceBy({ minutes: 15 });

    await runJobs();

    expect(await getStatus(payment)).toBe('failed');
  });

  it('stays in the wallet if it succeeds later, and the sender is told', async () => {
    const payment = await startCardTransfer();
    await declinePayment(payment);
    clock.advanceBy({ minutes: 2 });

    await approvePayment(payment);

    expect(await getStatus(payment)).toBe('failed');
    expect(await listNotificationTypes(payment)).toEqual([
      'transfer_payment_late',
      'transfer_failed',
    ]);
    await expectWallet(payment, '300.00');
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
