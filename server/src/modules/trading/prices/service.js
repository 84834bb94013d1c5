import { subSeconds } from 'date-fns/subSeconds';
import { toSinglePage } from '../../../db/paging.js';
import { withTransaction } from '../../../db/transaction.js';
import { Big } from '../../../utils/amounts.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { createPriceError } from './errors.js';
import { attachHistory, CHART_RANGES, SPARKLINE_RANGE } from './history.js';
import { insertHistory, selectPrice, selectPrices, updateFetchedAt, upsertPrices } from './repository.js';
import { formatPrice, formatPricePoint } from './responses.js';
import { MAXIMUM_PLATFORM_PRICE_AUD, MAXIMUM_PRICE_AGE_SECONDS, MINIMUM_PLATFORM_PRICE_AUD, PLATFORM_ASSET } from './rules.js';

export const AUD_PRICE = new Big('1');

/** Returns the latest AUD price of AUD and of each priced asset, by currency, however old. */
export async function getPricesAud(context) {
  const prices = await selectPrices(context);
  return { AUD: AUD_PRICE, ...Object.fromEntries(prices.map(({ asset, aud }) => [asset, aud])) };
}

/** Returns the AUD price of `currency`, or throws `price_stale` if it is too old to trade on. */
export async function getFreshPriceAud(context, currency) {
  if (currency === 'AUD') return AUD_PRICE;

  const price = await selectPrice(context, currency);
  if (!price || price.fetchedAt < subSeconds(context.clock.now(), MAXIMUM_PRICE_AGE_SECONDS)) {
    throw createPriceError('price_stale', { asset: currency });
  }
  return price.aud;
}

/** Returns the latest prices, each with its `history` over the last 24 hours. */
export async function getPricesWithDailyHistory(context) {
  return attachHistory(context, await selectPrices(context), SPARKLINE_RANGE);
}

export async function listPrices(context) {
  const prices = await getPricesWithDailyHistory(context);
  return toSinglePage(prices.map((price) => formatPrice(price, context.clock.now())));
}

export async function listPriceHistory(context, { asset, range }) {
  const price = await selectPrice(context, asset);
  if (!price) return toSinglePage([]);

  const [{ history }] = await attachHistory(context, [price], CHART_RANGES[range]);
  return toSinglePage(history.map(formatPricePoint));
}

/** Makes `prices`, each `{ asset, aud, fetchedAt }`, the current ones and adds them to the history. */
export async function publishPrices(context, prices) {
  await upsertPrices(context, prices);
  await insertHistory(context, prices);
}

export async function refreshExchangePrices(context) {
  // The time is read first, so that a slow response counts towards the age of its prices.
  const fetchedAt = context.clock.now();
  const prices = await context.gateways.rate.getAssetPrices();
  await publishPrices(
    context,
    prices.map((price) => ({ ...price, fetchedAt })),
  );
}

export async function republishPlatformPrice(context) {
  const price = await updateFetchedAt(context, PLATFORM_ASSET);
  if (price) await insertHistory(context, [price]);
}

export function setPlatformPrice(context, { operatorId, aud }) {
  const price = { asset: PLATFORM_ASSET, aud: new Big(aud), fetchedAt: context.clock.now() };
  if (price.aud.lt(MINIMUM_PLATFORM_PRICE_AUD)) {
    throw createPriceError('price_too_low', { minimumAud: MINIMUM_PLATFORM_PRICE_AUD });
  }
  if (price.aud.gt(MAXIMUM_PLATFORM_PRICE_AUD)) {
    throw createPriceError('price_too_high', { maximumAud: MAXIMUM_PLATFORM_PRICE_AUD });
  }

  return withTransaction(context, async (transaction) => {
    const previousPrice = await selectPrice(transaction, PLATFORM_ASSET);
    await publishPrices(transaction, [price]);
    await recordAuditEntry(transaction, {
      operatorId,
      action: 'price_set',
      resourceId: PLATFORM_ASSET,
      details: { asset: PLATFORM_ASSET, aud: price.aud, previousAud: previousPrice?.aud },
    });
    const [priceWithHistory] = await attachHistory(transaction, [price], SPARKLINE_RANGE);
    return formatPrice(priceWithHistory, price.fetchedAt);
  });
}
