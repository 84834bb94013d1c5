import { describe, expect, it } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createFunding, getFunding } from '../support/fundings.js';
import { startTestServer } from '../support/testServer.js';

const { anonymousClient, createUser, gateways, runJobs, url } = await startTestServer({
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
});

describe('the return page', () => {
  it('follows a completed checkout', async () => {
    const { checkoutUrl } = await createFunding(await createUser());

    const response = await anonymousClient.post(new URL(checkoutUrl).pathname).expect(303);

    expect(response.headers.location).toBe(`${url}/checkout-return`);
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
