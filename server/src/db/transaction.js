/**
 * Calls `action` with a context whose statements share one transaction, and commits unless it
 * throws. That context has no `gateways`, because no gateway call may run while rows are locked.
 */
export async function withTransaction({ pool, clock, config, logger }, action) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await action({ db: client, isTransaction: true, clock, config, logger });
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
