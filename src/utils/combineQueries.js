/**
 * Merges named RTK Query results into one result for QueryState and Screen. Its `currentData` has
 * the same keys as `queriesByName`, and is undefined until every query has data.
 */
export function combineQueries(queriesByName) {
  const entries = Object.entries(queriesByName);
  const queries = Object.values(queriesByName);
  const hasAllData = queries.every((query) => query.currentData !== undefined);

  return {
    currentData: hasAllData
      ? Object.fromEntries(entries.map(([name, query]) => [name, query.currentData]))
      : undefined,
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
