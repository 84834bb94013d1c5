import { millisecondsInHour } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';
import {
  deleteIntradayHistoryBefore,
  insertHistory,
  selectHistory,
  selectHistoryGaps,
} from './repository.js';
import { EXCHANGE_ASSETS } from './rules.js';

export { selectPricesAt as listPricesAt } from './repository.js';

/** The step keeps every chart under 200 points. */
export const CHART_RANGES = {
  '1D': { hours: 24, stepMinutes: 15 },
  '1W': { hours: 7 * 24, stepMinutes: 60 },
  '1M': { hours: 30 * 24, stepMinutes: 240 },
  '1Y': { hours: 365 * 24, stepMinutes: 2 * 24 * 60 },
};
export const SPARKLINE_RANGE = { hours: 24, stepMinutes: 60 };

const BACKFILL_RESOLUTIONS = [
  { range: '1M', stepHours: 1 },
  { range: '1Y', stepHours: 24 },
];

/** Adds `history` to each of `prices`: its points over the range, ending with the price itself. */
export async function attachHistory(context, prices, { hours, stepMinutes }) {
  const points = await selectHistory(context, {
    assets: prices.map(({ asset }) => asset),
    since: subHours(context.clock.now(), hours),
    stepMinutes,
  });
  return prices.map((price) => {
    const earlierPoints = points.filter(
      ({ asset, fetchedAt }) => asset === price.asset && fetchedAt < price.fetchedAt,
    );
    return { ...price, history: [...earlierPoints, price] };
  });
}

/** Returns the Date `firstTime` if a history that should begin at `start` begins over a step later. */
export function getMeasuredSince(firstTime, { start, stepMs }) {
  // A back-filled day has only hourly prices.
  return firstTime - start > Math.max(stepMs, millisecondsInHour) ? firstTime : null;
}

/** Fills what is missing after a first start or downtime from the exchange's candles. */
export async function backfillHistory(context) {
  for (const { range, stepHours } of BACKFILL_RESOLUTIONS) {
    const since = subHours(context.clock.now(), CHART_RANGES[range].hours);
    const gaps = await selectHistoryGaps(context, { assets: EXCHANGE_ASSETS, since, stepHours });

    for (const { asset, firstMissingTime } of gaps) {
      await backfillAsset(context, { asset, since: firstMissingTime, stepHours }).catch((error) =>
        context.logger.warn({ err: error, asset }, 'Failed to back-fill the price history'),
      );
    }
  }
}

/** Keeps one price a day of the history that is older than a month. */
export function pruneHistory(context) {
  const monthStart = subHours(context.clock.now(), CHART_RANGES['1M'].hours);
  return deleteIntradayHistoryBefore(context, monthStart);
}

async function backfillAsset(context, { asset, since, stepHours }) {
  const points = await context.gateways.rate.getAssetHistory({ asset, since, stepHours });
  const prices = points.map(({ aud, at }) => ({ asset, aud, fetchedAt: at }));
  await insertHistory(context, prices);
}
