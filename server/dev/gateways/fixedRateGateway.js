import {
  BASELINE_MID_RATES,
  BASELINE_PRICES,
  formatUtcDate,
  listUtcDates,
  listWholeHours,
} from './marketData.js';

export function createFixedRateGateway({ clock }) {
  const prices = new Map(Object.entries(BASELINE_PRICES));
  const rates = new Map(
    Object.entries(BASELINE_MID_RATES).map(([currency, midRate]) => [currency, { midRate }]),
  );
  let isAvailable = true;

  function assertAvailable() {
    if (!isAvailable) throw new Error('Fixed rate gateway is unavailable');
  }

  return {
    async getCurrencyRates() {
      assertAvailable();
      const today = formatUtcDate(clock.now());
      return [...rates]
        .map(([currency, { midRate, date = today }]) => ({ currency, midRate, date }))
        .filter(({ midRate }) => midRate !== null);
    },

    async getCurrencyHistory({ sinceDate }) {
      assertAvailable();
      return listUtcDates(sinceDate, clock.now()).flatMap((date) =>
        Object.entries(BASELINE_MID_RATES).map(([currency, midRate]) => ({
          currency,
          midRate,
          date,
        })),
      );
    },

    async getAssetPrices() {
      assertAvailable();
      return [...prices].map(([asset, aud]) => ({ asset, aud })).filter(({ aud }) => aud !== null);
    },

    async getAssetHistory({ asset, since, stepHours }) {
      assertAvailable();
      return listWholeHours(since, clock.now(), stepHours).map((at) => ({
        aud: BASELINE_PRICES[asset],
        at,
      }));
    },

    setAssetPrice(asset, aud) {
      prices.set(asset, aud);
    },
    setCurrencyRate(currency, midRate, date) {
      rates.set(currency, { midRate, date });
    },
    setAvailable(value) {
      isAvailable = value;
    },
  };
}
