import { roundDown } from '../../../utils/amounts.js';
import { AUD_PRICE, getFreshPriceAud } from '../prices/service.js';
import { calculateMarketTerms } from '../trades/pricing.js';

/** Returns the terms of a fill at the current price. Throws `price_stale` or `price_unconfirmed`. */
export async function priceOrder(context, { base, side, baseAmount, quoteAmount }) {
  const prices = { basePriceAud: await getFreshPriceAud(context, base), quotePriceAud: AUD_PRICE };
  return calculateMarketTerms({ base, quote: 'AUD', side, baseAmount, quoteAmount, ...prices });
}

/** `marketPrice` includes the spread of the order's side. */
export function isTriggered({ side, type, price }, marketPrice) {
  return side === 'sell' && type === 'limit' ? marketPrice.gte(price) : marketPrice.lte(price);
}

/** Returns the AUD value of a fill at the order's price or, if it would fill now, at `marketTerms`. */
export function estimateValueAud(order, marketTerms) {
  if (order.side === 'buy' || isTriggered(order, marketTerms.price)) return marketTerms.valueAud;
  return roundDown(order.baseAmount.times(order.price), 'AUD');
}
