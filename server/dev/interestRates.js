import { upsertRate } from '../src/modules/saving/vault/rateRepository.js';

const STARTING_APR_PCT = { BTC: '2.5', ETH: '4', XRP: '2', BCH: '1.5', USDT: '6.5', EPT: '8' };

/** In production, an asset earns nothing until an operator sets its APR. */
export async function publishStartingInterestRates(context) {
  for (const [asset, aprPct] of Object.entries(STARTING_APR_PCT)) {
    await upsertRate(context, { asset, aprPct, effectiveFrom: '2015-07-01' });
  }
}
