import { UnavailableError } from '../errors.js';
import { rethrowDatabaseError } from './outages.js';
import { executeStatement, sql } from './sql.js';

/**
 * Calls `action` with a context whose statements share one transaction, and commits unless it
 * throws. That context has no `gateways`, because no gateway call may run while rows are locked.
 */
export async function withTransaction({ pool, clock, config, logger }, action) {
  const client = await pool.connect().catch(rethrowDatabaseError);
  let connectionError;
  try {
    await client.query('BEGIN').catch(rethrowDatabaseError);
    const result = await action({ db: client, isTransaction: true, clock, config, logger });
    await client.query('COMMIT').catch(rethrowDatabaseError);
    return result;
  } catch (error) {
    // On a hung connection, ROLLBACK would wait for a second timeout.
    if (error instanceof UnavailableError) connectionError = error;
    else await client.query('ROLLBACK').catch((cause) => (connectionError = cause));
    throw error;
  } finally {
    // Releasing with an error closes the connection, which also rolls back.
    client.release(connectionError);
  }
}

/** Calls `read` with a context whose statements all see the database as of one instant. */
export function withSnapshot(context, read) {
  return withTransaction(context, async (transaction) => {
    await executeStatement(
      transaction,
      sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY`,
    );
    return read(transaction);
  });
}
