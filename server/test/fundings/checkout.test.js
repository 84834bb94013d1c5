import { describe, expect, it, vi } from 'vitest';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { createLogger } from '../../src/logger.js';
import { createFunding, getFunding } from '../support/fundings.js';
import { startTestServer } from '../support/testServer.js';

const { anonymousClient, clock, context, createUser, gateways, runJobs, url } =
  await startTestServer({
    logger: createLogger({ level: 'silent' }),
  });

function postWithFixedKey(user) {
  return user.post('/fundings', { amountAud: '50' }).set('Idempotency-Key', 'funding-1');
}

describe('POST /fundings', () => {
  it('gives an unverified user a pending funding with a checkout', async () => {
    const funding = await createFunding(await createUser(), '200');

    expect(funding).toMatchObject({
      status: 'pending',
      stage: 'awaiting_payment',
      reference: expect.stringMatching(/^BOAB-\w{4}-\w{4}$/),
      amountAud: '200.00',
      checkoutUrl: expect.stringContaining(funding.processorRef),
    });
  });

  it.each(['10', '10000'])('accepts the limit of AUD %s', async (amountAud) => {
    const funding = await createFunding(await createUser(), amountAud);

    expect(funding.amountAud).toBe(`${amountAud}.00`);
  });

  it.each(['0', '9.99', '10000.01'])('refuses AUD %s and names the limits', async (amountAud) => {
    const user = await createUser();

    const { body } = await user.post('/fundings', { amountAud }).expect(422);

    expect(body.params).toEqual({
      field: 'amountAud',
      minimumAud: '10.00',
      maximumAud: '10000.00',
    });
  });

  it.each(['10.005', '-20', '1e3', 20])('refuses the malformed amount %j', async (amountAud) => {
    const user = await createUser();

    const { body } = await user.post('/fundings', { amountAud }).expect(400);

    expect(body.params.field).toBe('amountAud');
  });

  it('refuses a frozen account', async () => {
    const user = await createUser({ isFrozen: true });

    const { body } = await user.post('/fundings', { amountAud: '50' });

    expect(body.code).toBe('account_frozen');
  });

  it('accepts 10 of 12 concurrent unpaid checkouts', async () => {
    const user = await createUser();

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => user.post('/fundings', { amountAud: '50' })),
    );

    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body.code)).toEqual([
      'too_many_pending_fundings',
      'too_many_pending_fundings',
    ]);
  });

  it('refuses for 24 hours after 5 declines', async () => {
    const user = await createUser();
    for (let index = 0; index < 5; index += 1) {
      gateways.funding.declinePayment((await createFunding(user)).processorRef);
    }
    await runJobs();

    const { body } = await user.post('/fundings', { amountAud: '50' }).expect(422);

    expect(body.code).toBe('too_many_declined_fundings');
    clock.advanceBy({ hours: 24 });
    await user.post('/fundings', { amountAud: '50' }).expect(201);
  });

  it('creates the checkout once while the worker runs', async ({ onTestFinished }) => {
    const { create } = gateways.funding;
    const createSpy = vi
      .spyOn(gateways.funding, 'create')
      .mockImplementationOnce(async (request) => {
        await runQueuedJobs(context);
        return create(request);
      });
    onTestFinished(() => createSpy.mockRestore());

    await createFunding(await createUser());

    expect(createSpy).toHaveBeenCalledOnce();
  });

  it('returns the original funding for a repeated key, even after it was paid', async () => {
    const user = await createUser();
    const original = await postWithFixedKey(user).expect(201);
    gateways.funding.approvePayment(original.body.processorRef);
    await runJobs();

    const repeat = await postWithFixedKey(user).expect(201);

    expect(repeat.body).toEqual(original.body);
  });
});

describe('after the processor was unavailable', () => {
  async function createFundingWithoutCheckout(user) {
    gateways.funding.setAvailable(false);
    await postWithFixedKey(user).expect(503);
    gateways.funding.setAvailable(true);

    const { body: storedResult } = await user.get('/idempotency-keys/funding-1').expect(200);
    return storedResult.body;
  }

  it('opens the checkout of the stored funding on a retry', async () => {
    const user = await createUser();
    const { id } = await createFundingWithoutCheckout(user);

    const { body } = await postWithFixedKey(user).expect(201);

    expect(body).toMatchObject({ id, checkoutUrl: expect.any(String) });
  });

  it('opens the checkout of the stored funding in the job', async () => {
    const user = await createUser();
    const { id } = await createFundingWithoutCheckout(user);

    await runJobs();

    expect((await getFunding(user, id)).checkoutUrl).toEqual(expect.any(String));
  });

  it('fails the funding once 30 seconds have passed without a checkout', async () => {
    const user = await createUser();
    const { id } = await createFundingWithoutCheckout(user);
    gateways.funding.setAvailable(false);
    clock.advanceBy({ seconds: 30 });

    await runJobs();

    expect(await getFunding(user, id)).toMatchObject({
      status: 'failed',
      failureCause: 'unavailable',
    });
  });

  it('gives no checkout to a funding that was cancelled meanwhile', async () => {
    const user = await createUser();
    const { id } = await createFundingWithoutCheckout(user);
    await user.post(`/fundings/${id}/cancel`).expect(200);

    await postWithFixedKey(user).expect(503);

    expect(await getFunding(user, id)).toMatchObject({
      failureCause: 'cancelled',
      processorRef: null,
    });
  });
});

describe('the return page', () => {
  it('follows a completed checkout', async () => {
    const { checkoutUrl, processorRef } = await createFunding(await createUser());

    const response = await anonymousClient.post(new URL(checkoutUrl).pathname).expect(303);

    expect(response.headers.location).toBe(`${url}/checkout-return?payment_id=${processorRef}`);
  });

  it("leads to the app whatever the processor's query parameters", async () => {
    const { text } = await anonymousClient
      .get('/checkout-return?status=succeeded&signature=a')
      .expect(200);

    expect(text).toContain('href="boab://checkout-return"');
  });

  it("uses the browser's language", async () => {
    const { text } = await anonymousClient.get('/checkout-return').set('Accept-Language', 'fr-SN');

    expect(text).toContain('Ouvrir Boab');
  });
});

it("hides another user's funding", async () => {
  const { id } = await createFunding(await createUser());
  const otherUser = await createUser();

  const { status } = await otherUser.get(`/fundings/${id}`);

  expect(status).toBe(404);
});

it("lets staff find the customer by a funding's reference", async () => {
  const user = await createUser();
  const { reference } = await createFunding(user);
  const operator = await createUser({ role: 'operator' });

  const { body } = await operator
    .get('/operator/customers')
    .query({ query: reference })
    .expect(200);

  expect(body.items).toMatchObject([{ id: user.id }]);
});
