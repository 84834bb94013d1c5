import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectFreshness, selectHasPrices, selectPrice } from '../features/priceCacheSlice';
import { PRICE_POLLING_INTERVAL_MS, useGetPricesQuery } from '../services/pricesApi';
import { useCurrentUser } from './useCurrentUser';
import { useIsExpired } from './useDeadline';
import { useMoneyDisabledReason } from './useMoneyAction';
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

/** Describes the oldest cached price among `assets`. */
export function usePriceFreshness(assets) {
  const freshness = useSelector((state) => selectFreshness(state, assets));
  return { ...freshness, isStale: useIsExpired(freshness?.deadlineMs) };
}

/** Returns the reason that the user cannot trade `assets` now, or null. */
export function useTradingDisabledReason(assets) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const moneyDisabledReason = useMoneyDisabledReason();
  const { isStale } = usePriceFreshness(assets);

  if (moneyDisabledReason) return moneyDisabledReason;
  if (role === 'operator') return t('errors.customers_only');
  return isStale ? t('markets.tradingPaused') : null;
}
