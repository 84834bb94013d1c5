import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createFakePayoutGateway,
  FAILING_ACCOUNT_NUMBER,
} from '../../dev/gateways/fakePayoutGateway.js';
import { buildPayout } from './payoutFixtures.js';
import { clock, startAdapters } from './setup.js';

let gateway;
let provider;

function setUpFake() {
  gateway = createFakePayoutGateway({ clock });
  provider = gateway;
}

async function setUpGsma(options) {
  const { gateways, mocks } = await startAdapters(options);
  gateway = gateways.payout;
  provider = {
    ...mocks.gsma,
    dropNextResponse: () => mocks.gsma.injectFault('lost_response', /transactions/),
  };
}

describe.each([
  ['fake', setUpFake],
  ['synchronous GSMA', setUpGsma],
  ['asynchronous GSMA', () => setUpGsma({ isPayoutAsynchronous: true })],
])('PayoutGateway contract: %s', (_name, setUp) => {
  beforeEach(() => setUp());

  it('reports a payout that settles at once as paid_out', async () => {
    expect(await gateway.submit(buildPayout())).toEqual({
      status: 'paid_out',
      payoutRef: expect.any(String),
      failureReason: null,
      collectionCode: null,
    });
  });

  it('reports a failed payout with a reason', async () => {
    const result = await gateway.submit(buildPayout({ accountNumber: FAILING_ACCOUNT_NUMBER }));

    expect(result).toMatchObject({ status: 'failed', failureReason: expect.any(String) });
  });

  it.each(['paid_out', 'failed', 'pending'])('follows a pending payout to %s', async (status) => {
    const payout = buildPayout();
    provider.setOutcome('pending');
    const { payoutRef } = await gateway.submit(payout);

    provider.setOutcome(status);

    expect(await gateway.getStatus({ payoutId: payout.payoutId, payoutRef })).toMatchObject({
      status,
    });
  });

  it('pays once for a repeated payoutId', async () => {
    const payout = buildPayout();
    const original = await gateway.submit(payout);

    expect(await gateway.submit({ ...payout, isResubmission: true })).toEqual(original);
    expect(provider.listPaidPayouts()).toHaveLength(1);
  });

  it('finds a payout by payoutId after a lost response', async () => {
    const payout = buildPayout();
    provider.dropNextResponse();
    await expect(gateway.submit(payout)).rejects.toThrow();

    const result = await gateway.getStatus({ payoutId: payout.payoutId, payoutRef: null });

    expect(result.status).toBe('paid_out');
  });

  it('reports an unknown payoutId as not_found', async () => {
    const result = await gateway.getStatus({ payoutId: randomUUID(), payoutRef: null });

    expect(result.status).toBe('not_found');
  });

  it('returns a collection code for cash pickup', async () => {
    const result = await gateway.submit(buildPayout({ method: 'cash', providerCode: null }));

    expect(result.collectionCode).toMatch(/^\d{8}$/);
  });

  it("finds an account holder's name", async () => {
    const { recipient } = buildPayout({ accountNumber: '+254700000003' });

    expect(await gateway.findAccountName(recipient)).toBe('Joseph Kamau');
  });

  it.each(['mobile_money', 'bank', 'cash'])(
    'finds no name for an unknown %s account',
    async (method) => {
      expect(await gateway.findAccountName(buildPayout({ method }).recipient)).toBeNull();
    },
  );
});

describe('fake payout gateway', () => {
  it('settles only after settlementDelayMs', async () => {
    let nowMs = 0;
    gateway = createFakePayoutGateway({
      clock: { now: () => new Date(nowMs) },
      settlementDelayMs: 4000,
    });
    const payout = buildPayout();
    expect(await gateway.submit(payout)).toMatchObject({ status: 'pending' });

    nowMs = 4000;

    expect(await gateway.getStatus(payout)).toMatchObject({ status: 'paid_out' });
  });

  it('lets a later outcome decide a payout that timed out', async () => {
    setUpFake();
    const payout = buildPayout();
    gateway.setOutcome('timeout');
    await expect(gateway.submit(payout)).rejects.toThrow('timed out');

    gateway.setOutcome('failed');

    expect(await gateway.getStatus(payout)).toMatchObject({ status: 'failed' });
  });
});
