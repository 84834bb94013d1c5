import { ASSETS } from '../../constants/currencies';

export function getTicketTitle(t, { side, base }) {
  return t(`trade.titles.${side}`, { asset: base, assetName: ASSETS[base].name });
}
