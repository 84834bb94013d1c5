import pg from 'pg';
import { Big } from '../utils/amounts.js';

const CONNECTION_TIMEOUT_MS = 30_000;
// A new connection prepares every statement again, so a pause in traffic should not close one.
const IDLE_CONNECTION_TIMEOUT_MS = 60_000;
// Frees the row locks of a process that has hung or lost its network.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const { NUMERIC, INT8, DATE } = pg.types.builtins;

const types = new pg.TypeOverrides();
types.setTypeParser(NUMERIC, (text) => new Big(text));
types.setTypeParser(INT8, Number);
types.setTypeParser(DATE, (text) => text);

/** Creates a pool that reads `numeric` as Big, `bigint` as a number and `date` as YYYY-MM-DD. */
export function createPool({ databaseUrl, poolSize, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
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
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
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
