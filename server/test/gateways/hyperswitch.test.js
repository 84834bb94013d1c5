import { beforeEach, describe, expect, it } from 'vitest';
import { buildFullRefund, createPayment, FUNDING } from './fundingFixtures.js';
import { REPLY_FAULTS } from './mocks/mockServer.js';
import { SHORT_TIMEOUT, startAdapters } from './setup.js';

let gateway;
let processor;

async function setUpHyperswitch(options) {
  const { gateways, mocks } = await startAdapters(options);
  gateway = gateways.funding;
  processor = mocks.hyperswitch;
}

describe('Hyperswitch adapter', () => {
  beforeEach(() => setUpHyperswitch());

  it('sends the amount in cents', async () => {
    await createPayment(gateway);

    expect(processor.listPayments()).toMatchObject([{ amount: 10010, currency: 'AUD' }]);
  });

  it('asks for 3-D Secure', async () => {
    await createPayment(gateway);

    expect(processor.listPayments()).toMatchObject([{ authentication_type: 'three_ds' }]);
  });

  it('recovers the payment after a lost creation response', async () => {
    processor.injectFault('lost_response');
    await expect(gateway.create(FUNDING)).rejects.toThrow();

    const { processorRef } = await gateway.create(FUNDING);

    expect(processor.listPayments()).toMatchObject([{ payment_id: processorRef }]);
  });

  it('recovers the refund after a lost response', async () => {
    const refund = await buildFullRefund(gateway, processor);
    processor.injectFault('lost_response', /^POST \/refunds/);
    await expect(gateway.refund(refund)).rejects.toThrow();

    expect(await gateway.refund(refund)).toMatchObject({ status: 'succeeded' });
    expect(processor.listRefunds()).toHaveLength(1);
  });

  it.each(['processing', 'requires_customer_action', 'review'])(
    'reports %s as processing',
    async (status) => {
      const payment = await createPayment(gateway);
      processor.completePayment(payment.processorRef, { status });

      expect(await gateway.getStatus(payment)).toMatchObject({ status: 'processing' });
    },
  );

  it.each([
    [{ status: 'succeeded', currency: 'NZD' }, null],
    [{ status: 'partially_captured', amount_received: 5000 }, '50.00'],
  ])('reports a mismatch for a payment of %j', async (changes, receivedAud) => {
    const payment = await createPayment(gateway);
    processor.completePayment(payment.processorRef, changes);

    expect(await gateway.getStatus(payment)).toMatchObject({ status: 'mismatched', receivedAud });
  });

  it.each([
    [422, 'IR_05'],
    [400, 'IR_12'],
    [400, 'IR_14'],
  ])('fails a refund that is refused with HTTP %i and %s', async (status, code) => {
    const refund = await buildFullRefund(gateway, processor);
    processor.refuseRefunds(status, code);

    expect(await gateway.refund(refund)).toMatchObject({ status: 'failed' });
  });

  it('throws when a refund is refused with an unknown code', async () => {
    const refund = await buildFullRefund(gateway, processor);
    processor.refuseRefunds(400, 'HE_03');

    await expect(gateway.refund(refund)).rejects.toThrow('error code HE_03');
  });

  it.each(REPLY_FAULTS)('throws on %s', async (fault) => {
    const payment = await createPayment(gateway);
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
