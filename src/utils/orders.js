import Big from 'big.js';
import { ASSET_DECIMALS, AUD_DECIMALS } from '../constants/currencies';
import { convertBpsToPercent } from './basisPoints';

/** @returns {'limitBuy' | 'limitSale' | 'stopLoss'} */
export function getOrderKind({ side, type }) {
  if (type === 'stop') return 'stopLoss';
  return side === 'buy' ? 'limitBuy' : 'limitSale';
}

/** Returns the `[amount, currency]` that `order` holds while it is open. */
export function getHeldFunds({ side, base, baseAmount, quoteAmount }) {
  return side === 'buy' ? [quoteAmount, 'AUD'] : [baseAmount, base];
}

/** Returns the `[amount, currency]` that `order` gets if it fills at its own price. */
export function calculateProceeds({ side, base, price, baseAmount, quoteAmount }) {
  return side === 'buy'
    ? [new Big(quoteAmount).div(price).round(ASSET_DECIMALS, Big.roundDown), base]
    : [new Big(baseAmount).times(price).round(AUD_DECIMALS, Big.roundDown), 'AUD'];
}

export function addPercent(value, changePct) {
  return new Big(changePct).plus(100).times(value).div(100);
}

/** Returns the price that triggers orders of `side`: the reference price with the spread. */
export function calculateMarketPrice({ aud, spreadBps }, side) {
  return addPercent(aud, convertBpsToPercent(side === 'buy' ? spreadBps : -spreadBps));
}

export function isTriggered(order, marketPrice) {
  return getOrderKind(order) === 'limitSale'
    ? marketPrice.gte(order.price)
    : marketPrice.lte(order.price);
}
