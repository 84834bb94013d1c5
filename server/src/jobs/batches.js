const BATCH_SIZE = 8;
const CONCURRENCY = 8;

/**
 * Calls `processRow` for every row that `selectRows({ afterSequence, rowLimit })` returns, a few at
 * a time. A row that fails is logged. Neither a failed nor a slow row blocks the rows after it.
 */
export async function processInBatches(context, selectRows, processRow) {
  // The consumers share this iterator, so each row goes to one of them.
  const rows = iterateRows(selectRows);

  async function consumeRows() {
    for await (const row of rows) {
      await processRow(row).catch((error) =>
        context.logger.error({ err: error, rowId: row.id }, 'Failed to process a row'),
      );
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, consumeRows));
}

async function* iterateRows(selectRows) {
  let rows = [];
  do {
    rows = await selectRows({ afterSequence: rows.at(-1)?.sequence ?? 0, rowLimit: BATCH_SIZE });
    yield* rows;
  } while (rows.length === BATCH_SIZE);
}
