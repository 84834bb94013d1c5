import { afterEach, describe, expect, it, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { advanceFunding } from '../../src/modules/funding/fundings/polling.js';
import { getFunding, startCheckout } from '../support/fundings.js';
import { startTestServer } from '../support/testServer.js';
import { getAvailableBalance } from '../support/wallets.js';

const testServer = await startTestServer({ logger: createLogger({ level: 'silent' }) });
const { clock, context, gateways, runJobs } = testServer;

afterEach(() => vi.restoreAllMocks());

describe('a paid checkout', () => {
  it('credits the wallet', async () => {
    const { user, processorRef } = await startCheckout(testServer);
    gateways.funding.approvePayment(processorRef);

    await runJobs();

    expect(await getAvailableBalance(user, 'AUD')).toBe('200.00');
  });

  it('credits once when several workers poll together', async () => {
    const { user, id, processorRef } = await startCheckout(testServer);
    gateways.funding.approvePayment(processorRef);

    await Promise.all([1, 2, 3].map(() => advanceFunding(context, id)));

    expect(await getAvailableBalance(user, 'AUD')).toBe('200.00');
  });

  it('shows as succeeded in the activity feed', async () => {
    const { user, id, processorRef } = await startCheckout(testServer);
    gateways.funding.approvePayment(processorRef);

    await runJobs();

    const { body } = await user.get('/activity').expect(200);
    expect(body.items).toMatchObject([{ type: 'funding', resourceId: id, status: 'succeeded' }]);
  });
});

describe('a declined checkout', () => {
  it("fails with the processor's reason", async () => {
    const { user, id, processorRef } = await startCheckout(testServer);
    gateways.funding.declinePayment(processorRef, 'Your card has expired.');

    await runJobs();

    expect(await getFunding(user, id)).toMatchObject({
      status: 'failed',
      failureCause: 'declined',
      failureReason: 'Your card has expired.',
      checkoutUrl: null,
    });
  });

  it('counts as declined without a reason too', async () => {
    const { user, id, processorRef } = await startCheckout(testServer);
    gateways.funding.declinePayment(processorRef);

    await runJobs();

    expect(await getFunding(user, id)).toMatchObject({
      failureCause: 'declined',
      failureReason: null,
    });
  });

  it('credits nothing', async () => {
    const { user, processorRef } = await startCheckout(testServer);
    gateways.funding.declinePayment(processorRef, 'Your card has expired.');

    await runJobs();

    expect(await getAvailableBalance(user, 'AUD')).toBe('0.00');
  });
});

describe('an unpaid checkout', () => {
  it('stays pending until 15 minutes have passed', async () => {
    const { user, id } = await startCheckout(testServer);
    clock.advanceBy({ minutes: 14, seconds: 59 });

    await runJobs();

    expect((await getFunding(user, id)).status).toBe('pending');
  });

  it('is cancelled after 15 minutes', async () => {
    const { user, id } = await startCheckout(testServer);
    clock.advanceBy({ minutes: 15 });

    await runJobs();

    expect(await getFunding(user, id)).toMatchObject({ status: 'failed', failureCause: 'expired' });
  });

  it('is credited if the customer pays just before the cancellation', async () => {
    const { user } = await startCheckout(testServer);
    vi.spyOn(gateways.funding, 'cancel').mockImplementation(async ({ processorRef }) =>
      gateways.funding.approvePayment(processorRef),
    );
    clock.advanceBy({ minutes: 15 });

    await runJobs();

    expect(await getAvailableBalance(user, 'AUD')).toBe('200.00');
  });

  it("is not cancelled during the bank's challenge", async () => {
    const { user, id, processorRef } = await startCheckout(testServer);
    gateways.funding.challengePayment(processorRef);
    const cancel = vi.spyOn(gateways.funding, 'cancel');
    clock.advanceBy({ minutes: 15 });

    await runJobs();

    expect(cancel).not.toHaveBeenCalledWith({ processorRef });
    expect(await getFunding(user, id)).toMatchObject({ status: 'pending', stage: 'processing' });
  });

  it('stays pending for as long as the processor is unavailable', async () => {
    const { user, id } = await startCheckout(testServer);
    gateways.funding.setAvailable(false);
    clock.advanceBy({ minutes: 30 });

    await runJobs();

    expect(await getFunding(user, id)).toMatchObject({ status: 'pending', stage: 'unconfirmed' });
  });
});

describe('POST /fundings/{id}/cancel', () => {
  const requestCancellation = ({ user, id }) => user.post(`/fundings/${id}/cancel`);

  it('cancels an unpaid checkout, and responds identically to a repeat', async () => {
    const checkout = await startCheckout(testServer);

    const { body } = await requestCancellation(checkout).expect(200);

    expect(body).toMatchObject({ status: 'failed', failureCause: 'cancelled' });
    await requestCancellation(checkout).expect(200, body);
  });

  it('credits a checkout that was already paid', async () => {
    const checkout = await startCheckout(testServer);
    gateways.funding.approvePayment(checkout.processorRef);

    const { body } = await requestCancellation(checkout).expect(200);

    expect(body.status).toBe('succeeded');
  });

  it("refuses during the bank's challenge", async () => {
    const checkout = await startCheckout(testServer);
    gateways.funding.challengePayment(checkout.processorRef);

    const { body } = await requestCancellation(checkout).expect(409);

    expect(body.code).toBe('funding_not_cancellable');
  });

  it('leaves the funding pending while the processor is unavailable', async () => {
    const checkout = await startCheckout(testServer);
    gateways.funding.setAvailable(false);

    await requestCancellation(checkout).expect(503);

    expect((await getFunding(checkout.user, checkout.id)).status).toBe('pending');
  });
});

describe.each([
  ['cancelled', (processorRef) => gateways.funding.cancel({ processorRef })],
  ['declined', (processorRef) => gateways.funding.declinePayment(processorRef)],
])('a payment that succeeds a week after it was %s', (_description, endPayment) => {
  it('is credited once, with a notification', async () => {
    const { user, processorRef } = await startCheckout(testServer);
    await endPayment(processorRef);
    await runJobs();
    clock.advanceBy({ days: 7 });

    gateways.funding.approvePayment(processorRef);
    await runJobs();
    await runJobs();

    expect(await getAvailableBalance(user, 'AUD')).toBe('200.00');
    const { body } = await user.get('/notifications');
    expect(body.items).toMatchObject([{ type: 'funding_credited' }]);
  });
});
