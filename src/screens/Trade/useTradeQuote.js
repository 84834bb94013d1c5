import { useIsFocused } from '@react-navigation/native';
import { useIsExpired } from '../../hooks/useDeadline';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useGetTradeQuoteQuery } from '../../services/tradesApi';
import { isQuoteForOrder } from './order';

const TYPING_DELAY_MS = 300;
// A quote is firm for 15 seconds, so the one on screen outlasts the biometric prompt.
const REFRESH_INTERVAL_MS = 8000;

/**
 * Keeps a firm quote for the memoised `order`. A new quote invalidates the previous one, so set
 * `isPaused` while one is being confirmed. Resuming fetches a new quote.
 */
export function useTradeQuote(order, { isPaused }) {
  const isFocused = useIsFocused();
  const debouncedOrder = useDebouncedValue(order, TYPING_DELAY_MS);
  const isTyping = order !== debouncedOrder;
  const { data, error, isFetching, refetch } = useGetTradeQuoteQuery(order, {
    ...usePollingOptions(REFRESH_INTERVAL_MS),
    skip: !order || isTyping || isPaused || !isFocused,
  });

  const tradeQuote = order && data && !error && isQuoteForOrder(data, order) ? data : null;
  const isExpired = useIsExpired(tradeQuote?.deadlineMs);
  return {
    tradeQuote: isExpired ? null : tradeQuote,
    isRefreshing: isTyping || isFetching,
    error,
    refetch,
  };
}
