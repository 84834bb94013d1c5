import { cleanEnv } from 'envalid';
import { systemClock } from '../clock.js';
import { BASE_SETTINGS } from '../config.js';
import { assertConnectable, createPool } from '../db/pool.js';
import { createLogger } from '../logger.js';

/** Calls `command` with a database context. An error prints its message and sets exit code 1. */
export async function runCommand(command) {
  const { DATABASE_URL: databaseUrl, LOG_LEVEL: level } = cleanEnv(process.env, BASE_SETTINGS);
  const logger = createLogger({ level });
  // A command can read a whole table, so it has no timeouts.
  const pool = createPool({ databaseUrl, poolSize: 1, timeoutMs: 0, logger });

  try {
    await assertConnectable(databaseUrl);
    await command({ db: pool, pool, clock: systemClock, databaseUrl, logger });
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  } finally {
    await pool.end();
  }
}

/** Calls `command(context, email)` for the npm script `name`, whose one argument is an address. */
export function runAccountCommand(name, command) {
  return runCommand((context) => {
    const emails = process.argv.slice(2);
    if (emails.length !== 1) throw new Error(`Usage: npm run ${name} -- <email>`);
    return command(context, emails[0]);
  });
}
