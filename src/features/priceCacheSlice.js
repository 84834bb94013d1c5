import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

const mapByAsset = (prices, getValue) =>
  Object.fromEntries(prices.map((price) => [price.asset, getValue(price)]));

/**
 * The latest public prices, kept across restarts and sign-outs. Their timestamps are stored apart,
 * so that a refresh does not re-render a price that is unchanged.
 */
export const priceCacheSlice = createSlice({
  name: 'priceCache',
  initialState: { prices: null, freshness: null },
  reducers: {
    pricesReceived: (state, { payload: prices }) =>
      copyWithStructuralSharing(original(state), {
        prices: mapByAsset(
          prices,
          ({ fetchedAt, deadlineMs, expiresInSeconds, ...price }) => price,
        ),
        freshness: mapByAsset(prices, ({ fetchedAt, deadlineMs, expiresInSeconds }) => ({
          fetchedAt,
          deadlineMs,
          wasReceivedStale: expiresInSeconds === 0,
        })),
      }),
  },
  selectors: {
    selectHasPrices: (state) => Boolean(state.prices),
    selectPrice: (state, asset) => state.prices?.[asset],
    /** Selects the freshness of the oldest price among `assets`. */
    selectFreshness: (state, assets) =>
      assets
        .map((asset) => state.freshness?.[asset])
        .filter(Boolean)
        .sort((first, second) => Date.parse(first.fetchedAt) - Date.parse(second.fetchedAt))[0],
  },
});

export const { pricesReceived } = priceCacheSlice.actions;
export const { selectFreshness, selectHasPrices, selectPrice } = priceCacheSlice.selectors;
