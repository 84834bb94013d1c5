import { beforeEach, describe, expect, it } from 'vitest';
import { createOtcRequest, quoteOtcRequest } from '../support/otc.js';
import { resetPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { placeTrade, requestTradeQuote } from '../support/trades.js';

const { context, clock, createApprovedUser, createOperator } = await startTestServer();

let trader;

beforeEach(async () => {
  await resetPrices(context);
  trader = await createApprovedUser({ balances: { AUD: '200000', BTC: '1' } });
  await placeTrade(trader, { quoteAmount: '30000' });
});

describe('after a buy of AUD 30,000', () => {
  it('sends to OTC a buy that reaches the threshold within 60 seconds', async () => {
    clock.advanceBy({ seconds: 59 });

    const { body } = await requestTradeQuote(trader, { quoteAmount: '20000' });

    expect(body).toMatchObject({ code: 'otc_required', params: { recentValueAud: '30000.00' } });
  });

  it('trades again after 60 seconds', async () => {
    clock.advanceBy({ seconds: 60 });

    expect((await placeTrade(trader, { quoteAmount: '49999' })).valueAud).toBe('49999.00');
  });

  it.each([
    ['a buy that stays under the threshold', { quoteAmount: '19999.99' }],
    ['a sale', { side: 'sell', quoteAmount: '30000' }],
    ['another asset', { base: 'ETH', quoteAmount: '30000' }],
  ])('quotes %s', async (_description, order) => {
    expect((await requestTradeQuote(trader, order)).status).toBe(201);
  });

  it('does not count a trade that the desk priced', async () => {
    const request = await quoteOtcRequest(await createOperator(), await createOtcRequest(trader));
    await trader.post(`/otc/${request.id}/accept`).expect(200);

    expect((await requestTradeQuote(trader, { quoteAmount: '100' })).status).toBe(201);
  });
});
