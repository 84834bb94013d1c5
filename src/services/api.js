import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Each resource file injects its endpoints here. Every money action invalidates `Ledger`, so any
 * query that shows a balance or a history provides that tag.
 */
export const api = createApi({
  baseQuery,
  tagTypes: ['Ledger', 'User', 'Recipients', 'Notifications', 'Operator'],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Defines an infinite query over a cursor-paged list. Its argument holds the query parameters. */
export function definePagedQuery(build, { url, providesTags }) {
  return build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
      // A refresh costs one request, however far the user has scrolled.
      refetchCachedPages: false,
    },
    query: ({ queryArg, pageParam }) => ({
      url,
      params: { ...queryArg, cursor: pageParam ?? undefined },
    }),
    providesTags,
  });
}

/** Creates an `onQueryStarted` handler that dispatches `createAction(data)` after a success. */
export function dispatchOnSuccess(createAction) {
  return async (_argument, { dispatch, queryFulfilled }) => {
    // The hook that started the request reports its error.
    const result = await queryFulfilled.catch(() => null);
    if (result) dispatch(createAction(result.data));
  };
}
