import { afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { startCheckout } from '../support/fundings.js';
import { listNotificationTypes } from '../support/notifications.js';
import { startTestServer } from '../support/testServer.js';
import { getTransfer, sendTransfer } from '../support/transfers.js';
import { getAvailableBalance } from '../support/wallets.js';

const server = await startTestServer({ logger: createLogger({ level: 'silent' }) });
const { context, createApprovedUser, createOperator, gateways, runJobs } = server;
const operator = await createOperator();

afterEach(async () => {
  expect(await findLedgerDifferences(context)).toEqual([]);
});

describe('a recall', () => {
  const requestRecall = ({ id }) =>
    operator.post(`/operator/transfers/${id}/recall`, { reason: 'Wrong person' });

  async function createTransfer(sendAud = '100') {
    const user = await createApprovedUser({ balances: { AUD: '10000' } });
    return { user, transfer: await sendTransfer(user, { sendAud }) };
  }

  it.each([
    ['under review', '10000'],
    ['waiting for its payout', '100'],
  ])('refunds a transfer that is %s, once', async (_state, sendAud) => {
    const { user, transfer } = await createTransfer(sendAud);

    await requestRecall(transfer).expect(200, { caseId: null });
    await requestRecall(transfer).expect(200, { caseId: null });
    await runJobs();

    expect(await getTransfer(user, transfer)).toMatchObject({
      status: 'refunded',
      isCancelled: true,
      payoutRef: null,
      failureCause: null,
    });
    expect(await getAvailableBalance(user, 'AUD')).toBe('10000.00');
  });

  it('opens one case that the sender can follow once the payout has left', async () => {
    const { user, transfer } = await createTransfer();
    await runJobs();

    const { body } = await requestRecall(transfer).expect(200);
    await requestRecall(transfer).expect(200, body);

    expect((await user.get('/cases')).body.items).toMatchObject([
      { id: body.caseId, type: 'recall', subject: { reference: transfer.reference } },
    ]);
    expect(await listNotificationTypes(user)).toEqual(['recall_opened', 'transfer_paid_out']);
    expect(await getAvailableBalance(user, 'AUD')).toBe('9900.00');
  });

  it('never refunds a transfer that the worker submits at the same time', async () => {
    const { user, transfer } = await createTransfer();

    const [{ body }] = await Promise.all([requestRecall(transfer).expect(200), runJobs()]);

    const { status, payoutRef } = await getTransfer(user, transfer);
    expect([status, payoutRef !== null]).toEqual(
      body.caseId ? ['paid_out', true] : ['refunded', false],
    );
  });

  it("is refused for the operator's own transfer", async () => {
    const user = await createApprovedUser({ balances: { AUD: '100' } });
    const sender = await createOperator({ balances: { AUD: '100' }, kycStatus: 'approved' });
    const { id } = await sendTransfer(sender, { handle: user.handle, sendAud: '50' });

    const response = await sender.post(`/operator/transfers/${id}/recall`, { reason: 'Mine' });

    expect(response.body.code).toBe('own_transfer');
  });
});

describe('the recheck of a top-up', () => {
  const requestRecheck = (id) => operator.post(`/operator/fundings/${id}/recheck`);

  it('credits a payment that the processor has taken, once', async () => {
    const { user, id, processorRef } = await startCheckout(server);
    gateways.funding.approvePayment(processorRef);

    const { body } = await requestRecheck(id).expect(200);
    await requestRecheck(id).expect(200);

    expect(body).toMatchObject({ status: 'succeeded', processorResponse: { status: 'succeeded' } });
    expect(await getAvailableBalance(user, 'AUD')).toBe('200.00');
  });

  it('says when the processor does not respond', async () => {
    const { id } = await startCheckout(server);
    gateways.funding.setAvailable(false);
    onTestFinished(() => gateways.funding.setAvailable(true));

    expect((await requestRecheck(id)).body.code).toBe('card_processor_unavailable');
  });
});
