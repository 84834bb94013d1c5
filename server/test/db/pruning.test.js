import { expect, it } from 'vitest';
import { PRUNING_BATCH_SIZE, pruneRows } from '../../src/db/pruning.js';
import { executeStatement, queryRows, sql } from '../../src/db/sql.js';
import { withTransaction } from '../../src/db/transaction.js';
import { startTestServer } from '../support/testServer.js';

const { context } = await startTestServer();

it('prunes a backlog of several batches, and keeps the other rows', async () => {
  const rowCount = 2 * PRUNING_BATCH_SIZE + 2;

  const remainingRows = await withTransaction(context, async (transaction) => {
    await executeStatement(transaction, sql`CREATE TEMP TABLE backlog (age int) ON COMMIT DROP`);
    await executeStatement(
      transaction,
      sql`INSERT INTO backlog SELECT generate_series(1, ${rowCount}::int)`,
    );
    await pruneRows(transaction, sql`backlog`, sql`age > 1`);
    return queryRows(transaction, sql`SELECT age FROM backlog`);
  });

  expect(remainingRows).toEqual([{ age: 1 }]);
});
