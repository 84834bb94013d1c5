import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { readPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { isWithinPercent, parseAmount } from '../../../utils/amounts.js';
import { isExpired } from '../../../utils/dates.js';
import { runMoneyAction } from '../../identity/moneyActions/service.js';
import { assertCanMoveMoney } from '../../identity/users/guards.js';
import { withUserLock } from '../../identity/users/service.js';
import { AUD_PRICE, getFreshPriceAud, getPairPrices } from '../prices/service.js';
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
    return formatTrade(await executeQuotedTerms(transaction, { userId, terms }));
  });
}

/** Returns the terms that sell just enough of `asset` to raise `amountAud`, and stores nothing. */
export async function priceSale(context, { userId, asset, amountAud }) {
  const priceAud = await getFreshPriceAud(context, asset);
  const terms = calculateSaleTerms({ asset, amountAud, priceAud });
  await assertTradeSize(context, { userId, terms });
  await assertWithinOtcWindow(context, { userId, terms });
  return terms;
}

/** Executes a sale that `priceSale` priced at the reference price `priceAud`, and returns the trade. */
export function executeSale(transaction, { userId, ...sale }) {
  return executeQuotedTerms(transaction, { userId, terms: calculateSaleTerms(sale) });
}

export async function getTrade(context, { userId, tradeId }) {
  const trade = await selectTrade(context, { userId, tradeId });
  if (!trade) throw createCommonError('not_found');
  return formatTrade(trade);
}

export function listTrades(context, { userId, base, asset, cursor, limit }) {
  return readPage(
    { cursor, limit },
    (range) => selectTrades(context, { userId, base, asset, ...range }),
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

async function executeQuotedTerms(transaction, { userId, terms }) {
  await assertMarketUnmoved(transaction, terms);
  await assertWithinOtcWindow(transaction, { userId, terms });
  return settleTrade(transaction, { userId, terms });
}

function calculateSaleTerms({ asset, amountAud, priceAud }) {
  const order = { base: asset, quote: 'AUD', side: 'sell', quoteAmount: amountAud };
  return calculateMarketTerms({ ...order, basePriceAud: priceAud, quotePriceAud: AUD_PRICE });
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
