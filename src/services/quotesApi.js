import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../features/networkSlice';
import { addDeadline } from '../utils/deadlines';
import { api } from './api';

const quotesApi = api.injectEndpoints({
  endpoints: (build) => ({
    // As a query, each quote is cached under its request.
    getQuote: build.query({
      query: (data) => ({ method: 'POST', url: '/quotes', data }),
      transformResponse: addDeadline,
      providesTags: ['Recipients'],
      keepUnusedDataFor: 0,
    }),
  }),
});

const { useQueryState, useQuerySubscription } = quotesApi.endpoints.getQuote;

/**
 * Screens that pass the same `request` share one quote. Mounting, returning to the foreground and
 * reconnecting do not replace it, so a held rate never changes without the user knowing.
 *
 * @param {import('./api').Schemas['QuoteRequest']} request
 */
export function useQuoteQuery(request) {
  const state = useQueryState(request);
  const { refetch } = useQuerySubscription(request, {
    refetchOnMountOrArgChange: false,
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });

  const isRetryDue = useSelector(selectIsOnline) && state.isError && state.error.code === 'offline';
  useEffect(() => {
    if (isRetryDue) refetch();
  }, [isRetryDue, refetch]);

  return { ...state, refetch };
}
