import { ASSETS } from '../constants/currencies';

/** Returns the side and asset of an OTC request, such as "Buy Bitcoin". */
export function describeOtcOrder(t, { side, base }) {
  return t(`otc.order.${side}`, { asset: base, assetName: ASSETS[base].name });
}
