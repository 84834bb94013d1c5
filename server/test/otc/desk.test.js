import { addHours } from 'date-fns/addHours';
import { beforeEach, describe, expect, it } from 'vitest';
import { OTC_RULES } from '../../src/modules/trading/otc/rules.js';
import { expireOverdueRequests } from '../../src/modules/trading/otc/service.js';
import { createOtcRequest, getOtcRequest, quoteOtcRequest, sendOtcQuote } from '../support/otc.js';
import { resetPrices } from '../support/prices.js';
import { startIsolatedServer, startTestServer } from '../support/testServer.js';

const { context, clock, createApprovedUser, createOperator } = await startTestServer();

let client;
let operator;
let request;

beforeEach(async () => {
  await resetPrices(context);
  client = await createApprovedUser();
  operator = await createOperator();
  request = await createOtcRequest(client);
});

const declineRequest = (body) => operator.post(`/operator/otc/${request.id}/decline`, body);

async function getLatestAuditEntry() {
  return (await operator.get('/operator/audit-log').expect(200)).body.items[0];
}

describe('the OTC queue', () => {
  /** Creates a priced, an unpriced and a withdrawn request, in that order, 30 seconds ago. */
  async function createQueue() {
    const server = await startIsolatedServer();
    const customer = await server.createApprovedUser({ legalName: 'Kofi Mensah' });
    const deskOperator = await server.createOperator();
    await quoteOtcRequest(deskOperator, await createOtcRequest(customer));
    await createOtcRequest(customer);
    await customer.post(`/otc/${(await createOtcRequest(customer)).id}/decline`).expect(200);
    server.clock.advanceBy({ seconds: 30 });
    return { server, deskOperator };
  }

  it('lists open requests oldest first, beside the reference price', async () => {
    const { deskOperator } = await createQueue();

    const { body } = await deskOperator.get('/operator/otc').expect(200);

    expect(body.items).toMatchObject([
      { status: 'quoted', expiresInSeconds: 270 },
      {
        status: 'requested',
        referencePrice: '100000',
        ageSeconds: 30,
        customer: { legalName: 'Kofi Mensah' },
      },
    ]);
  });

  it('counts only the requests that are waiting for a price', async () => {
    const { server } = await createQueue();

    const { body } = await (await server.createOperator()).get('/operator/queues');

    expect(body.items).toContainEqual({ name: 'otc', count: 1, oldestAgeSeconds: 30 });
  });
});

describe('POST /operator/otc/{id}/quote', () => {
  it('shows the customer the price and the amount, for 5 minutes by default', async () => {
    await quoteOtcRequest(operator, request);

    expect(await getOtcRequest(client, request)).toMatchObject({
      status: 'quoted',
      quotedPrice: '100100',
      baseAmount: '0.60000000',
      expiresInSeconds: 300,
    });
  });

  it('takes a shorter expiry', async () => {
    const { expiresInSeconds } = await quoteOtcRequest(operator, request, { expiresInSeconds: 60 });

    expect(expiresInSeconds).toBe(60);
  });

  it('refuses an expiry over 5 minutes', async () => {
    const { body } = await sendOtcQuote(operator, request, { expiresInSeconds: 301 }).expect(400);

    expect(body.params.field).toBe('expiresInSeconds');
  });

  it.each(['95000', '105000'])('accepts %s, exactly 5% from the reference', async (quotedPrice) => {
    expect((await quoteOtcRequest(operator, request, { quotedPrice })).quotedPrice).toBe(
      quotedPrice,
    );
  });

  it.each(['0', '94999.99', '105000.01'])('refuses the price %s', async (quotedPrice) => {
    const { body } = await sendOtcQuote(operator, request, { quotedPrice }).expect(422);

    expect(body.code).toBe('otc_price_out_of_range');
  });

  it('needs a fresh reference price', async () => {
    clock.advanceBy({ seconds: 61 });

    expect((await sendOtcQuote(operator, request)).body.code).toBe('price_stale');
  });

  it('refuses an expired request', async () => {
    clock.advanceBy({ hours: 24 });

    expect((await sendOtcQuote(operator, request)).body.code).toBe('otc_request_closed');
  });

  it('accepts one of two concurrent quotes', async () => {
    const operators = [operator, await createOperator()];

    const responses = await Promise.all(operators.map((user) => sendOtcQuote(user, request)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('notifies the customer', async () => {
    await quoteOtcRequest(operator, request);

    const { body } = await client.get('/notifications').expect(200);

    expect(body.items).toMatchObject([{ type: 'otc_quoted', resourceId: request.id }]);
  });

  it('writes the audit log', async () => {
    await quoteOtcRequest(operator, request);

    expect(await getLatestAuditEntry()).toMatchObject({
      action: 'otc_quoted',
      details: { quotedPrice: '100100', referencePrice: '100000' },
    });
  });
});

describe('POST /operator/otc/{id}/decline', () => {
  it('declines an unpriced request', async () => {
    await declineRequest().expect(200);

    expect(await getOtcRequest(client, request)).toMatchObject({
      status: 'declined',
      declinedBy: 'operator',
    });
  });

  it('cannot revoke a quote', async () => {
    await quoteOtcRequest(operator, request);

    expect((await declineRequest()).body.code).toBe('otc_already_quoted');
  });

  it('writes the reason to the audit log', async () => {
    await declineRequest({ reason: 'No liquidity' }).expect(200);

    expect(await getLatestAuditEntry()).toMatchObject({
      action: 'otc_declined',
      details: { reason: 'No liquidity' },
    });
  });
});

describe('a request that ends without the customer', () => {
  const listNotifications = async () => (await client.get('/notifications').expect(200)).body.items;

  it('notifies them when the desk declines it', async () => {
    await declineRequest({}).expect(200);

    expect(await listNotifications()).toMatchObject([
      { type: 'otc_declined', resourceId: request.id },
    ]);
  });

  it('notifies them once when it expires', async () => {
    clock.freezeAt(addHours(clock.now(), OTC_RULES.requestTtlHours));

    await expireOverdueRequests(context);
    await expireOverdueRequests(context);

    expect(await listNotifications()).toMatchObject([
      { type: 'otc_expired', resourceId: request.id },
    ]);
  });
});
