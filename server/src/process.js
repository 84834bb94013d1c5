import { once } from 'node:events';
import { cleanEnv } from 'envalid';
import { systemClock } from './clock.js';
import { createConfig, SERVER_SETTINGS } from './config.js';
import { createContext } from './context.js';
import { assertMigrated } from './db/migrate.js';
import { assertConnectable, createPool } from './db/pool.js';
import { startVerifiedClock } from './db/verifiedClock.js';
import { createGateways, GATEWAY_SETTINGS } from './gateways/index.js';
import { createLogger } from './logger.js';

/** Returns `{ settings, context }` for a production process. A bad setting ends the process. */
export async function initializeProcess() {
  const settings = cleanEnv(process.env, { ...SERVER_SETTINGS, ...GATEWAY_SETTINGS });
  const {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: poolSize,
    DATABASE_TIMEOUT_MS: timeoutMs,
  } = settings;
  const logger = createLogger({ level: settings.LOG_LEVEL });

  // Node's own report would print every property of the error, and those can hold user data.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, error.message);
    process.exit(1);
  });

  await assertConnectable(databaseUrl);
  const pool = createPool({ databaseUrl, poolSize, timeoutMs, logger });
  const context = createContext({
    pool,
    clock: await startVerifiedClock({ pool, clock: systemClock, logger }),
    gateways: createGateways(settings),
    config: createConfig(settings),
    logger,
  });
  await assertMigrated(context);
  return { settings, context };
}

/** Resolves on SIGTERM or SIGINT. The process then has SHUTDOWN_TIMEOUT_MS to end by itself. */
export async function waitForShutdownSignal({ logger }, { SHUTDOWN_TIMEOUT_MS: timeoutMs }) {
  const [signal] = await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ signal }, 'Shutting down');

  // All work is safe to interrupt, so a slow provider or a hung socket is not a failed shutdown.
  setTimeout(() => {
    logger.warn({ timeoutMs }, 'Exiting with work in progress');
    process.exit(0);
  }, timeoutMs).unref();
}

/** Releases what `initializeProcess` opened. */
export async function closeContext({ clock, pool }) {
  clock.stop();
  await pool.end();
}
