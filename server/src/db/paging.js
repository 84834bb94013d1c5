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

/**
 * Returns one page of several lists, newest first by `createdAt`. Each source has the `selectRows`
 * and `formatItem` of `readPage`. The cursor joins the `beforeSequence` of each with dots.
 */
export async function readMergedPage({ cursor, limit }, sources) {
  const positions = cursor?.split('.') ?? [];
  const queues = [];
  for (const [index, { selectRows, formatItem }] of sources.entries()) {
    const beforeSequence = Number(positions[index] ?? Number.MAX_SAFE_INTEGER);
    queues.push({ rows: await selectRows({ beforeSequence, rowLimit: limit + 1 }), formatItem });
  }

  const items = [];
  while (items.length < limit && queues.some(hasRows)) {
    const { rows, formatItem } = queues.filter(hasRows).reduce(pickNewerQueue);
    items.push(formatItem(rows.shift()));
  }

  const nextPositions = queues.map(({ rows: [row] }) => (row ? row.sequence + 1 : 0));
  return { items, nextCursor: queues.some(hasRows) ? nextPositions.join('.') : null };
}

const hasRows = ({ rows }) => rows.length > 0;

const pickNewerQueue = (first, second) =>
  second.rows[0].createdAt > first.rows[0].createdAt ? second : first;
