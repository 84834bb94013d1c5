import { afterEach, describe, expect, it } from 'vitest';
import { advanceFunding } from '../../src/modules/funding/fundings/polling.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { applyCardPayment } from '../../src/modules/sending/transfers/cardPayments.js';
import { listCases, requestCaseResolution } from '../support/cases.js';
import { addListedName } from '../support/sanctions.js';
import { startTestServer } from '../support/testServer.js';
import { createRecipient, getTransfer, listStatuses } from '../support/transfers.js';
import { createCardTransferSteps } from './cardTransferSteps.js';

const server = await startTestServer();
const { context, clock, gateways, createApprovedUser, createOperator, runJobs } = server;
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
