import { toSinglePage } from '../../../db/paging.js';
import { getDecimals } from '../../../utils/currencies.js';
import corridors from './corridors.json' with { type: 'json' };

export const PAYOUT_CURRENCIES = [...new Set(corridors.map((corridor) => corridor.payoutCurrency))];

export function listCorridors() {
  return toSinglePage(
    corridors.map((corridor) => ({
      ...corridor,
      payoutDecimals: getDecimals(corridor.payoutCurrency),
    })),
  );
}

/** Returns the corridor to `countryCode`, or undefined for an unsupported country. */
export function getCorridor(countryCode) {
  return corridors.find((corridor) => corridor.countryCode === countryCode);
}

/** Returns the listed mobile money provider or bank. Cash pickup and Australian BSBs have none. */
export function findProvider({ countryCode, method, providerCode }) {
  const { mobileMoney, banks } = getCorridor(countryCode);
  const providers = method === 'bank' ? banks : mobileMoney;
  return providers.find((provider) => provider.providerCode === providerCode);
}
