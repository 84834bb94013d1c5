import { createHash } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { Big } from '../../src/utils/amounts.js';
import {
  BASELINE_MID_RATES,
  BASELINE_PRICES,
  formatUtcDate,
  listUtcDates,
  listWholeHours,
} from './marketData.js';

const ASSET_VOLATILITY = { BTC: 0.012, ETH: 0.016, XRP: 0.02, BCH: 0.018, USDT: 0.001 };
const CURRENCY_VOLATILITY = 0.002;
const SIGNIFICANT_DIGITS = 7;
const RATE_SIGNIFICANT_DIGITS = 5;

/** From 20 seconds to 41 days, each three times the previous one. */
const NOISE_PERIODS_MS = Array.from({ length: 12 }, (_, index) => 20_000 * 3 ** index);

export function createSimulatedRateGateway({ clock }) {
  return {
    async getCurrencyRates() {
      return simulateCurrencyRates(formatUtcDate(clock.now()));
    },

    async getCurrencyHistory({ sinceDate }) {
      return listUtcDates(sinceDate, clock.now()).flatMap(simulateCurrencyRates);
    },

    async getAssetPrices() {
      const now = clock.now();
      return Object.keys(BASELINE_PRICES).map((asset) => ({
        asset,
        aud: simulatePrice(asset, now),
      }));
    },

    async getAssetHistory({ asset, since, stepHours }) {
      return listWholeHours(since, clock.now(), stepHours).map((at) => ({
        aud: simulatePrice(asset, at),
        at,
      }));
    },
  };
}

/**
 * Returns the series' value at the time `at`, as a decimal string. It resembles a random walk, as
 * each noise layer's amplitude grows with the square root of its period, but depends only on `at`.
 */
export function simulateValue({ seed, baseline, dailyVolatility }, at) {
  const deviation = NOISE_PERIODS_MS.reduce((sum, periodMs) => {
    const amplitude = dailyVolatility * Math.sqrt(periodMs / millisecondsInDay);
    return sum + amplitude * interpolateNoise(`${seed}:${periodMs}`, at / periodMs);
  }, 0);
  return new Big(baseline)
    .times(String(Math.exp(deviation)))
    .prec(SIGNIFICANT_DIGITS)
    .toFixed();
}

export function simulatePrice(asset, at) {
  const baseline = BASELINE_PRICES[asset];
  return simulateValue({ seed: asset, baseline, dailyVolatility: ASSET_VOLATILITY[asset] }, at);
}

function simulateCurrencyRates(date) {
  // One factor moves AUD against every currency, which keeps XOF and XAF at parity.
  const series = { seed: 'AUD', baseline: '1', dailyVolatility: CURRENCY_VOLATILITY };
  const factor = simulateValue(series, new Date(date));
  return Object.entries(BASELINE_MID_RATES).map(([currency, baseline]) => ({
    currency,
    midRate: new Big(baseline).times(factor).prec(RATE_SIGNIFICANT_DIGITS).toFixed(),
    date,
  }));
}

function interpolateNoise(seed, position) {
  const index = Math.floor(position);
  const fraction = position - index;
  return getNoise(seed, index) * (1 - fraction) + getNoise(seed, index + 1) * fraction;
}

/** Returns a deterministic number in [-1, 1). */
function getNoise(seed, index) {
  return createHash('sha256').update(`${seed}:${index}`).digest().readInt32BE() / 2 ** 31;
}
