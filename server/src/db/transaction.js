import { awaitPipeline } from './pipeline.js';

/**
 * Calls `action` with a context whose statements share one transaction, and commits unless it
 * throws. That context has no `gateways`, because no gateway call may run while rows are locked.
 *
 * The optional `lockRows(transaction)` shares the round trip of BEGIN, and its result is the second
 * argument of `action`.
 */
export async function withTransaction({ pool, clock, config, logger }, action, { lockRows } = {}) {
  const client = await pool.connect();
  const transaction = { db: client, clock, config, logger };
  let rollbackError;
  try {
    const [, lockedRows] = await awaitPipeline([client.query('BEGIN'), lockRows?.(transaction)]);
    const result = await action(transaction, lockedRows);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    // Releasing with an error discards the connection.
    client.release(rollbackError);
  }
}
