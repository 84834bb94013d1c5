import { subHours } from 'date-fns/subHours';
import { deleteHistoryBefore, insertHistory, selectHistory, selectHistoryGaps } from './repository.js';
import { EXCHANGE_ASSETS } from './rules.js';

/** The step keeps every chart under 200 points. */
export const CHART_RANGES = {
  '1D': { hours: 24, stepMinutes: 15 },
  '1W': { hours: 7 * 24, stepMinutes: 60 },
  '1M': { hours: 30 * 24, stepMinutes: 240 },
};
export const SPARKLINE_RANGE = { hours: 24, stepMinutes: 60 };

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

/** Fills the hours that are missing after a first start or downtime from the exchange's candles. */
export async function backfillHistory(context) {
  const since = getRetentionStart(context);
  const gaps = await selectHistoryGaps(context, { assets: EXCHANGE_ASSETS, since });

  for (const { asset, firstMissingHour } of gaps) {
    await backfillAsset(context, { asset, since: firstMissingHour }).catch((error) =>
      context.logger.warn({ err: error, asset }, 'Failed to back-fill the price history'),
    );
  }
}

export function pruneHistory(context) {
  return deleteHistoryBefore(context, getRetentionStart(context));
}

async function backfillAsset(context, { asset, since }) {
  const points = await context.gateways.rate.getAssetHistory({ asset, since });
  const prices = points.map(({ aud, at }) => ({ asset, aud, fetchedAt: at }));
  await insertHistory(context, prices);
}

function getRetentionStart({ clock }) {
  return subHours(clock.now(), CHART_RANGES['1M'].hours);
}
