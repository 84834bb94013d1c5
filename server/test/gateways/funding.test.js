import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createFakeFundingGateway } from '../../dev/gateways/fakeFundingGateway.js';
import { REPLY_FAULTS } from './mocks/mockServer.js';
import { SHORT_TIMEOUT, startAdapters } from './setup.js';

const FUNDING = {
  fundingId: randomUUID(),
  amountAud: '100.10',
  returnUrl: 'http://api.boab.test/fundings/return',
};

let gateway;
let processor;

function setUpFake() {
  gateway = createFakeFundingGateway();
  processor = gateway;
}

async function setUpHyperswitch(options) {
  const { gateways, mocks } = await startAdapters(options);
  gateway = gateways.funding;
  processor = mocks.hyperswitch;
}

async function createPayment() {
  const { processorRef } = await gateway.create(FUNDING);
  return { processorRef, amountAud: FUNDING.amountAud };
}

async function createApprovedPayment() {
  const payment = await createPayment();
  processor.approvePayment(payment.processorRef);
  return payment;
}

async function buildFullRefund() {
  return { ...(await createApprovedPayment()), refundId: randomUUID() };
}

describe.each([
  ['fake', setUpFake],
  ['Hyperswitch', setUpHyperswitch],
])('FundingGateway contract: %s', (_name, setUp) => {
  beforeEach(() => setUp());

  it('creates a payment with a checkout URL', async () => {
    expect(await gateway.create(FUNDING)).toEqual({
      processorRef: expect.any(String),
      checkoutUrl: expect.stringMatching(/^http:\/\//),
    });
  });

  it('returns the original checkout for a repeated fundingId', async () => {
    const original = await gateway.create(FUNDING);

    expect(await gateway.create(FUNDING)).toEqual(original);
  });

  it('creates a separate payment for another fundingId', async () => {
    const first = await gateway.create(FUNDING);
    const second = await gateway.create({ ...FUNDING, fundingId: randomUUID() });

    expect(second.processorRef).not.toBe(first.processorRef);
  });

  it('reports a new checkout as unpaid', async () => {
    const payment = await createPayment();

    expect(await gateway.getStatus(payment)).toMatchObject({ status: 'unpaid', receivedAud: null });
  });

  it("reports a payment in the bank's challenge as processing", async () => {
    const payment = await createPayment();
    processor.challengePayment(payment.processorRef);

    expect(await gateway.getStatus(payment)).toMatchObject({ status: 'processing' });
  });

  it('reports an approved payment as succeeded', async () => {
    const payment = await createApprovedPayment();

    expect(await gateway.getStatus(payment)).toEqual({
      status: 'succeeded',
      receivedAud: '100.10',
      failureReason: null,
      summary: 'succeeded: AUD 100.10',
    });
  });

  it("reports a declined payment with the processor's reason", async () => {
    const payment = await createPayment();
    processor.declinePayment(payment.processorRef, 'Card expired');

    expect(await gateway.getStatus(payment)).toMatchObject({
      status: 'declined',
      failureReason: 'Card expired',
    });
  });

  it('reports a mismatch when the amount taken differs from amountAud', async () => {
    const payment = await createApprovedPayment();

    expect(await gateway.getStatus({ ...payment, amountAud: '500' })).toMatchObject({
      status: 'mismatched',
      receivedAud: '100.10',
    });
  });

  it('cancels an unpaid checkout', async () => {
    const payment = await createPayment();

    await gateway.cancel(payment);

    expect(await gateway.getStatus(payment)).toMatchObject({
      status: 'cancelled',
      failureReason: null,
    });
  });

  it('leaves a succeeded payment unchanged on cancel', async () => {
    const payment = await createApprovedPayment();

    await gateway.cancel(payment);

    expect(await gateway.getStatus(payment)).toMatchObject({ status: 'succeeded' });
  });

  it('refunds part of a payment', async () => {
    const refund = { ...(await buildFullRefund()), amountAud: '4.20' };

    expect(await gateway.refund(refund)).toMatchObject({ status: 'succeeded' });
  });

  it('refunds once for a repeated refundId', async () => {
    const refund = await buildFullRefund();

    const results = await Promise.all([gateway.refund(refund), gateway.refund(refund)]);

    expect(results).toMatchObject([{ status: 'succeeded' }, { status: 'succeeded' }]);
    expect(processor.listRefunds()).toHaveLength(1);
  });

  it('finds no refund that was never submitted', async () => {
    expect(await gateway.findRefund({ refundId: randomUUID() })).toBeNull();
  });

  it('fails a refund above the amount paid', async () => {
    const refund = { ...(await buildFullRefund()), amountAud: '100.11' };

    expect(await gateway.refund(refund)).toMatchObject({ status: 'failed' });
  });

  it('reports the outcome of a pending refund on a later call', async () => {
    const refund = await buildFullRefund();
    processor.setRefundOutcome('pending');
    expect(await gateway.refund(refund)).toMatchObject({ status: 'pending' });

    processor.setRefundOutcome('succeeded');

    expect(await gateway.refund(refund)).toMatchObject({ status: 'succeeded' });
  });
});

describe('Hyperswitch adapter', () => {
  beforeEach(() => setUpHyperswitch());

  it('sends the amount in cents', async () => {
    await createPayment();

    expect(processor.listPayments()).toMatchObject([{ amount: 10010, currency: 'AUD' }]);
  });

  it('asks for 3-D Secure', async () => {
    await createPayment();

    expect(processor.listPayments()).toMatchObject([{ authentication_type: 'three_ds' }]);
  });

  it('recovers the payment after a lost creation response', async () => {
    processor.injectFault('lost_response');
    await expect(gateway.create(FUNDING)).rejects.toThrow();

    const { processorRef } = await gateway.create(FUNDING);

    expect(processor.listPayments()).toMatchObject([{ payment_id: processorRef }]);
  });

  it('recovers the refund after a lost response', async () => {
    const refund = await buildFullRefund();
    processor.injectFault('lost_response', /^POST \/refunds/);
    await expect(gateway.refund(refund)).rejects.toThrow();

    expect(await gateway.refund(refund)).toMatchObject({ status: 'succeeded' });
    expect(processor.listRefunds()).toHaveLength(1);
  });

  it.each(['processing', 'requires_customer_action', 'review'])(
    'reports %s as processing',
    async (status) => {
      const payment = await createPayment();
      processor.completePayment(payment.processorRef, { status });

      expect(await gateway.getStatus(payment)).toMatchObject({ status: 'processing' });
    },
  );

  it.each([
    [{ status: 'succeeded', currency: 'NZD' }, null],
    [{ status: 'partially_captured', amount_received: 5000 }, '50.00'],
  ])('reports a mismatch for a payment of %j', async (changes, receivedAud) => {
    const payment = await createPayment();
    processor.completePayment(payment.processorRef, changes);

    expect(await gateway.getStatus(payment)).toMatchObject({ status: 'mismatched', receivedAud });
  });

  it.each([
    [422, 'IR_05'],
    [400, 'IR_12'],
    [400, 'IR_14'],
  ])('fails a refund that is refused with HTTP %i and %s', async (status, code) => {
    const refund = await buildFullRefund();
    processor.refuseRefunds(status, code);

    expect(await gateway.refund(refund)).toMatchObject({ status: 'failed' });
  });

  it('throws when a refund is refused with an unknown code', async () => {
    const refund = await buildFullRefund();
    processor.refuseRefunds(400, 'HE_03');

    await expect(gateway.refund(refund)).rejects.toThrow('error code HE_03');
  });

  it.each(REPLY_FAULTS)('throws on %s', async (fault) => {
    const payment = await createPayment();
    processor.injectFault(fault);

    await expect(gateway.getStatus(payment)).rejects.toThrow('Hyperswitch GET /payments');
  });

  it('throws when the API key is refused', async () => {
    await setUpHyperswitch({ environment: { HYPERSWITCH_API_KEY: 'revoked' } });

    await expect(gateway.create(FUNDING)).rejects.toThrow('HTTP 401: error code IR_01');
  });

  it('times out without a response', async () => {
    await setUpHyperswitch(SHORT_TIMEOUT);
    processor.injectFault('no_response');

    await expect(gateway.create(FUNDING)).rejects.toThrow('timeout');
  });
});

describe('Hyperswitch disputes', () => {
  const since = new Date('2026-01-01T00:00:00Z');
  beforeEach(() => setUpHyperswitch());

  it.each([
    ['dispute', 'dispute_opened', ['open']],
    ['dispute', 'dispute_challenged', ['open']],
    ['dispute', 'dispute_expired', ['lost']],
    ['dispute', 'dispute_cancelled', ['won']],
    ['arbitration', 'dispute_won', ['won']],
    ['pre_dispute', 'dispute_opened', []],
    ['pre_dispute', 'dispute_accepted', ['lost']],
  ])('reports a %s that is %s as %j', async (stage, status, expectedStatuses) => {
    processor.setDispute('pay_1', { dispute_stage: stage, dispute_status: status });

    const disputes = await gateway.listDisputes({ since });

    expect(disputes.map((dispute) => dispute.status)).toEqual(expectedStatuses);
  });

  it('pages back as far as since', async () => {
    processor.setDispute('pay_old', { created_at: '2025-12-31T00:00:00.000Z' });
    for (let index = 0; index < 150; index += 1) processor.setDispute(`pay_${index}`);

    expect(await gateway.listDisputes({ since })).toHaveLength(150);
  });
});
