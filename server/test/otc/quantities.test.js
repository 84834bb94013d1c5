import { beforeEach, describe, expect, it } from 'vitest';
import { quoteOtcRequest, sendOtcQuote } from '../support/otc.js';
import { resetPrices, setPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { getAvailableBalance } from '../support/wallets.js';

const { context, createApprovedUser, createOperator } = await startTestServer();
const operator = await createOperator();

let client;

beforeEach(async () => {
  await resetPrices(context);
  client = await createApprovedUser({ balances: { BTC: '1', USDT: '60000' } });
});

const sendRequest = (fields) => client.post('/otc', { base: 'BTC', ...fields });
const createRequest = async (fields) => (await sendRequest(fields).expect(201)).body;

async function tradeAtPrice(request, quotedPrice) {
  await quoteOtcRequest(operator, request, { quotedPrice });
  return (await client.post(`/otc/${request.id}/accept`).expect(200)).body;
}

describe('a request for a quantity', () => {
  it('has no amount until it is priced', async () => {
    expect(await createRequest({ side: 'sell', baseAmount: '1' })).toMatchObject({
      fixedLeg: 'base',
      baseAmount: '1.00000000',
      amount: null,
    });
  });

  it('sells exactly a whole holding after the price has moved', async () => {
    const request = await createRequest({ side: 'sell', baseAmount: '1' });
    await setPrices(context, { BTC: '99700' });

    await tradeAtPrice(request, '99650.555');

    expect(await getAvailableBalance(client, 'BTC')).toBe('0.00000000');
    expect(await getAvailableBalance(client, 'AUD')).toBe('99650.55');
  });

  it('takes a buy that only its spread brings to the threshold, as the ticket refuses it', async () => {
    expect((await sendRequest({ side: 'buy', baseAmount: '0.499' })).status).toBe(201);
  });

  it('names that quantity as a blocker of closing the account', async () => {
    await createRequest({ side: 'sell', baseAmount: '1' });

    const { blockers } = (await client.get('/me/closure')).body;

    expect(blockers[0]).toMatchObject({ currency: 'BTC', amount: '1.00000000' });
  });
});

describe('a request in USDT', () => {
  const ORDER = { side: 'buy', quote: 'USDT', amount: '60000' };

  it('is priced and settled in USDT', async () => {
    const { tradeId } = await tradeAtPrice(await createRequest(ORDER), '66700');

    expect(await getAvailableBalance(client, 'USDT')).toBe('0.00000000');
    expect((await client.get(`/trades/${tradeId}`)).body).toMatchObject({
      quote: 'USDT',
      baseAmount: '0.89955022',
      valueAud: '90000.00',
    });
  });

  it('refuses a price that was meant in AUD', async () => {
    const { body } = await sendOtcQuote(operator, await createRequest(ORDER), {
      quotedPrice: '100100',
    });

    expect(body).toMatchObject({
      code: 'otc_price_out_of_range',
      params: { referencePrice: '66666.66666667' },
    });
  });
});

it.each([
  ['otc_below_minimum', { side: 'sell', baseAmount: '0.49999999' }],
  ['otc_below_minimum', { side: 'buy', quote: 'USDT', amount: '33333' }],
  ['invalid_pair', { side: 'buy', base: 'USDT', quote: 'USDT', amount: '60000' }],
  ['invalid_request', { side: 'buy', amount: '60000', baseAmount: '1' }],
  ['invalid_request', { side: 'buy', baseAmount: '999999999999' }],
])('responds with %s to %j', async (code, fields) => {
  expect((await sendRequest(fields)).body.code).toBe(code);
});
