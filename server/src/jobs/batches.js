const BATCH_SIZE = 8;

/**
 * Calls `processRow` for every row that `selectRows({ afterSequence, rowLimit })` returns, a few at
 * a time. A row that fails is logged, and does not hold up the rows after it.
 */
export async function processInBatches(context, selectRows, processRow) {
  const processOrLog = (row) =>
    processRow(row).catch((error) =>
      context.logger.error({ err: error, rowId: row.id }, 'Failed to process a row'),
    );

  let rows = [];
  do {
    rows = await selectRows({ afterSequence: rows.at(-1)?.sequence ?? 0, rowLimit: BATCH_SIZE });
    await Promise.all(rows.map(processOrLog));
  } while (rows.length === BATCH_SIZE);
}
