import { usePollingOptions } from '../../hooks/usePollingOptions';
import { usePricePolling } from '../../hooks/usePrices';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useHoldingsSubscription } from '../../services/holdingsApi';
import { PRICE_POLLING_INTERVAL_MS } from '../../services/pricesApi';

/** Polls with the prices, through the subscription hook `useSubscription`. */
export function usePolledSubscription(useSubscription, argument) {
  const query = useSubscription(argument, usePollingOptions(PRICE_POLLING_INTERVAL_MS));
  useRefetchOnFocus(query);
  return query;
}

/** Extends usePricePolling to the holdings, which components read with useHolding. */
export function useMarketPolling(...otherQueries) {
  const pricesQuery = usePricePolling();
  const holdingsQuery = usePolledSubscription(useHoldingsSubscription);
  const queries = [pricesQuery, holdingsQuery, ...otherQueries];
  return { ...pricesQuery, refetch: () => Promise.all(queries.map((query) => query.refetch())) };
}
