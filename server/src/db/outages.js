import pg from 'pg';
import { UnavailableError } from '../errors.js';

// Lost connection (08), exhausted resources (53), statement timeout or shutdown (57), lock timeout
// (55P03), idle transaction timeout (25P03), and a primary that has become read-only (25006).
const OUTAGE_CODE_PATTERN = /^(08|53|57|55P03|25P03|25006)/;

/** Rethrows an error of the pg driver, as an UnavailableError unless the statement was at fault. */
export function rethrowDatabaseError(error) {
  // Only PostgreSQL's own responses are a DatabaseError. Socket errors and pg's timeouts are not.
  if (error instanceof pg.DatabaseError && !OUTAGE_CODE_PATTERN.test(error.code)) throw error;
  throw new UnavailableError('The database is unavailable', { cause: error });
}
