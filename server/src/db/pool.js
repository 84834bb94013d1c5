import pg from 'pg';
import { Big } from '../utils/amounts.js';

export const DEFAULT_DATABASE_TIMEOUT_MS = 15_000;
const STARTUP_TIMEOUT_MS = 30_000;
// A new connection prepares every statement again, so a pause in traffic should not close one.
const IDLE_CONNECTION_TIMEOUT_MS = 30_000;
const { NUMERIC, INT8, DATE } = pg.types.builtins;

const types = new pg.TypeOverrides();
types.setTypeParser(NUMERIC, (text) => new Big(text));
types.setTypeParser(INT8, Number);
types.setTypeParser(DATE, (text) => text);

/**
 * Creates a pool that reads `numeric` as Big, `bigint` as a number and `date` as YYYY-MM-DD.
 * `timeoutMs` limits a statement, and the other timeouts follow from it. 0 turns them all off.
 */
export function createPool({
  databaseUrl,
  poolSize,
  timeoutMs = DEFAULT_DATABASE_TIMEOUT_MS,
  logger,
}) {
  const waitTimeoutMs = Math.ceil(timeoutMs / 3);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: waitTimeoutMs,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    // Runs in this process, so it also ends a statement whose connection has hung.
    query_timeout: timeoutMs + waitTimeoutMs,
    // PgBouncer refuses these as startup parameters. The last frees the locks of a hung process.
    onConnect: (client) =>
      client.query(
        `SET statement_timeout = ${timeoutMs};
         SET lock_timeout = ${waitTimeoutMs};
         SET idle_in_transaction_session_timeout = ${timeoutMs}`,
      ),
    types,
  });

  // A lost connection emits 'error', which ends the process unless it has a listener.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ reason: error.message }, 'Lost a connection'));
  });
  pool.on('error', () => logger.debug('Removed a lost connection from the pool'));
  return pool;
}

/** Throws an error that names the address of `databaseUrl` unless it accepts a connection. */
export async function assertConnectable(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: STARTUP_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.end();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${error.message || error.code}). Start it, or check DATABASE_URL.`,
      { cause: error },
    );
  }
}
