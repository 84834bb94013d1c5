import { getAssetName } from '../../constants/currencies';

export function getTicketTitle(t, { side, base }) {
  return t(`trade.titles.${side}`, { asset: base, assetName: getAssetName(base) });
}
