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

  it('creates a pending payment with a checkout URL', async () => {
    expect(await gateway.create(FUNDING)).toEqual({
      processorRef: expect.any(String),
      status: 'pending',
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

  it('reports an unpaid checkout as pending', async () => {
    const payment = await createPayment();

    expect(await gateway.getStatus(payment)).toEqual({ status: 'pending', failureReason: null });
  });

  it('reports an approved payment as succeeded', async () => {
    const payment = await createApprovedPayment();

    expect(await gateway.getStatus(payment)).toEqual({ status: 'succeeded', failureReason: null });
  });

  it("reports a declined payment with the processor's reason", async () => {
    const payment = await createPayment();
    processor.declinePayment(payment.processorRef, 'Card expired');

    expect(await gateway.getStatus(payment)).toEqual({
      status: 'failed',
      failureReason: 'Card expired',
    });
  });

  it('throws when the amount taken differs from amountAud', async () => {
    const payment = await createApprovedPayment();

    await expect(gateway.getStatus({ ...payment, amountAud: '500' })).rejects.toThrow(
      'expected AUD 500',
    );
  });

  it('fails a cancelled checkout without a reason', async () => {
    const payment = await createPayment();

    await gateway.cancel(payment);

    expect(await gateway.getStatus(payment)).toEqual({ status: 'failed', failureReason: null });
  });

  it('leaves a succeeded payment unchanged on cancel', async () => {
    const payment = await createApprovedPayment();

    await gateway.cancel(payment);

    expect(await gateway.getStatus(payment)).toMatchObject({ status: 'succeeded' });
  });

  it('refunds part of a payment', async () => {
    const refund = { ...(await buildFullRefund()), amountAud: '4.20' };

    expect(await gateway.refund(refund)).toEqual({ status: 'succeeded' });
  });

  it('refunds once for a repeated refundId', async () => {
    const refund = await buildFullRefund();

    const results = await Promise.all([gateway.refund(refund), gateway.refund(refund)]);

    expect(results).toEqual([{ status: 'succeeded' }, { status: 'succeeded' }]);
    expect(processor.listRefunds()).toHaveLength(1);
  });

  it('fails a refund above the amount paid', async () => {
    const refund = { ...(await buildFullRefund()), amountAud: '100.11' };

    expect(await gateway.refund(refund)).toEqual({ status: 'failed' });
  });

  it('reports the outcome of a pending refund on a later call', async () => {
    const refund = await buildFullRefund();
    processor.setRefundOutcome('pending');
    expect(await gateway.refund(refund)).toEqual({ status: 'pending' });

    processor.setRefundOutcome('succeeded');

    expect(await gateway.refund(refund)).toEqual({ status: 'succeeded' });
  });
});

describe('Hyperswitch adapter', () => {
  beforeEach(() => setUpHyperswitch());

  it('sends the amount in cents', async () => {
    await createPayment();

    expect(processor.listPayments()).toMatchObject([{ amount: 10010, currency: 'AUD' }]);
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

    expect(await gateway.refund(refund)).toEqual({ status: 'succeeded' });
    expect(processor.listRefunds()).toHaveLength(1);
  });

  it.each(['processing', 'requires_customer_action', 'review'])(
    'reports %s as pending',
    async (status) => {
      const payment = await createPayment();
      processor.completePayment(payment.processorRef, { status });

      expect(await gateway.getStatus(payment)).toMatchObject({ status: 'pending' });
    },
  );

  it.each([
    { status: 'succeeded', currency: 'NZD' },
    { status: 'partially_captured', amount_received: 5000 },
  ])('throws for a payment of %j', async (changes) => {
    const payment = await createPayment();
    processor.completePayment(payment.processorRef, changes);

    await expect(gateway.getStatus(payment)).rejects.toThrow('expected AUD 100.10');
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
