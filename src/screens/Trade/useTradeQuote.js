import { useIsFocused } from '@react-navigation/native';
import { useIsExpired } from '../../hooks/useDeadline';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useGetTradeQuoteQuery } from '../../services/tradesApi';
import { isQuoteForOrder } from '../../utils/tradeOrder';

const TYPING_DELAY_MS = 300;
// A quote is firm for 15 seconds, so the one on screen outlasts the biometric prompt.
export const QUOTE_REFRESH_SECONDS = 8;

/**
 * Keeps a firm quote for the memoised `order`. A new quote invalidates the previous one, so none is
 * requested while `isSubmitting`, and the submitted one stays on screen.
 */
export function useTradeQuote(order, { isDisabled, isSubmitting }) {
  const isFocused = useIsFocused();
  const isTyping = order !== useDebouncedValue(order, TYPING_DELAY_MS);
  const isActive = order !== null && !isTyping && !isDisabled;
  const { data, error, isFetching, refetch } = useGetTradeQuoteQuery(order, {
    ...usePollingOptions(QUOTE_REFRESH_SECONDS * 1000),
    skip: !isActive || isSubmitting || !isFocused,
  });

  const tradeQuote = isActive && data && !error && isQuoteForOrder(data, order) ? data : null;
  const isExpired = useIsExpired(tradeQuote?.deadlineMs);
  return { tradeQuote: isExpired && !isSubmitting ? null : tradeQuote, error, isFetching, refetch };
}
