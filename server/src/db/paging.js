/**
 * Returns `{ items, nextCursor }` for the `cursor` and `limit` of a request. `selectRows` orders by
 * the `sequence` column: descending from `beforeSequence`, or ascending from `afterSequence`.
 */
export async function readPage({ cursor, limit }, selectRows, formatItem) {
  const rows = await selectRows({
    beforeSequence: Number(cursor ?? Number.MAX_SAFE_INTEGER),
    afterSequence: Number(cursor ?? 0),
    rowLimit: limit + 1,
  });

  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map((row) => formatItem(row)),
    nextCursor: rows.length > limit ? String(pageRows.at(-1).sequence) : null,
  };
}

/** Wraps a list of bounded length in the shape of a page. */
export function toSinglePage(items) {
  return { items, nextCursor: null };
}
