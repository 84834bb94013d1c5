import pg from 'pg';
import { Big } from '../utils/amounts.js';

const CONNECTION_TIMEOUT_MS = 30_000;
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
    types,
  });

  // A lost connection emits 'error', which ends the process unless it has a listener.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ reason: error.message }, 'Lost a connection'));
  });
  pool.on('error', () => logger.debug('Removed a lost connection from the pool'));
  return pool;
}
