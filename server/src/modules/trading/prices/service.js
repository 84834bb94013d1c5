import { millisecondsInMinute } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';
import { subSeconds } from 'date-fns/subSeconds';
import { toSinglePage } from '../../../db/paging.js';
import { Big } from '../../../utils/amounts.js';
import { createPriceError } from './errors.js';
import { deleteUnconfirmedPrices } from './guardRepository.js';
import { attachHistory, CHART_RANGES, getMeasuredSince, SPARKLINE_RANGE } from './history.js';
import {
  insertHistory,
  selectPrice,
  selectPriceExtremes,
  selectPrices,
  upsertPrices,
} from './repository.js';
import { formatPrice, formatPricePoint } from './responses.js';
import { MAXIMUM_PRICE_AGE_SECONDS } from './rules.js';

export const AUD_PRICE = new Big('1');

/** Returns the latest AUD price of AUD and of each priced asset, by currency, however old. */
export async function getPricesAud(context) {
  const prices = await selectPrices(context);
  return { AUD: AUD_PRICE, ...Object.fromEntries(prices.map(({ asset, aud }) => [asset, aud])) };
}

/** Returns the AUD price of `currency` to trade on. Throws `price_unconfirmed` or `price_stale`. */
export async function getFreshPriceAud(context, currency) {
  if (currency === 'AUD') return AUD_PRICE;

  const price = await selectPrice(context, currency);
  assertConfirmed(price);
  if (!price || isStale(context, price)) throw createPriceError('price_stale', { asset: currency });
  return price.aud;
}

/** Returns the AUD prices of both currencies of a pair, and throws as `getFreshPriceAud` does. */
export async function getPairPrices(context, { base, quote }) {
  return {
    basePriceAud: await getFreshPriceAud(context, base),
    quotePriceAud: await getFreshPriceAud(context, quote),
  };
}

/** Returns `{ asset, aud }` of each asset that can trade now. */
export async function listTradablePrices(context) {
  const prices = await selectPrices(context);
  return prices.filter((price) => !price.isPaused && !isStale(context, price));
}

/** Throws `price_unconfirmed` while a sharp move of `currency` awaits confirmation. */
export async function assertNotPaused(context, currency) {
  assertConfirmed(await selectPrice(context, currency));
}

export async function listPrices(context) {
  const prices = await attachHistory(context, await selectPrices(context), SPARKLINE_RANGE);
  return toSinglePage(prices.map((price) => formatPrice(price, context.clock.now())));
}

export async function listPriceHistory(context, { asset, range }) {
  const price = await selectPrice(context, asset);
  if (!price) return { ...toSinglePage([]), highAud: null, lowAud: null, measuredSince: null };

  const { hours, stepMinutes } = CHART_RANGES[range];
  const since = subHours(context.clock.now(), hours);
  const [{ history }] = await attachHistory(context, [price], { hours, stepMinutes });
  const { highAud, lowAud } = await selectPriceExtremes(context, { asset, since });
  return {
    ...toSinglePage(history.map(formatPricePoint)),
    highAud: highAud.toFixed(),
    lowAud: lowAud.toFixed(),
    measuredSince: getMeasuredSince(history[0].fetchedAt, {
      start: since,
      stepMs: stepMinutes * millisecondsInMinute,
    }),
  };
}

/** Makes `prices`, each `{ asset, aud, fetchedAt }`, the current ones and adds them to the history. */
export async function publishPrices(context, prices) {
  const assets = prices.map(({ asset }) => asset);
  await upsertPrices(context, prices);
  await deleteUnconfirmedPrices(context, assets);
  await insertHistory(context, prices);
}

function assertConfirmed(price) {
  if (price?.isPaused) throw createPriceError('price_unconfirmed', { asset: price.asset });
}

function isStale({ clock }, { fetchedAt }) {
  return fetchedAt < subSeconds(clock.now(), MAXIMUM_PRICE_AGE_SECONDS);
}
