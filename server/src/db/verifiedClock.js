import { UnavailableError } from '../errors.js';
import { queryRow, sql } from './sql.js';

const MAXIMUM_SKEW_MS = 60_000;
const SYNC_INTERVAL_MS = 10_000;

/**
 * Wraps `clock` in one whose `now` throws while it is over MAXIMUM_SKEW_MS from the database's. All
 * work reads the time, so a process with a wrong clock does none. `stop` ends the synchronisation.
 */
export async function startVerifiedClock({ pool, clock, logger }) {
  // Relative to the monotonic timer, so that a jump of `clock` shows before the next reading.
  let databaseOffsetMs;

  async function readDatabaseTime() {
    const { time } = await queryRow({ db: pool }, sql`SELECT clock_timestamp() AS time`);
    databaseOffsetMs = time - performance.now();
  }

  await readDatabaseTime();
  const timer = setInterval(() => {
    readDatabaseTime().catch((error) => logger.warn({ err: error }, 'Failed to check the clock'));
  }, SYNC_INTERVAL_MS);

  return {
    now() {
      const time = clock.now();
      const skewMs = Math.round(time - (performance.now() + databaseOffsetMs));
      if (Math.abs(skewMs) > MAXIMUM_SKEW_MS) {
        throw new UnavailableError(`The system clock differs from the database's by ${skewMs} ms`);
      }
      return time;
    },
    stop: () => clearInterval(timer),
  };
}
