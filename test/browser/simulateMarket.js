import { simulateValue } from '../../server/dev/gateways/simulatedRateGateway';

const HOUR_MS = 3_600_000;
// A fixed time gives the same charts in every run.
const END_TIME_MS = Date.parse('2020-10-18T02:00:00Z');

/** Returns the price of `asset` at `ageMs` before now, relative to its current price. */
function getPriceRatio(asset, ageMs) {
  const series = { seed: asset, baseline: '1', dailyVolatility: asset === 'USDT' ? 0.001 : 0.016 };
  return simulateValue(series, END_TIME_MS - ageMs) / simulateValue(series, END_TIME_MS);
}

const getPastValue = (asset, value, ageMs) => (value * getPriceRatio(asset, ageMs)).toFixed(6);

const describeChange = (openingAud, closingAud) => ({
  change24hAud: (closingAud - openingAud).toFixed(2),
  change24hPct: ((closingAud / openingAud - 1) * 100).toFixed(2),
});

function simulatePrices({ items }) {
  return {
    items: items.map((price) => {
      const sparkline = Array.from({ length: 25 }, (_, index) =>
        getPastValue(price.asset, price.aud, (24 - index) * HOUR_MS),
      );
      return { ...price, sparkline, ...describeChange(sparkline[0], price.aud) };
    }),
  };
}

function listPastValues(asset, { value, endTimeMs, rangeMs }) {
  return Array.from({ length: 97 }, (_, index) => {
    const ageMs = rangeMs * (1 - index / 96);
    return { value: getPastValue(asset, value, ageMs), time: new Date(endTimeMs - ageMs) };
  });
}

function simulateBitcoinHistory({ items }) {
  const { aud, fetchedAt } = items.at(-1);
  const endTimeMs = Date.parse(fetchedAt);
  const rangeMs = Math.ceil((endTimeMs - Date.parse(items[0].fetchedAt)) / HOUR_MS) * HOUR_MS;
  const points = listPastValues('BTC', { value: aud, endTimeMs, rangeMs });
  const prices = points.map(({ value }) => Number(value));
  return {
    items: points.map(({ value, time }) => ({ aud: value, fetchedAt: time })),
    lowAud: String(Math.min(...prices)),
    highAud: String(Math.max(...prices)),
  };
}

function simulatePortfolio({ valueAud, points }) {
  const endTimeMs = Date.parse(points.at(-1).time);
  const values = listPastValues('ETH', { value: valueAud, endTimeMs, rangeMs: 24 * HOUR_MS });
  return {
    points: values.map(({ value, time }) => {
      const { change24hAud, change24hPct } = describeChange(values[0].value, value);
      return { time, valueAud: value, gainAud: change24hAud, gainPct: change24hPct };
    }),
  };
}

function simulateRates({ payoutCurrency, history }) {
  const series = { seed: payoutCurrency, baseline: '1', dailyVolatility: 0.003 };
  const getFactor = (ageDays) => simulateValue(series, END_TIME_MS - ageDays * 24 * HOUR_MS);
  return {
    history: history.map(({ date, rate }, index) => ({
      date,
      rate: ((rate * getFactor(history.length - 1 - index)) / getFactor(0)).toFixed(3),
    })),
  };
}

/** Gives the stand-in server's fixed prices a moving past, so that charts are not flat lines. */
export async function simulateMarket(page) {
  const simulations = {
    '/prices': simulatePrices,
    '/prices/BTC/history': simulateBitcoinHistory,
    '/rates': simulateRates,
    '/portfolio': simulatePortfolio,
  };
  for (const [path, simulateFields] of Object.entries(simulations)) {
    await page.route(
      (url) => url.pathname === path,
      async (route) => {
        const response = await route.fetch();
        const body = await response.json();
        await route.fulfill({ response, json: { ...body, ...simulateFields(body) } });
      },
    );
  }
}
