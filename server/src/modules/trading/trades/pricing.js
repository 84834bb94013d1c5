import { Big, roundDown, roundHalfUp, roundUp, ZERO } from '../../../utils/amounts.js';
import { SPREAD_BPS } from '../prices/rules.js';
import { AUD_PRICE } from '../prices/service.js';

const PRICE_DECIMALS = 8;
const BPS_PER_UNIT = '10000';

/** Returns the `price` of one unit for `side`, and the `midPrice` and `spread` that make it. */
export function calculateMarketPrice({ base, side, basePriceAud, quotePriceAud }) {
  const midPrice = basePriceAud.div(quotePriceAud);
  const spread = midPrice.times(String(SPREAD_BPS[base])).div(BPS_PER_UNIT);
  const price =
    side === 'buy'
      ? midPrice.plus(spread).round(PRICE_DECIMALS, Big.roundUp)
      : midPrice.minus(spread).round(PRICE_DECIMALS, Big.roundDown);
  return { price, midPrice, spread };
}

/** Prices an order, which has `baseAmount` or `quoteAmount`, at the reference price and spread. */
export function calculateMarketTerms({ basePriceAud, ...order }) {
  const { price, midPrice, spread } = calculateMarketPrice({ ...order, basePriceAud });
  const referencePrice = midPrice.round(PRICE_DECIMALS);
  const spreadBps = SPREAD_BPS[order.base];
  return calculateTerms({ ...order, price, referencePrice, spreadBps }, spread);
}

/** Prices an AUD trade at an agreed `price`. A price better than `referencePrice` has no spread. */
export function calculateNegotiatedTerms({ base, side, amountAud, price, referencePrice }) {
  const difference = side === 'buy' ? price.minus(referencePrice) : referencePrice.minus(price);
  const spread = difference.gt(ZERO) ? difference : ZERO;
  const spreadBps = spread.times(BPS_PER_UNIT).div(referencePrice).round().toNumber();

  const order = { base, quote: 'AUD', side, quoteAmount: amountAud, quotePriceAud: AUD_PRICE };
  return calculateTerms({ ...order, price, referencePrice, spreadBps }, spread);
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
