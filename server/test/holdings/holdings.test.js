import { beforeEach, describe, expect, it } from 'vitest';
import { resetPrices, setPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { placeTrade } from '../support/trades.js';
import { depositToVault } from '../support/vault.js';

const { context, clock, createApprovedUser } = await startTestServer({ hasPriceHistory: true });

let trader;

beforeEach(async () => {
  await resetPrices(context);
  trader = await createApprovedUser({ balances: { AUD: '20000' } });
});

async function getHoldings(user) {
  return (await user.get('/holdings').expect(200)).body;
}

async function getHolding(asset) {
  return (await getHoldings(trader)).items.find((holding) => holding.asset === asset);
}

describe('GET /holdings', () => {
  it('is empty before the first trade', async () => {
    expect(await getHoldings(trader)).toMatchObject({
      items: [],
      totalValueAud: '0.00',
      hasTraded: false,
    });
  });

  it('remembers the first trade after everything is sold', async () => {
    await placeTrade(trader, { baseAmount: '0.01' });
    await placeTrade(trader, { side: 'sell', baseAmount: '0.01' });

    expect(await getHoldings(trader)).toMatchObject({ items: [], hasTraded: true });
  });

  it('values each holding and its share of the total', async () => {
    const holder = await createApprovedUser({ balances: { BTC: '0.03', ETH: '0.2' } });

    expect(await getHoldings(holder)).toMatchObject({
      totalValueAud: '4000.00',
      items: [
        { asset: 'BTC', valueAud: '3000.00', allocationPct: '75.00' },
        { asset: 'ETH', valueAud: '1000.00', allocationPct: '25.00' },
      ],
    });
  });

  it('counts the wallet, the vault and open orders', async () => {
    const holder = await createApprovedUser({ balances: { ETH: '1' } });
    await depositToVault(holder, '0.5');
    const order = { base: 'ETH', side: 'sell', type: 'limit', price: '6000', baseAmount: '0.2' };
    await holder.post('/orders', order).expect(201);

    expect(await getHoldings(holder)).toMatchObject({
      totalValueAud: '5000.00',
      items: [{ walletAmount: '0.30000000', vaultAmount: '0.50000000', orderAmount: '0.20000000' }],
    });
  });

  it('reports the change in value over 24 hours', async () => {
    const holder = await createApprovedUser({ balances: { BTC: '0.03', ETH: '0.2' } });
    clock.advanceBy({ minutes: 1 });
    await setPrices(context, { BTC: '90000' });

    expect(await getHoldings(holder)).toMatchObject({
      change24hAud: '-300.00',
      change24hPct: '-7.50',
    });
  });

  it('reports the gain against the cost', async () => {
    await placeTrade(trader, { baseAmount: '0.01' });
    await setPrices(context, { BTC: '110330' });

    expect(await getHolding('BTC')).toMatchObject({ gainAud: '100.30', gainPct: '10.00' });
  });
});

describe('average buy price', () => {
  beforeEach(async () => {
    await placeTrade(trader, { baseAmount: '0.03' });
    await setPrices(context, { BTC: '200000' });
  });

  it('is weighted by amount', async () => {
    await placeTrade(trader, { baseAmount: '0.01' });

    expect((await getHolding('BTC')).averageBuyPriceAud).toBe('125375');
  });

  it('is unchanged by a sale', async () => {
    await placeTrade(trader, { side: 'sell', baseAmount: '0.01' });

    expect((await getHolding('BTC')).averageBuyPriceAud).toBe('100300');
  });

  it('starts again after the holding was sold in full', async () => {
    await placeTrade(trader, { side: 'sell', baseAmount: '0.03' });
    await placeTrade(trader, { baseAmount: '0.01' });

    expect((await getHolding('BTC')).averageBuyPriceAud).toBe('200600');
  });

  it('is in AUD for both assets of a swap', async () => {
    await setPrices(context, { USDT: '2' });
    await placeTrade(trader, { side: 'sell', quote: 'USDT', baseAmount: '0.01' });
    await placeTrade(trader, { base: 'ETH', quote: 'USDT', baseAmount: '0.1' });

    expect((await getHolding('USDT')).averageBuyPriceAud).toBe('2');
    expect((await getHolding('ETH')).averageBuyPriceAud).toBe('5015');
  });
});
