export const AUD_DECIMALS = 2;
export const ASSET_DECIMALS = 8;

/** Display data of the tradable assets, in display order. */
const ASSETS = {
  BTC: { name: 'Bitcoin', color: '#F7931A' },
  ETH: { name: 'Ethereum', color: '#627EEA' },
  XRP: { name: 'XRP', color: '#A0A9B4' },
  BCH: { name: 'Bitcoin Cash', color: '#8DC351' },
  USDT: { name: 'Tether', color: '#26A17B' },
  EPT: { name: 'EPT', color: '#C8F5C8' },
};

const UNKNOWN_ASSET_COLOR = '#5F6875';

export const ASSET_CODES = Object.keys(ASSETS);

// A newer server can list an asset that this version lacks, so each lookup has a fallback.
export const isKnownAsset = (code) => ASSET_CODES.includes(code);
export const getAssetName = (code) => ASSETS[code]?.name ?? code;
export const getAssetColor = (code) => ASSETS[code]?.color ?? UNKNOWN_ASSET_COLOR;

/** The destination that shows until the user has chosen or used one. */
export const DEFAULT_COUNTRY_CODE = 'KE';
