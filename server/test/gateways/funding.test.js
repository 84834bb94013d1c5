import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createFakeFundingGateway } from '../../dev/gateways/fakeFundingGateway.js';
import {
  buildFullRefund,
  createApprovedPayment,
  createPayment,
  FUNDING,
} from './fundingFixtures.js';
import { startAdapters } from './setup.js';

let gateway;
let processor;

function setUpFake() {
  gateway = createFakeFundingGateway();
  processor = gateway;
}

async function setUpHyperswitch() {
  const { gateways, mocks } = await startAdapters();
  gateway = gateways.funding;
  processor = mocks.hyperswitch;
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
    const payment = await createPayment(gateway);

    expect(await gateway.getStatus(payment)).toMatchObject({ status: 'unpaid', receivedAud: null });
  });

  it("reports a payment in the bank's challenge as processing", async () => {
    const payment = await createPayment(gateway);
    processor.challengePayment(payment.processorRef);

    expect(await gateway.getStatus(payment)).toMatchObject({ status: 'processing' });
  });

  it('reports an approved payment as succeeded', async () => {
    const payment = await createApprovedPayment(gateway, processor);

    expect(await gateway.getStatus(payment)).toEqual({
      status: 'succeeded',
      receivedAud: '100.10',
      failureReason: null,
      summary: 'succeeded: AUD 100.10',
    });
  });

  it("reports a declined payment with the processor's reason", async () => {
    const payment = await createPayment(gateway);
    processor.declinePayment(payment.processorRef, 'Card expired');

    expect(await gateway.getStatus(payment)).toMatchObject({
      status: 'declined',
      failureReason: 'Card expired',
    });
  });

  it('reports a mismatch when the amount taken differs from amountAud', async () => {
    const payment = await createApprovedPayment(gateway, processor);

    expect(await gateway.getStatus({ ...payment, amountAud: '500' })).toMatchObject({
      status: 'mismatched',
      receivedAud: '100.10',
    });
  });

  it('cancels an unpaid checkout', async () => {
    const payment = await createPayment(gateway);

    await gateway.cancel(payment);

    expect(await gateway.getStatus(payment)).toMatchObject({
      status: 'cancelled',
      failureReason: null,
    });
  });

  it('leaves a succeeded payment unchanged on cancel', async () => {
    const payment = await createApprovedPayment(gateway, processor);

    await gateway.cancel(payment);

    expect(await gateway.getStatus(payment)).toMatchObject({ status: 'succeeded' });
  });

  it('refunds part of a payment', async () => {
    const refund = { ...(await buildFullRefund(gateway, processor)), amountAud: '4.20' };

    expect(await gateway.refund(refund)).toMatchObject({ status: 'succeeded' });
  });

  it('refunds once for a repeated refundId', async () => {
    const refund = await buildFullRefund(gateway, processor);

    const results = await Promise.all([gateway.refund(refund), gateway.refund(refund)]);

    expect(results).toMatchObject([{ status: 'succeeded' }, { status: 'succeeded' }]);
    expect(processor.listRefunds()).toHaveLength(1);
  });

  it('finds no refund that was never submitted', async () => {
    expect(await gateway.findRefund({ refundId: randomUUID() })).toBeNull();
  });

  it('fails a refund above the amount paid', async () => {
    const refund = { ...(await buildFullRefund(gateway, processor)), amountAud: '100.11' };

    expect(await gateway.refund(refund)).toMatchObject({ status: 'failed' });
  });

  it('reports the outcome of a pending refund on a later call', async () => {
    const refund = await buildFullRefund(gateway, processor);
    processor.setRefundOutcome('pending');
    expect(await gateway.refund(refund)).toMatchObject({ status: 'pending' });

    processor.setRefundOutcome('succeeded');

    expect(await gateway.refund(refund)).toMatchObject({ status: 'succeeded' });
  });
});
