import { executeStatement, sql } from './sql.js';

export const PRUNING_BATCH_SIZE = 5000;

/**
 * Deletes the rows of `table` that meet `condition`, both `sql` fragments. Each batch commits alone,
 * since one statement over a backlog would reach the statement timeout on every run.
 */
export async function pruneRows(context, table, condition) {
  // The outer condition keeps a row that a concurrent update has renewed.
  const statement = sql`
    DELETE FROM ${table} WHERE ${condition} AND ctid = ANY (ARRAY(
      SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${PRUNING_BATCH_SIZE}))`;

  let rowCount = PRUNING_BATCH_SIZE;
  while (rowCount === PRUNING_BATCH_SIZE) rowCount = await executeStatement(context, statement);
}
