import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { readPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { isWithinPercent, parseAmount } from '../../../utils/amounts.js';
import { isExpired } from '../../../utils/dates.js';
import { runMoneyAction } from '../../identity/moneyActions/service.js';
import { assertCanMoveMoney } from '../../identity/users/guards.js';
import { withUserLock } from '../../identity/users/service.js';
import { getPairPrices } from '../prices/service.js';
import { createTradeError } from './errors.js';
import { assertTradeSize, assertWithinOtcWindow } from './limits.js';
import { calculateMarketTerms, calculateReferencePrice } from './pricing.js';
import {
  closeOpenTradeQuote,
  deleteTradeQuotesExpiredBefore,
  insertTradeQuote,
  selectTrade,
  selectTradeQuote,
  selectTrades,
} from './repository.js';
import { formatTrade, formatTradeQuote } from './responses.js';
import { MAXIMUM_QUOTE_DRIFT_PCT, TRADE_QUOTE_TTL_SECONDS } from './rules.js';
import { settleTrade } from './settlement.js';

const EXPIRED_QUOTE_RETENTION_HOURS = 24;

export function createTradeQuote(context, { userId, ...request }) {
  const order = parseOrder(request);

  return withUserLock(context, userId, async (transaction, user) => {
    assertCanMoveMoney(user, { isCustomerOnly: true });
    const terms = calculateMarketTerms({ ...order, ...(await getPairPrices(transaction, order)) });
    await assertTradeSize(transaction, { userId, terms });
    await assertWithinOtcWindow(transaction, { userId, terms });

    const now = transaction.clock.now();
    const expiresAt = addSeconds(now, TRADE_QUOTE_TTL_SECONDS);
    await closeOpenTradeQuote(transaction, { userId, status: 'replaced' });
    return formatTradeQuote(await insertTradeQuote(transaction, { userId, terms, expiresAt }), now);
  });
}

export function confirmTradeQuote(context, attempt, { quoteId }) {
  const { userId } = attempt;
  return runMoneyAction(context, { ...attempt, isCustomerOnly: true }, async (transaction) => {
    const terms = await consumeTradeQuote(transaction, { userId, quoteId });
    await assertMarketUnmoved(transaction, terms);
    await assertWithinOtcWindow(transaction, { userId, terms });
    return formatTrade(await settleTrade(transaction, { userId, terms }));
  });
}

export async function getTrade(context, { userId, tradeId }) {
  const trade = await selectTrade(context, { userId, tradeId });
  if (!trade) throw createCommonError('not_found');
  return formatTrade(trade);
}

export function listTrades(context, { userId, base, cursor, limit }) {
  return readPage(
    { cursor, limit },
    (range) => selectTrades(context, { userId, base, ...range }),
    formatTrade,
  );
}

export function pruneTradeQuotes(context) {
  const retentionStart = subHours(context.clock.now(), EXPIRED_QUOTE_RETENTION_HOURS);
  return deleteTradeQuotesExpiredBefore(context, retentionStart);
}

/** `quoteField` is the name that the request gives to `quoteAmount`. */
export function parseOrder(
  { base, quote, side, baseAmount, quoteAmount },
  quoteField = 'quoteAmount',
) {
  if (base === quote) throw createTradeError('invalid_pair', { base });
  return {
    base,
    quote,
    side,
    baseAmount: baseAmount && parseAmount(baseAmount, { currency: base, field: 'baseAmount' }),
    quoteAmount: quoteAmount && parseAmount(quoteAmount, { currency: quote, field: quoteField }),
  };
}

/** A stale or unconfirmed price also blocks a quote that is still firm. */
async function assertMarketUnmoved(context, terms) {
  const referencePrice = calculateReferencePrice(await getPairPrices(context, terms));
  if (!isWithinPercent(referencePrice, terms.referencePrice, MAXIMUM_QUOTE_DRIFT_PCT)) {
    throw createTradeError('price_moved');
  }
}

async function consumeTradeQuote(context, { userId, quoteId }) {
  const tradeQuote = await selectTradeQuote(context, { userId, quoteId });
  if (!tradeQuote) throw createCommonError('not_found');
  if (tradeQuote.status === 'used') throw createCommonError('quote_used');
  if (tradeQuote.status === 'replaced' || isExpired(tradeQuote.expiresAt, context.clock.now())) {
    throw createCommonError('quote_expired');
  }
  await closeOpenTradeQuote(context, { userId, status: 'used' });
  return tradeQuote;
}
