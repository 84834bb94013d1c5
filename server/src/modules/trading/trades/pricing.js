import { Big, roundDown, roundHalfUp, roundUp, ZERO } from '../../../utils/amounts.js';
import { SPREAD_BPS } from '../prices/rules.js';

const PRICE_DECIMALS = 8;
const BPS_PER_UNIT = '10000';

/** Returns the `price` of one unit for `side`, and the `spread` that it includes. */
export function calculateMarketPrice({ base, side, basePriceAud, quotePriceAud }) {
  const midPrice = basePriceAud.div(quotePriceAud);
  const spread = midPrice.times(String(SPREAD_BPS[base])).div(BPS_PER_UNIT);
  const price =
    side === 'buy'
      ? midPrice.plus(spread).round(PRICE_DECIMALS, Big.roundUp)
      : midPrice.minus(spread).round(PRICE_DECIMALS, Big.roundDown);
  return { price, spread };
}

/** Prices an order, which has `baseAmount` or `quoteAmount`, at the reference price and spread. */
export function calculateMarketTerms({ basePriceAud, ...order }) {
  const { price, spread } = calculateMarketPrice({ ...order, basePriceAud });
  const referencePrice = calculateReferencePrice({ ...order, basePriceAud });
  const spreadBps = SPREAD_BPS[order.base];
  return calculateTerms({ ...order, price, referencePrice, spreadBps }, spread);
}

/** Prices an order at an agreed `price`. A price better than `referencePrice` has no spread. */
export function calculateNegotiatedTerms(pricedOrder) {
  const { side, price, referencePrice } = pricedOrder;
  const difference = side === 'buy' ? price.minus(referencePrice) : referencePrice.minus(price);
  const spread = difference.gt(ZERO) ? difference : ZERO;
  const spreadBps = spread.times(BPS_PER_UNIT).div(referencePrice).round().toNumber();
  return calculateTerms({ ...pricedOrder, spreadBps }, spread);
}

export function calculateReferencePrice({ basePriceAud, quotePriceAud }) {
  return basePriceAud.div(quotePriceAud).round(PRICE_DECIMALS);
}

function calculateTerms(pricedOrder, spread) {
  const { baseAmount, quoteAmount } = calculateAmounts(pricedOrder);
  return {
    ...pricedOrder,
    baseAmount,
    quoteAmount,
    feeQuote: roundHalfUp(baseAmount.times(spread), pricedOrder.quote),
    valueAud: roundDown(quoteAmount.times(pricedOrder.quotePriceAud), 'AUD'),
  };
}

/** Derives the missing amount: what the customer receives rounds down, and what they pay, up. */
function calculateAmounts({ base, quote, side, price, baseAmount, quoteAmount }) {
  const [roundBase, roundQuote] = side === 'buy' ? [roundDown, roundUp] : [roundUp, roundDown];
  return {
    baseAmount: baseAmount ?? roundBase(quoteAmount.div(price), base),
    quoteAmount: quoteAmount ?? roundQuote(baseAmount.times(price), quote),
  };
}
