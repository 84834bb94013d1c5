/** A proxy responds with 408 and 5xx without knowing whether the server committed. */
export const isResponseLost = ({ status }) => status === null || status === 408 || status >= 500;

/** Creates a `findResult` for useSubmit, which refetches `query` and tests it with `isApplied`. */
export function createResultFinder(query, isApplied) {
  return async () => {
    const { data, isSuccess } = await query.refetch();
    return isSuccess && isApplied(data) ? { data } : null;
  };
}
