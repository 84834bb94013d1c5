import { beforeEach, describe, expect, it } from 'vitest';
import { withUserLock } from '../../src/modules/identity/users/service.js';
import {
  expireOtcRequests,
  selectOpenOtcRequests,
} from '../../src/modules/trading/otc/repository.js';
import { executeOtcQuote } from '../../src/modules/trading/otc/service.js';
import { createOtcRequest, getOtcRequest, OTC_ORDER, quoteOtcRequest } from '../support/otc.js';
import { resetPrices, setPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { getAvailableBalance } from '../support/wallets.js';

const { context, clock, createApprovedUser, createOperator } = await startTestServer();

let client;
let operator;

beforeEach(async () => {
  await resetPrices(context);
  client = await createApprovedUser({ balances: { AUD: '200000', ETH: '12' } });
  operator = await createOperator();
});

const acceptQuote = (request) => client.post(`/otc/${request.id}/accept`);
const declineRequest = (request) => client.post(`/otc/${request.id}/decline`);
const listTrades = async () => (await client.get('/trades').expect(200)).body.items;

async function createQuotedRequest(order, quote) {
  return quoteOtcRequest(operator, await createOtcRequest(client, order), quote);
}

/** Runs the expiry job on a worker whose clock has reached the expiry of `request`. */
function runExpiryJobAhead(request) {
  return expireOtcRequests({ ...context, clock: { now: () => new Date(request.quoteExpiresAt) } });
}

describe('POST /otc', () => {
  it('accepts exactly AUD 50,000', async () => {
    expect(await createOtcRequest(client, { amount: '50000' })).toMatchObject({
      amount: '50000.00',
      status: 'requested',
      quotedPrice: null,
    });
  });

  it('refuses less than AUD 50,000', async () => {
    const { body } = await client.post('/otc', { ...OTC_ORDER, amount: '49999.99' }).expect(422);

    expect(body).toMatchObject({ code: 'otc_below_minimum', params: { field: 'amount' } });
  });

  it.each([
    [{ kycStatus: 'none' }, 'kyc_required'],
    [{ role: 'operator' }, 'customers_only'],
    [{ isFrozen: true }, 'account_frozen'],
  ])('refuses the account %o with %s', async (attributes, code) => {
    const user = await createApprovedUser(attributes);

    expect((await user.post('/otc', OTC_ORDER)).body.code).toBe(code);
  });
});

describe('an OTC request', () => {
  it('is listed newest first', async () => {
    const requests = [await createOtcRequest(client), await createOtcRequest(client)];

    expect((await client.get('/otc').expect(200)).body.items).toEqual(requests.reverse());
  });

  it('is hidden from other customers', async () => {
    const request = await createQuotedRequest();
    const otherUser = await createApprovedUser({ balances: { AUD: '200000' } });

    await otherUser.get(`/otc/${request.id}`).expect(404);
    await otherUser.post(`/otc/${request.id}/accept`).expect(404);
    await otherUser.post(`/otc/${request.id}/decline`).expect(404);
  });

  it('expires after 24 hours without a price', async () => {
    const request = await createOtcRequest(client);

    clock.advanceBy({ hours: 24, seconds: -1 });
    expect((await getOtcRequest(client, request)).status).toBe('requested');

    clock.advanceBy({ seconds: 1 });
    expect((await getOtcRequest(client, request)).status).toBe('expired');
  });

  it('expires 5 minutes after it is priced', async () => {
    const request = await createQuotedRequest();

    clock.advanceBy({ minutes: 5 });

    expect(await getOtcRequest(client, request)).toMatchObject({
      status: 'expired',
      expiresInSeconds: null,
    });
  });

  it('stops counting as open once it has expired', async () => {
    await createQuotedRequest();
    const { id } = await createOtcRequest(client);

    clock.advanceBy({ minutes: 5 });

    expect(await selectOpenOtcRequests(context, client.id)).toMatchObject([{ id }]);
  });
});

describe('POST /otc/{id}/accept', () => {
  it('succeeds in the last second', async () => {
    const request = await createQuotedRequest();
    clock.advanceBy({ seconds: 299 });

    expect((await acceptQuote(request)).body.status).toBe('accepted');
  });

  it('buys at the quoted price after the market has moved', async () => {
    const request = await createQuotedRequest();
    await setPrices(context, { BTC: '120000' });

    const { body } = await acceptQuote(request).expect(200);

    expect(await listTrades()).toMatchObject([{ id: body.tradeId, price: '100100' }]);
    expect(await getAvailableBalance(client, 'BTC')).toBe('0.60000000');
    expect(await getAvailableBalance(client, 'AUD')).toBe('139940.00');
  });

  it('sells as much of the asset as raises the AUD amount', async () => {
    const order = { base: 'ETH', side: 'sell', amount: '54890' };

    await acceptQuote(await createQuotedRequest(order, { quotedPrice: '4990' })).expect(200);

    expect(await getAvailableBalance(client, 'ETH')).toBe('1.00000000');
    expect(await getAvailableBalance(client, 'AUD')).toBe('254890.00');
  });

  it('leaves the quote open when the funds are insufficient', async () => {
    const request = await createQuotedRequest({ amount: '200000.01' });

    expect((await acceptQuote(request)).body.code).toBe('insufficient_balance');
    expect((await getOtcRequest(client, request)).status).toBe('quoted');
  });

  it('refuses an unpriced request', async () => {
    expect((await acceptQuote(await createOtcRequest(client))).body.code).toBe('otc_not_quoted');
  });

  it('refuses a quote at its expiry, before the expiry job has run', async () => {
    const request = await createQuotedRequest();
    clock.advanceBy({ minutes: 5 });

    expect((await acceptQuote(request).expect(409)).body.message).toBe('Quote expired');
  });

  it('settles once under concurrent acceptances', async () => {
    const request = await createQuotedRequest();

    const responses = await Promise.all(Array.from({ length: 8 }, () => acceptQuote(request)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(409)]);
    expect(await listTrades()).toHaveLength(1);
  });

  it('either settles or is declined when it races a decline', async () => {
    const request = await createQuotedRequest();

    const [acceptance, decline] = await Promise.all([
      acceptQuote(request),
      declineRequest(request),
    ]);

    expect([acceptance.status, decline.status].sort()).toEqual([200, 409]);
    expect(await listTrades()).toHaveLength(acceptance.ok ? 1 : 0);
  });

  it('does not settle when the expiry job wins the race', async () => {
    const request = await createQuotedRequest();

    await runExpiryJobAhead(request);

    expect((await acceptQuote(request)).body.code).toBe('quote_expired');
    expect(await listTrades()).toEqual([]);
  });

  it('stays accepted when the expiry job runs before it commits', async () => {
    const request = await createQuotedRequest();

    await withUserLock(context, client.id, async (transaction) => {
      await executeOtcQuote(transaction, { userId: client.id, otcRequestId: request.id });
      await runExpiryJobAhead(request);
    });
    await runExpiryJobAhead(request);

    expect((await getOtcRequest(client, request)).status).toBe('accepted');
  });
});

describe('POST /otc/{id}/decline', () => {
  it('withdraws an unpriced request', async () => {
    const { body } = await declineRequest(await createOtcRequest(client)).expect(200);

    expect(body).toMatchObject({ status: 'declined', declinedBy: 'customer' });
  });

  it('makes a quote impossible to accept', async () => {
    const request = await createQuotedRequest();

    await declineRequest(request).expect(200);

    expect((await acceptQuote(request)).body.code).toBe('otc_request_closed');
  });
});

it('returns the first request when POST /otc repeats its idempotency key', async () => {
  const sendRequest = () => client.post('/otc', OTC_ORDER).set('Idempotency-Key', 'key-1');
  const { body: request } = await sendRequest().expect(201);

  await sendRequest().expect(201);

  expect((await client.get('/otc')).body.items).toMatchObject([{ id: request.id }]);
});
