import { usePollingOptions } from '../../hooks/usePollingOptions';
import { usePricePolling } from '../../hooks/usePrices';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useHoldingsSubscription } from '../../services/holdingsApi';
import { PRICE_POLLING_INTERVAL_MS } from '../../services/pricesApi';

/** Extends usePricePolling to the holdings, which components read with useHoldingsState. */
export function useMarketPolling() {
  const pricesQuery = usePricePolling();
  const holdingsQuery = useHoldingsSubscription(
    undefined,
    usePollingOptions(PRICE_POLLING_INTERVAL_MS),
  );
  useRefetchOnFocus(holdingsQuery);

  return {
    ...pricesQuery,
    refetch: () => Promise.all([pricesQuery.refetch(), holdingsQuery.refetch()]),
  };
}
