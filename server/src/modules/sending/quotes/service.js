import { isDeepStrictEqual } from 'node:util';
import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { createCommonError } from '../../../errors.js';
import { Big, formatAmount, parseAmount } from '../../../utils/amounts.js';
import { isExpired } from '../../../utils/dates.js';
import { findProvider } from '../corridors/service.js';
import { getMidRate } from '../currencyRates/service.js';
import { getRecentUsage } from '../transfers/limits.js';
import { assertCanMoveMoney } from '../../identity/users/guards.js';
import { withUserLock } from '../../identity/users/service.js';
import { resolveDestination } from './destinations.js';
import { createQuoteError } from './errors.js';
import { findSendAud, LOCAL_RATE, priceTransfer } from './pricing.js';
import {
  deleteQuotesExpiredBefore,
  insertQuote,
  markQuoteUsed,
  selectQuoteStatus,
} from './repository.js';
import { formatQuote } from './responses.js';
import { TRANSFER_RULES } from './rules.js';

const { minimumAud, maximumAud, quoteTtlSeconds } = TRANSFER_RULES;

// An expired quote is kept this long so that confirming it reports the expiry.
const RETENTION_HOURS = 24;

export async function createQuote(context, { user, recipientId, handle, sendAud, receiveAmount }) {
  assertCanMoveMoney(user);
  const target = { userId: user.id, recipientId, handle };
  const destination = await resolveDestination(context, target);
  const { payoutCurrency } = destination.recipient;
  const price = await priceTypedAmount(context, { sendAud, receiveAmount, payoutCurrency });

  return withUserLock(context, user.id, async (transaction) => {
    // Pricing can call a gateway, so it ran unlocked, and the recipient may have been edited since.
    if (!isDeepStrictEqual(await resolveDestination(transaction, target), destination)) {
      throw createQuoteError('quote_invalidated');
    }
    return storeQuote(transaction, { userId: user.id, ...destination, ...price });
  });
}

/** Marks the quote as used and returns it. Call it in a transaction, which a refusal rolls back. */
export async function consumeQuote(context, { userId, quoteId }) {
  const quote = await markQuoteUsed(context, { userId, quoteId });
  if (!quote) throw await createUnusableQuoteError(context, { userId, quoteId });
  if (isExpired(quote.expiresAt, context.clock.now())) throw createQuoteError('quote_expired');
  return quote;
}

export function pruneQuotes(context) {
  return deleteQuotesExpiredBefore(context, subHours(context.clock.now(), RETENTION_HOURS));
}

async function priceTypedAmount(context, { payoutCurrency, ...typedAmounts }) {
  const midRate = payoutCurrency === 'AUD' ? LOCAL_RATE : await getMidRate(context, payoutCurrency);
  const market = { midRate, payoutCurrency };

  const { field, sendAud } = resolveSendAud(typedAmounts, market);
  assertWithinTransferLimits(sendAud, field);
  return priceTransfer({ sendAud, ...market });
}

function resolveSendAud({ sendAud, receiveAmount }, market) {
  if (sendAud) return { field: 'sendAud', sendAud: new Big(sendAud) };

  const field = 'receiveAmount';
  const amount = parseAmount(receiveAmount, { currency: market.payoutCurrency, field });
  return { field, sendAud: findSendAud({ receiveAmount: amount, ...market }) };
}

function assertWithinTransferLimits(sendAud, field) {
  if (sendAud.lt(minimumAud)) {
    const params = { field, minimumAud: formatAmount(minimumAud, 'AUD') };
    throw createQuoteError('transfer_below_minimum', params);
  }
  if (sendAud.gt(maximumAud)) {
    const params = { field, maximumAud: formatAmount(maximumAud, 'AUD') };
    throw createQuoteError('transfer_above_maximum', params);
  }
}

async function storeQuote(context, terms) {
  const now = context.clock.now();
  const quote = { ...terms, expiresAt: addSeconds(now, quoteTtlSeconds) };
  const { id } = await insertQuote(context, quote);

  const { remainingLimitAud } = await getRecentUsage(context, quote.userId);
  const exceededTypicalMaxAmount = findExceededWalletMaximum(quote);
  return formatQuote({ ...quote, id, remainingLimitAud, exceededTypicalMaxAmount }, now);
}

function findExceededWalletMaximum({ recipient, receiveAmount }) {
  const typicalMaxAmount = findProvider(recipient)?.typicalMaxAmount;
  return typicalMaxAmount && receiveAmount.gt(typicalMaxAmount) ? typicalMaxAmount : null;
}

async function createUnusableQuoteError(context, { userId, quoteId }) {
  const quote = await selectQuoteStatus(context, { userId, quoteId });
  if (!quote) return createCommonError('not_found');
  return createQuoteError(quote.status === 'used' ? 'quote_used' : 'quote_invalidated');
}
