import { getAssetName } from '../constants/currencies';

/** Returns the side and asset of an OTC request, such as "Buy Bitcoin". */
export function describeOtcOrder(t, { side, base }) {
  return t(`otc.order.${side}`, { asset: base, assetName: getAssetName(base) });
}

/** Returns the `[amount, currency]` that the customer asked to trade. */
export function getOtcSize({ fixedLeg, base, baseAmount, quote, amount }) {
  return fixedLeg === 'base' ? [baseAmount, base] : [amount, quote];
}
