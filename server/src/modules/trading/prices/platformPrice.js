import { subHours } from 'date-fns/subHours';
import { withTransaction } from '../../../db/transaction.js';
import { Big, roundDown, roundUp } from '../../../utils/amounts.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { createPriceError } from './errors.js';
import {
  deletePricesReplacedUntil,
  insertReplacedPrice,
  selectPricesReplacedAfter,
} from './guardRepository.js';
import { attachHistory, SPARKLINE_RANGE } from './history.js';
import { insertHistory, lockPrices, selectPrice, updateFetchedAt } from './repository.js';
import { formatPrice } from './responses.js';
import {
  MAXIMUM_PLATFORM_PRICE_AUD,
  MINIMUM_PLATFORM_PRICE_AUD,
  PLATFORM_ASSET,
  PLATFORM_MOVE_LIMIT,
} from './rules.js';
import { publishPrices } from './service.js';

export async function republishPlatformPrice(context) {
  const price = await updateFetchedAt(context, PLATFORM_ASSET);
  if (price) await insertHistory(context, [price]);
}

/** Returns the move limit, and the range of prices that it lets the console set now. */
export async function getPlatformPriceLimits(context) {
  const currentPrice = await selectPrice(context, PLATFORM_ASSET);
  const replacedPrices = await selectPricesReplacedAfter(context, getWindowStart(context));
  const recentPrices = currentPrice ? [currentPrice, ...replacedPrices] : [];

  let minimumAud = new Big(MINIMUM_PLATFORM_PRICE_AUD);
  let maximumAud = new Big(MAXIMUM_PLATFORM_PRICE_AUD);
  for (const { aud } of recentPrices) {
    const moveAud = aud.times(PLATFORM_MOVE_LIMIT.maximumMovePct).div('100');
    if (aud.minus(moveAud).gt(minimumAud)) minimumAud = aud.minus(moveAud);
    if (aud.plus(moveAud).lt(maximumAud)) maximumAud = aud.plus(moveAud);
  }
  return {
    ...PLATFORM_MOVE_LIMIT,
    minimumAud: roundUp(minimumAud, PLATFORM_ASSET).toFixed(),
    maximumAud: roundDown(maximumAud, PLATFORM_ASSET).toFixed(),
  };
}

/** Sets the price from the console, within the move limit. */
export function setPlatformPrice(context, { operatorId, aud: audText }) {
  const aud = parsePlatformPrice(audText);

  return withTransaction(context, async (transaction) => {
    const [previousPrice] = await lockPrices(transaction, [PLATFORM_ASSET]);
    const limits = await getPlatformPriceLimits(transaction);
    if (aud.lt(limits.minimumAud) || aud.gt(limits.maximumAud)) {
      throw createPriceError('price_move_too_large', limits);
    }

    await deletePricesReplacedUntil(transaction, getWindowStart(transaction));
    if (previousPrice) await insertReplacedPrice(transaction, previousPrice.aud);
    return publishPlatformPrice(transaction, { operatorId, aud, previousPrice });
  });
}

/** Sets the price from the server command, past the move limit, which then starts from this price. */
export function overridePlatformPrice(context, { operatorId, aud: audText }) {
  const aud = parsePlatformPrice(audText);

  return withTransaction(context, async (transaction) => {
    const [previousPrice] = await lockPrices(transaction, [PLATFORM_ASSET]);
    await deletePricesReplacedUntil(transaction, transaction.clock.now());
    return publishPlatformPrice(transaction, { operatorId, aud, previousPrice });
  });
}

async function publishPlatformPrice(transaction, { operatorId, aud, previousPrice }) {
  const price = { asset: PLATFORM_ASSET, aud, fetchedAt: transaction.clock.now(), isPaused: false };
  await publishPrices(transaction, [price]);
  await recordAuditEntry(transaction, {
    operatorId,
    action: 'price_set',
    resourceId: PLATFORM_ASSET,
    details: { asset: PLATFORM_ASSET, aud, previousAud: previousPrice?.aud },
  });
  const [priceWithHistory] = await attachHistory(transaction, [price], SPARKLINE_RANGE);
  return formatPrice(priceWithHistory, price.fetchedAt);
}

function parsePlatformPrice(audText) {
  const aud = new Big(audText);
  if (aud.lt(MINIMUM_PLATFORM_PRICE_AUD)) {
    throw createPriceError('price_too_low', { minimumAud: MINIMUM_PLATFORM_PRICE_AUD });
  }
  if (aud.gt(MAXIMUM_PLATFORM_PRICE_AUD)) {
    throw createPriceError('price_too_high', { maximumAud: MAXIMUM_PLATFORM_PRICE_AUD });
  }
  return aud;
}

function getWindowStart({ clock }) {
  return subHours(clock.now(), PLATFORM_MOVE_LIMIT.windowHours);
}
