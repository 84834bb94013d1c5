import { beforeEach, describe, expect, it } from 'vitest';
import { executeStatement, sql } from '../../src/db/sql.js';
import { resetPrices, setPrices } from '../support/prices.js';
import { START_TIME, startTestServer } from '../support/testServer.js';
import { placeTrade } from '../support/trades.js';
import { depositToVault } from '../support/vault.js';

const { context, clock, createApprovedUser, runJobs } = await startTestServer({
  hasPriceHistory: true,
});

let trader;

beforeEach(async () => {
  await executeStatement(context, sql`TRUNCATE price_history`);
  await resetPrices(context);
  trader = await createApprovedUser({ balances: { AUD: '40000' } });
});

async function getPortfolio(range = '1D', user = trader) {
  return (await user.get(`/portfolio?range=${range}`).expect(200)).body;
}

const getCurrentPoint = async (range) => (await getPortfolio(range)).points.at(-1);

async function moveBitcoin(delay, aud) {
  clock.advanceBy(delay);
  await setPrices(context, { BTC: aud });
}

describe('the gain in a range', () => {
  it('is only the spread just after a first purchase, however the price moved before', async () => {
    await setPrices(context, { BTC: '91000' });
    await moveBitcoin({ hours: 23, minutes: 7 }, '100000');

    await placeTrade(trader, { baseAmount: '0.01' });

    expect(await getCurrentPoint()).toMatchObject({ gainAud: '-3.00', gainPct: '-0.30' });
    expect((await trader.get('/holdings')).body.change24hAud).toBe('-3.00');
  });

  it('leaves out what was gained before the range', async () => {
    await placeTrade(trader, { baseAmount: '0.1' });
    await moveBitcoin({ days: 2 }, '110000');
    await moveBitcoin({ days: 1 }, '121000');

    expect(await getCurrentPoint('1D')).toMatchObject({ gainAud: '1100.00', gainPct: '10.00' });
    expect((await getCurrentPoint('1W')).gainAud).toBe('2070.00');
  });

  it('is net of the purchases and sales in the range', async () => {
    await placeTrade(trader, { baseAmount: '0.1' });
    await moveBitcoin({ days: 2 }, '100000');
    await moveBitcoin({ days: 1 }, '100000');
    await placeTrade(trader, { baseAmount: '0.2' });
    await placeTrade(trader, { side: 'sell', baseAmount: '0.05' });

    expect(await getCurrentPoint()).toMatchObject({ valueAud: '25000.00', gainAud: '-75.00' });
  });

  it('does not count a swap as new money', async () => {
    await placeTrade(trader, { base: 'USDT', baseAmount: '1000' });
    await placeTrade(trader, { base: 'ETH', quote: 'USDT', quoteAmount: '1000' });

    expect(await getCurrentPoint()).toMatchObject({ gainAud: '-8.99', gainPct: '-0.60' });
  });

  it('says from when it is measured if the stored prices start later', async () => {
    await placeTrade(trader, { baseAmount: '0.1' });
    await moveBitcoin({ days: 5 }, '105000');
    const measuredSince = clock.now().toISOString();
    await moveBitcoin({ days: 4 }, '106000');

    const portfolio = await getPortfolio('1W');

    expect(portfolio.measuredSince).toBe(measuredSince);
    expect(portfolio.points.at(-1).gainAud).toBe('100.00');
  });
});

describe('the points', () => {
  it('value the amount held at each time that has a stored price', async () => {
    await placeTrade(trader, { baseAmount: '0.1' });
    await moveBitcoin({ hours: 1 }, '102000');
    await moveBitcoin({ hours: 3 }, '104000');
    await placeTrade(trader, { baseAmount: '0.1' });
    await moveBitcoin({ minutes: 20 }, '105000');

    const { points } = await getPortfolio('ALL');

    expect(points.map(({ time, valueAud }) => [time.slice(11, 16), valueAud])).toEqual([
      ['03:00', '10200.00'],
      ['06:00', '10400.00'],
      ['06:15', '21000.00'],
      ['06:20', '21000.00'],
    ]);
  });

  it('are only the present for a user who has held nothing', async () => {
    expect(await getPortfolio('ALL')).toMatchObject({
      hasHeldAssets: false,
      points: [{ time: START_TIME, valueAud: '0.00', gainAud: '0.00' }],
    });
  });
});

describe('the return', () => {
  it('is realised first in, first out, and unrealised on the rest', async () => {
    await placeTrade(trader, { baseAmount: '0.1' });
    await setPrices(context, { BTC: '105000' });
    await placeTrade(trader, { baseAmount: '0.1' });
    await setPrices(context, { BTC: '110000' });
    await placeTrade(trader, { side: 'sell', baseAmount: '0.15' });

    expect(await getPortfolio()).toMatchObject({
      realisedGainAud: '1154.75',
      unrealisedGainAud: '234.25',
      totalReturnAud: '1389.00',
    });
  });

  it('includes interest, and equals the gain of all time', async () => {
    clock.freezeAt('2026-06-21T02:00:00Z');
    await resetPrices(context);
    await placeTrade(trader, { base: 'ETH', baseAmount: '1' });
    await depositToVault(trader, '1');
    clock.advanceBy({ days: 10 });
    await runJobs();

    const portfolio = await getPortfolio('ALL');

    expect(portfolio).toMatchObject({
      vaultValueAud: '5005.47',
      interestAud: '5.47',
      totalReturnAud: '-9.53',
    });
    expect(portfolio.points.at(-1).gainAud).toBe('-9.53');
  });

  it('leaves out a balance that has no purchase', async () => {
    const holder = await createApprovedUser({ balances: { BTC: '0.2' } });
    await placeTrade(holder, { side: 'sell', baseAmount: '0.1' });

    expect(await getPortfolio('1D', holder)).toMatchObject({
      valueAud: '10000.00',
      totalReturnAud: '0.00',
    });
  });
});
