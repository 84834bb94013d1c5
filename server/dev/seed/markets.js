import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { subHours } from 'date-fns/subHours';
import { executeStatement, sql } from '../../src/db/sql.js';
import { insertHistory } from '../../src/modules/trading/prices/repository.js';
import { PLATFORM_ASSET } from '../../src/modules/trading/prices/rules.js';
import { ASSETS } from '../../src/utils/currencies.js';
import { listWholeHours } from '../gateways/marketData.js';
import { simulatePrice, simulateValue } from '../gateways/simulatedRateGateway.js';
import { publishStartingPlatformPrice, STARTING_PLATFORM_PRICE_AUD } from '../platformPrice.js';
import { TEST_LOGINS } from '../testLogins.js';

const PLATFORM_PRICE_SERIES = {
  seed: PLATFORM_ASSET,
  baseline: STARTING_PLATFORM_PRICE_AUD,
  dailyVolatility: 0.01,
};

const HISTORY_DAYS = 425;

const TRADES = [
  { daysAgo: 420, side: 'buy', base: 'BTC', quote: 'AUD', quoteAmount: '900' },
  { daysAgo: 300, side: 'buy', base: 'BTC', quote: 'AUD', quoteAmount: '500' },
  { daysAgo: 240, side: 'sell', base: 'BTC', quote: 'AUD', baseAmount: '0.003' },
  { daysAgo: 94, side: 'buy', base: 'BTC', quote: 'AUD', quoteAmount: '1200' },
  { daysAgo: 71, side: 'buy', base: 'ETH', quote: 'AUD', quoteAmount: '1500' },
  { daysAgo: 44, side: 'buy', base: 'USDT', quote: 'AUD', quoteAmount: '900' },
  { daysAgo: 33, side: 'buy', base: 'EPT', quote: 'AUD', quoteAmount: '150' },
  { daysAgo: 19, side: 'buy', base: 'XRP', quote: 'USDT', quoteAmount: '250' },
  { daysAgo: 12, side: 'sell', base: 'BTC', quote: 'AUD', baseAmount: '0.008' },
  { daysAgo: 8, side: 'sell', base: 'ETH', quote: 'AUD', baseAmount: '0.05' },
  { daysAgo: 3, side: 'buy', base: 'BTC', quote: 'AUD', quoteAmount: '600' },
];

export const marketSteps = [
  { daysAgo: 95, run: ({ context }) => publishStartingPlatformPrice(context) },
  ...TRADES.map(({ daysAgo, ...order }) => ({
    daysAgo,
    hour: 19,
    run: (seedContext) => placeTrade(seedContext, order),
  })),
  { minutesAgo: 1, run: seedCharts },
];

async function placeTrade({ signIn, fundWallet }, order) {
  const customer = await signIn(TEST_LOGINS.customer);
  if (order.side === 'buy' && order.quote === 'AUD') await fundWallet(customer, order.quoteAmount);

  const { id: quoteId } = await customer.post('/trades/quotes', order);
  await customer.post('/trades', { quoteId });
}

/** Adds what the back-fill lacks: EPT, the days over a year ago, and the last day's quarter hours. */
async function seedCharts({ context, signIn }) {
  const now = context.clock.now();
  const days = listWholeHours(subHours(now, HISTORY_DAYS * 24), now, 24);
  const hours = listWholeHours(subHours(now, 30 * 24), now);
  const quarterHours = eachMinuteOfInterval({ start: subHours(now, 24), end: now }, { step: 15 });
  // Earlier steps recorded the constant starting price, which would show as spikes.
  await executeStatement(context, sql`DELETE FROM price_history WHERE asset = ${PLATFORM_ASSET}`);
  await insertHistory(context, [
    ...hours.map((time) => simulatePoint(PLATFORM_ASSET, time)),
    ...ASSETS.flatMap((asset) =>
      [...days, ...quarterHours].map((time) => simulatePoint(asset, time)),
    ),
  ]);

  const operator = await signIn(TEST_LOGINS.operator);
  await operator.put('/operator/prices/EPT', { aud: simulatePoint(PLATFORM_ASSET, now).aud });
}

function simulatePoint(asset, fetchedAt) {
  const aud =
    asset === PLATFORM_ASSET
      ? simulateValue(PLATFORM_PRICE_SERIES, fetchedAt)
      : simulatePrice(asset, fetchedAt);
  return { asset, aud, fetchedAt };
}
