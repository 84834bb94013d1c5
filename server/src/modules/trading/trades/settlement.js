import { insertWithUniqueReference } from '../../../utils/references.js';
import { recordActivities } from '../../core/activity/service.js';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { postToLedger } from '../../core/ledger/postings.js';
import { increaseCostBasis, recordHoldingEvents, reduceCostBasis } from '../holdings/service.js';
import { insertTrade } from './repository.js';

const HOLDING_EVENT_TYPES = { buy: 'purchase', sell: 'sale' };

/**
 * Executes `terms` (see pricing.js) against the platform and returns the trade. The caller holds
 * the user's lock. Throws `insufficient_balance`.
 */
export async function settleTrade(context, { userId, terms, isOtc = false }) {
  const trade = await insertWithUniqueReference((reference) =>
    insertTrade(context, { userId, reference, terms, isOtc }),
  );
  await postTrade(context, trade);
  await updateCostBases(context, trade);
  await recordHoldingEvents(context, toHoldingEvents(trade));
  await recordTradeActivity(context, trade);
  return trade;
}

function postTrade(context, trade) {
  const { paid, received } = getLegs(trade);
  const wallet = getAvailableAccount(trade.userId);
  const { exchange } = PLATFORM_ACCOUNTS;
  const movements = [
    { from: wallet, to: exchange, currency: paid.asset, amount: paid.amount },
    { from: exchange, to: wallet, currency: received.asset, amount: received.amount },
  ];
  return postToLedger(context, [{ type: 'trade', referenceId: trade.id, movements }]);
}

async function updateCostBases(context, trade) {
  const { userId } = trade;
  const { paid, received } = getLegs(trade);
  if (paid.asset !== 'AUD') await reduceCostBasis(context, { userId, ...paid });
  if (received.asset !== 'AUD') await increaseCostBasis(context, { userId, ...received });
}

function toHoldingEvents(trade) {
  const { id: resourceId, userId, side, quote, valueAud } = trade;
  const { paid, received } = getLegs(trade);
  const type = quote === 'AUD' ? HOLDING_EVENT_TYPES[side] : 'swap';
  return [{ ...paid, amount: paid.amount.neg() }, received]
    .filter(({ asset }) => asset !== 'AUD')
    .map(({ asset, amount }) => ({ userId, asset, type, resourceId, amount, valueAud }));
}

function recordTradeActivity(context, trade) {
  return recordActivities(context, [
    {
      userId: trade.userId,
      type: 'trade',
      direction: trade.side === 'buy' ? 'in' : 'out',
      resourceId: trade.id,
      reference: trade.reference,
      amount: trade.baseAmount,
      currency: trade.base,
      counterAmount: trade.quoteAmount,
      counterCurrency: trade.quote,
      valueAud: trade.valueAud,
    },
  ]);
}

function getLegs({ side, base, baseAmount, quote, quoteAmount, price, quotePriceAud }) {
  const baseLeg = { asset: base, amount: baseAmount, priceAud: price.times(quotePriceAud) };
  const quoteLeg = { asset: quote, amount: quoteAmount, priceAud: quotePriceAud };
  return side === 'buy'
    ? { paid: quoteLeg, received: baseLeg }
    : { paid: baseLeg, received: quoteLeg };
}
