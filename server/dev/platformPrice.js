import { PLATFORM_ASSET } from '../src/modules/trading/prices/rules.js';
import { publishPrices } from '../src/modules/trading/prices/service.js';

export const STARTING_PLATFORM_PRICE_AUD = '0.42';

/** In production, EPT has no price until an operator sets one. */
export function publishStartingPlatformPrice(context) {
  return publishPrices(context, [
    { asset: PLATFORM_ASSET, aud: STARTING_PLATFORM_PRICE_AUD, fetchedAt: context.clock.now() },
  ]);
}
