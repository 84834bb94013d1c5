import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { selectFreshness, selectHasPrices, selectPrice } from '../features/priceCacheSlice';
import { PRICE_POLLING_INTERVAL_MS, useGetPricesQuery } from '../services/pricesApi';
import { useCustomerDisabledReason } from './useCustomerDisabledReason';
import { useIsExpired } from './useDeadline';
import { usePollingOptions } from './usePollingOptions';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/**
 * Keeps the price cache current while the screen is focused, without re-rendering it on a refresh.
 * Returns a query for QueryState, which has data as soon as the cache does.
 */
export function usePricePolling() {
  const hasPrices = useSelector(selectHasPrices);
  const query = useGetPricesQuery(undefined, {
    ...usePollingOptions(PRICE_POLLING_INTERVAL_MS),
    selectFromResult: ({ error, isFetching }) =>
      hasPrices ? { currentData: true } : { error, isFetching },
  });
  useRefetchOnFocus(query);
  return query;
}

export const usePrice = (asset) => useSelector((state) => selectPrice(state, asset));

/** Returns the reference price of `base` in `quote`, or null while either price is unknown. */
export function usePairPrice({ base, quote }) {
  const basePriceAud = usePrice(base)?.aud;
  const quotePrice = usePrice(quote);
  const quotePriceAud = quote === 'AUD' ? '1' : quotePrice?.aud;
  return basePriceAud && quotePriceAud ? new Big(basePriceAud).div(quotePriceAud) : null;
}

/** Describes the oldest cached price among `assets`. */
export function usePriceFreshness(assets) {
  const freshness = useSelector((state) => selectFreshness(state, assets));
  return { ...freshness, isStale: useIsExpired(freshness?.deadlineMs) };
}

/** Returns those of `assets` that do not trade until a sharp move is confirmed. */
export function usePausedAssets(assets) {
  return useSelector(
    (state) => assets.filter((asset) => selectPrice(state, asset)?.isPaused),
    shallowEqual,
  );
}

/** Returns the reason that the user cannot trade `assets` now, or null. */
export function useTradingDisabledReason(assets) {
  const { t } = useTranslation();
  const disabledReason = useCustomerDisabledReason();
  const { isStale } = usePriceFreshness(assets);
  const isPaused = usePausedAssets(assets).length > 0;

  if (disabledReason) return disabledReason;
  if (isPaused) return t('markets.movePending');
  return isStale ? t('markets.tradingPaused') : null;
}
