import { ASSETS } from '../../../utils/currencies.js';

/** The platform's own token. An operator sets its price; the rate gateway prices the others. */
export const PLATFORM_ASSET = 'EPT';
export const EXCHANGE_ASSETS = ASSETS.filter((asset) => asset !== PLATFORM_ASSET);

export const MAXIMUM_PRICE_AGE_SECONDS = 60;
export const REFRESH_INTERVAL_SECONDS = 10;

/** A larger move from the accepted price needs consecutive readings that agree. */
export const CONFIRMATION_RULES = { maximumMovePct: '10', readingCount: 3, agreementPct: '2' };

/** How far the console can move the platform asset from any price that it had in the window. */
export const PLATFORM_MOVE_LIMIT = { maximumMovePct: '25', windowHours: 24 };
export const MINIMUM_PLATFORM_PRICE_AUD = '0.0001';
// Keeps the amount of the minimum trade well above the asset's smallest unit.
export const MAXIMUM_PLATFORM_PRICE_AUD = '1000000';

export const SPREAD_BPS = Object.fromEntries(
  ASSETS.map((asset) => [asset, asset === PLATFORM_ASSET ? 50 : 30]),
);
