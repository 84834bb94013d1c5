import { beforeEach, describe, expect, it, vi } from 'vitest';
import { executeStatement, queryRow, queryRows, sql } from '../../src/db/sql.js';
import { backfillHistory } from '../../src/modules/trading/prices/history.js';
import { refreshExchangePrices } from '../../src/modules/trading/prices/exchangePrices.js';
import { getPrice } from '../support/prices.js';
import { START_TIME, startTestServer } from '../support/testServer.js';

const { context, clock, gateways, createApprovedUser, runJobs } = await startTestServer({
  hasPriceHistory: true,
});

let customer;

beforeEach(async () => {
  await executeStatement(context, sql`TRUNCATE prices, price_history, replaced_platform_prices`);
  gateways.rate.setAssetPrice('BTC', '100000');
  await runJobs();
  customer = await createApprovedUser();
});

async function getHistory(asset, range) {
  return (await customer.get(`/prices/${asset}/history?range=${range}`).expect(200)).body.items;
}

async function refreshBitcoinPrice(aud, delay = { seconds: 10 }) {
  clock.advanceBy(delay);
  gateways.rate.setAssetPrice('BTC', aud);
  await refreshExchangePrices(context);
}

describe('GET /prices', () => {
  it('reports the change over 24 hours', async () => {
    await refreshBitcoinPrice('102410');

    expect(await getPrice(customer, 'BTC')).toMatchObject({
      aud: '102410',
      change24hAud: '2410',
      change24hPct: '2.41',
    });
  });

  it('has an hourly sparkline that ends at the current price', async () => {
    await refreshBitcoinPrice('102410');

    expect((await getPrice(customer, 'BTC')).sparkline).toEqual([
      ...Array(24).fill('100000'),
      '102410',
    ]);
  });

  it('lets the price of an asset that the exchange omits grow old', async () => {
    await refreshBitcoinPrice(null, { seconds: 70 });

    expect(await getPrice(customer, 'BTC')).toMatchObject({ aud: '100000', expiresInSeconds: 0 });
    expect(await getPrice(customer, 'ETH')).toMatchObject({ expiresInSeconds: 60 });
  });

  it('shows the newly fetched price after the clock moved backwards', async () => {
    await refreshBitcoinPrice('90000', { days: -1 });

    expect(await getPrice(customer, 'BTC')).toMatchObject({
      aud: '90000',
      fetchedAt: clock.now().toISOString(),
    });
  });
});

describe('GET /prices/{asset}/history', () => {
  it.each([
    ['1D', 97],
    ['1W', 169],
    ['1M', 182],
    ['1Y', 184],
  ])('downsamples %s to %i points', async (range, pointCount) => {
    await executeStatement(
      context,
      sql`INSERT INTO price_history
          SELECT 'BTC', generate_series('2026-04-01Z', ${START_TIME}::timestamptz, '15 minutes'), 1
          ON CONFLICT DO NOTHING`,
    );

    expect(await getHistory('BTC', range)).toHaveLength(pointCount);
  });

  it('keeps the first price of each 15 minutes, followed by the current price', async () => {
    await refreshBitcoinPrice('101000', { minutes: 15 });
    await refreshBitcoinPrice('102000');
    await refreshBitcoinPrice('103000');

    const history = await getHistory('BTC', '1D');

    expect(history.slice(-3).map(({ aud }) => aud)).toEqual(['100000', '101000', '103000']);
  });

  it('reports a high and a low that fall between its points', async () => {
    await refreshBitcoinPrice('104000', { minutes: 15 });
    await refreshBitcoinPrice('97000', { minutes: 15 });
    await refreshBitcoinPrice('101000', { minutes: 15 });

    const { body } = await customer.get('/prices/BTC/history?range=1M').expect(200);

    expect(body).toMatchObject({ highAud: '104000', lowAud: '97000' });
  });

  it('says when a history starts if it is shorter than the range', async () => {
    await executeStatement(
      context,
      sql`DELETE FROM price_history WHERE interval_start < '2026-05-10Z'`,
    );
    const getStart = async (range) =>
      (await customer.get(`/prices/BTC/history?range=${range}`)).body.measuredSince;

    expect(await getStart('1Y')).toBe('2026-05-10T00:00:00.000Z');
    expect(await getStart('1W')).toBeNull();
  });

  it('is empty for an asset without a price', async () => {
    expect(await getHistory('EPT', '1D')).toEqual([]);
  });
});

describe('price history jobs', () => {
  it('back-fill the hours missed during downtime', async () => {
    clock.advanceBy({ days: 3 });

    await runJobs();

    expect(await getHistory('BTC', '1W')).toHaveLength(169);
  });

  it("back-fill the other assets when one asset's candles fail", async () => {
    await executeStatement(context, sql`TRUNCATE price_history`);
    const getAssetHistory = (request) =>
      request.asset === 'BTC'
        ? Promise.reject(new Error('Request timed out'))
        : gateways.rate.getAssetHistory(request);

    await backfillHistory({ ...context, gateways: { rate: { getAssetHistory } } });

    expect(await queryRow(context, sql`SELECT count(DISTINCT asset) FROM price_history`)).toEqual({
      count: 4,
    });
  });

  it('request no candles while the history is complete', async () => {
    const rate = { getAssetHistory: vi.fn() };

    await backfillHistory({ ...context, gateways: { rate } });

    expect(rate.getAssetHistory).not.toHaveBeenCalled();
  });

  it('keep one price a day of the history that is older than 30 days', async () => {
    clock.advanceBy({ days: 30 });

    await runJobs();

    const rows = await queryRows(
      context,
      sql`SELECT interval_start FROM price_history
          WHERE asset = 'BTC' AND interval_start >= '2026-05-20Z' AND interval_start < '2026-05-22Z'
          ORDER BY interval_start`,
    );
    expect(rows).toEqual([
      { intervalStart: new Date('2026-05-20T00:00:00Z') },
      { intervalStart: new Date('2026-05-21T00:00:00Z') },
    ]);
  });
});
