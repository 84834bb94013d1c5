import { afterEach, describe, expect, it, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { advanceFunding } from '../../src/modules/funding/fundings/settlement.js';
import { createFunding, getFunding } from '../support/fundings.js';
import { startTestServer } from '../support/testServer.js';
import { getAvailableBalance } from '../support/wallets.js';

const { clock, context, createUser, gateways, runJobs } = await startTestServer({
  logger: createLogger({ level: 'silent' }),
});

afterEach(() => vi.restoreAllMocks());

async function startCheckout() {
  const user = await createUser();
  const { id, processorRef } = await createFunding(user, '200');
  return { user, id, processorRef };
}

describe('a paid checkout', () => {
  it('credits the wallet', async () => {
    const { user, processorRef } = await startCheckout();
    gateways.funding.approvePayment(processorRef);

    await runJobs();

    expect(await getAvailableBalance(user, 'AUD')).toBe('200.00');
  });

  it('credits once when several workers poll together', async () => {
    const { user, id, processorRef } = await startCheckout();
    gateways.funding.approvePayment(processorRef);

    await Promise.all([1, 2, 3].map(() => advanceFunding(context, id)));

    expect(await getAvailableBalance(user, 'AUD')).toBe('200.00');
  });

  it('shows as succeeded in the activity feed', async () => {
    const { user, id, processorRef } = await startCheckout();
    gateways.funding.approvePayment(processorRef);

    await runJobs();

    const { body } = await user.get('/activity').expect(200);
    expect(body.items).toMatchObject([{ type: 'funding', resourceId: id, status: 'succeeded' }]);
  });

  it('is credited behind more than one batch of unpaid checkouts', async () => {
    const otherUser = await createUser();
    await Promise.all(Array.from({ length: 11 }, () => createFunding(otherUser)));
    const { user, processorRef } = await startCheckout();
    gateways.funding.approvePayment(processorRef);

    await runJobs();

    expect(await getAvailableBalance(user, 'AUD')).toBe('200.00');
  });
});

describe('a declined checkout', () => {
  it("fails with the processor's reason", async () => {
    const { user, id, processorRef } = await startCheckout();
    gateways.funding.declinePayment(processorRef, 'Your card has expired.');

    await runJobs();

    expect(await getFunding(user, id)).toMatchObject({
      status: 'failed',
      failureReason: 'Your card has expired.',
      checkoutUrl: null,
    });
  });

  it('credits nothing', async () => {
    const { user, processorRef } = await startCheckout();
    gateways.funding.declinePayment(processorRef, 'Your card has expired.');

    await runJobs();

    expect(await getAvailableBalance(user, 'AUD')).toBe('0.00');
  });
});

describe('an unpaid checkout', () => {
  it('stays pending until 15 minutes have passed', async () => {
    const { user, id } = await startCheckout();
    clock.advanceBy({ minutes: 14, seconds: 59 });

    await runJobs();

    expect((await getFunding(user, id)).status).toBe('pending');
  });

  it('is cancelled after 15 minutes', async () => {
    const { user, id } = await startCheckout();
    clock.advanceBy({ minutes: 15 });

    await runJobs();

    expect(await getFunding(user, id)).toMatchObject({ status: 'failed', failureReason: null });
  });

  it('is credited if the customer pays just before the cancellation', async () => {
    const { user } = await startCheckout();
    vi.spyOn(gateways.funding, 'cancel').mockImplementation(async ({ processorRef }) =>
      gateways.funding.approvePayment(processorRef),
    );
    clock.advanceBy({ minutes: 15 });

    await runJobs();

    expect(await getAvailableBalance(user, 'AUD')).toBe('200.00');
  });

  it('stays pending for as long as the processor is unavailable', async () => {
    const { user, id } = await startCheckout();
    gateways.funding.setAvailable(false);
    clock.advanceBy({ hours: 2 });

    await runJobs();

    expect((await getFunding(user, id)).status).toBe('pending');
  });
});
