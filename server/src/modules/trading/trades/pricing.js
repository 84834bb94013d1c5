import { Big, roundDown, roundHalfUp, roundUp, ZERO } from '../../../utils/amounts.js';
import { SPREAD_BPS } from '../prices/rules.js';
import { AUD_PRICE } from '../prices/service.js';

const PRICE_DECIMALS = 8;
const BPS_PER_UNIT = '10000';

/** Prices an order, which has `baseAmount` or `quoteAmount`, at the reference price and spread. */
export function calculateMarketTerms({ basePriceAud, quotePriceAud, ...order }) {
  const spreadBps = SPREAD_BPS[order.base];
  const midPrice = basePriceAud.div(quotePriceAud);
  const spread = midPrice.times(String(spreadBps)).div(BPS_PER_UNIT);
  const price =
    order.side === 'buy'
      ? midPrice.plus(spread).round(PRICE_DECIMALS, Big.roundUp)
      : midPrice.minus(spread).round(PRICE_DECIMALS, Big.roundDown);

  const referencePrice = midPrice.round(PRICE_DECIMALS);
  return calculateTerms({ ...order, price, referencePrice, quotePriceAud, spreadBps }, spread);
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
