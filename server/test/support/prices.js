import { BASELINE_PRICES } from '../../dev/gateways/marketData.js';
import { STARTING_PLATFORM_PRICE_AUD } from '../../dev/platformPrice.js';
import { publishPrices } from '../../src/modules/trading/prices/service.js';

/** Publishes `pricesAud`, such as `{ BTC: '110000' }`, as fetched at the clock's time. */
export function setPrices(context, pricesAud) {
  const fetchedAt = context.clock.now();
  const prices = Object.entries(pricesAud).map(([asset, aud]) => ({ asset, aud, fetchedAt }));
  return publishPrices(context, prices);
}

export function resetPrices(context) {
  return setPrices(context, { ...BASELINE_PRICES, EPT: STARTING_PLATFORM_PRICE_AUD });
}

export async function getPrice(client, asset) {
  const { body } = await client.get('/prices').expect(200);
  return body.items.find((price) => price.asset === asset);
}
