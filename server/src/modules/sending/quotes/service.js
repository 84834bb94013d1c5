import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { createCommonError } from '../../../errors.js';
import { Big, formatAmount, parseAmount } from '../../../utils/amounts.js';
import { isExpired } from '../../../utils/dates.js';
import { assertCanMoveMoney } from '../../identity/users/guards.js';
import { priceSale } from '../../trading/trades/service.js';
import { findProvider } from '../corridors/service.js';
import { getMidRate } from '../currencyRates/service.js';
import { findRecipient, recordLastSend } from '../recipients/service.js';
import { resolveDestination } from './destinations.js';
import { createQuoteError } from './errors.js';
import { findSendAud, LOCAL_RATE, priceTransfer } from './pricing.js';
import { deleteQuotesExpiredBefore, insertQuote } from './repository.js';
import { TRANSFER_RULES } from './rules.js';

export { selectQuote as findQuote } from './repository.js';

const { minimumAud, maximumAud, quoteTtlSeconds } = TRANSFER_RULES;

// An expired quote is kept this long so that confirming it reports the expiry.
const RETENTION_HOURS = 24;

/** Prices and stores a quote. A later edit of its recipient invalidates it. */
export async function createQuote(context, { user, recipientId, handle, ...request }) {
  const { sendAud, receiveAmount, sourceAsset } = request;
  assertCanMoveMoney(user, { isCustomerOnly: Boolean(sourceAsset) });
  const destination = await resolveDestination(context, { userId: user.id, recipientId, handle });
  const { payoutCurrency } = destination.recipient;
  const price = await priceTypedAmount(context, { sendAud, receiveAmount, payoutCurrency });
  const sale =
    sourceAsset &&
    (await priceSourceSale(context, {
      userId: user.id,
      asset: sourceAsset,
      amountAud: price.sendAud,
    }));

  const expiresAt = addSeconds(context.clock.now(), quoteTtlSeconds);
  const quote = {
    userId: user.id,
    ...destination,
    ...price,
    ...sale,
    typedReceiveAmount: receiveAmount,
    expiresAt,
  };
  // Pricing can call a gateway, and the recipient may have been edited meanwhile.
  await assertRecipientUnchanged(context, quote);

  const { id } = await insertQuote(context, quote);
  return { ...quote, id, exceededTypicalMaxAmount: findExceededWalletMaximum(quote) };
}

/** Throws unless `quote` is still valid, and records it as its recipient's last send. */
export async function acceptQuote(transaction, quote) {
  const isRecipientChanged = quote.recipientId && !(await recordLastSend(transaction, quote));
  if (isRecipientChanged) throw createQuoteError('quote_invalidated');
  if (isExpired(quote.expiresAt, transaction.clock.now())) throw createCommonError('quote_expired');
}

/** Throws if the recipient of `quote` has been edited or deleted since it was priced. */
export async function assertRecipientUnchanged(context, { userId, recipientId, recipientVersion }) {
  if (!recipientId) return;
  const recipient = await findRecipient(context, { userId, recipientId });
  if (recipient?.version !== recipientVersion) throw createQuoteError('quote_invalidated');
}

export function pruneQuotes(context) {
  return deleteQuotesExpiredBefore(context, subHours(context.clock.now(), RETENTION_HOURS));
}

/** Prices `sendAud` or `receiveAmount`, a decimal string, within the limits of one transfer. */
export async function priceTypedAmount(context, { payoutCurrency, ...typedAmounts }) {
  const midRate = payoutCurrency === 'AUD' ? LOCAL_RATE : await getMidRate(context, payoutCurrency);
  const market = { midRate, payoutCurrency };

  const { field, sendAud } = resolveSendAud(typedAmounts, market);
  assertWithinTransferLimits(sendAud, field, market);
  return priceTransfer({ sendAud, ...market });
}

function resolveSendAud({ sendAud, receiveAmount }, market) {
  if (sendAud) return { field: 'sendAud', sendAud: new Big(sendAud) };

  const field = 'receiveAmount';
  const amount = parseAmount(receiveAmount, { currency: market.payoutCurrency, field });
  // After rounding, a cent below the minimum can pay as much as the minimum does.
  const isMinimum = amount.eq(priceTransfer({ sendAud: minimumAud, ...market }).receiveAmount);
  return {
    field,
    sendAud: isMinimum ? minimumAud : findSendAud({ receiveAmount: amount, ...market }),
  };
}

function assertWithinTransferLimits(sendAud, field, market) {
  if (sendAud.lt(minimumAud)) {
    const params = {
      field,
      minimumAud: formatAmount(minimumAud, 'AUD'),
      ...convertLimit(minimumAud, market),
    };
    throw createQuoteError('transfer_below_minimum', params);
  }
  if (sendAud.gt(maximumAud)) {
    const params = {
      field,
      maximumAud: formatAmount(maximumAud, 'AUD'),
      ...convertLimit(maximumAud, market),
    };
    throw createQuoteError('transfer_above_maximum', params);
  }
}

function convertLimit(limitAud, { midRate, payoutCurrency }) {
  const { receiveAmount } = priceTransfer({ sendAud: limitAud, midRate, payoutCurrency });
  return { payoutCurrency, receiveAmountLimit: formatAmount(receiveAmount, payoutCurrency) };
}

async function priceSourceSale(context, sale) {
  const { base, baseAmount, referencePrice } = await priceSale(context, sale);
  return { sourceAsset: base, sourceAmount: baseAmount, sourcePriceAud: referencePrice };
}

function findExceededWalletMaximum({ recipient, receiveAmount }) {
  const typicalMaxAmount = findProvider(recipient)?.typicalMaxAmount;
  return typicalMaxAmount && receiveAmount.gt(typicalMaxAmount) ? typicalMaxAmount : null;
}
