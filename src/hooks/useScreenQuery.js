import { createContext, use } from 'react';

export const ScreenQueryContext = createContext(undefined);

/** Returns `query` if it is defined, or else the query of any enclosing QueryScreen. */
export function useScreenQuery(query) {
  const screenQuery = use(ScreenQueryContext);
  return query ?? screenQuery;
}
