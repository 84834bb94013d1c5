import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Each resource file injects its endpoints here. Every money action invalidates `Ledger`, so any
 * query that shows a balance or a history provides that tag.
 */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'Ledger',
    'User',
    'Recipients',
    'Notifications',
    'Alerts',
    'Cases',
    'Operator',
    'CallerIdentity',
    'SecondFactor',
    'Devices',
    'PendingEmail',
  ],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

function findCachedPage({ getState, endpoint }, { queryArg, pageParam }) {
  const { data } = api.endpoints[endpoint].select(queryArg)(getState());
  return data?.pages[data.pageParams.indexOf(pageParam)];
}

/**
 * Defines an infinite query over a cursor-paged list. Its argument holds the query parameters.
 * If `url` is a function, the argument goes to that instead.
 *
 * A refetch reloads every loaded page, so the user keeps their scroll position. A poll costs one
 * request however far they have scrolled, unless a new row has shifted the cursors. Set `isQueue`
 * for a list whose later pages gain and lose rows: a poll then reloads those too.
 */
export function definePagedQuery(build, { url, providesTags, isQueue = false }) {
  return build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
    queryFn({ queryArg, pageParam }, queryApi, _options, sendRequest) {
      const isReusable = queryApi.startReason === 'poll' && pageParam !== null && !isQueue;
      const cachedPage = isReusable && findCachedPage(queryApi, { queryArg, pageParam });
      if (cachedPage) return { data: cachedPage };

      const cursor = pageParam ?? undefined;
      return typeof url === 'function'
        ? sendRequest({ url: url(queryArg), params: { cursor } })
        : sendRequest({ url, params: { ...queryArg, cursor } });
    },
    providesTags,
  });
}

/**
 * Creates an `onQueryStarted` handler that dispatches `createAction(data, argument)` after a
 * success, if it is an action.
 */
export function dispatchOnSuccess(createAction) {
  return async (argument, { dispatch, queryFulfilled }) => {
    // The hook that started the request reports its error.
    const result = await queryFulfilled.catch(() => null);
    const action = result && createAction(result.data, argument);
    if (action) dispatch(action);
  };
}

/** Creates an `onQueryStarted` handler that merges the response into `queryName`'s entry for its ID. */
export function mergeOnSuccess(queryName) {
  return dispatchOnSuccess((resource) =>
    api.util.updateQueryData(queryName, resource.id, (cached) => ({ ...cached, ...resource })),
  );
}

/** Creates an `onQueryStarted` handler that removes the deleted ID from the array of `queryName`. */
export function removeOnSuccess(queryName) {
  return dispatchOnSuccess((_data, deletedId) =>
    api.util.updateQueryData(queryName, undefined, (items) =>
      items.filter(({ id }) => id !== deletedId),
    ),
  );
}

/** A 404 is a success too: another phone, or a request whose response was lost, has deleted it. */
export function buildDeleteRequest(url) {
  return { method: 'DELETE', url, validateStatus: (status) => status < 300 || status === 404 };
}
