import { once } from 'node:events';
import { cleanEnv } from 'envalid';
import { systemClock } from './clock.js';
import { createConfig, SERVER_SETTINGS } from './config.js';
import { createContext } from './context.js';
import { assertMigrated } from './db/migrate.js';
import { assertConnectable, createPool } from './db/pool.js';
import { createGateways, GATEWAY_SETTINGS } from './gateways/index.js';
import { createLogger } from './logger.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Returns `{ settings, context }` for a production process. A bad setting ends the process. */
export async function initializeProcess() {
  const settings = cleanEnv(process.env, { ...SERVER_SETTINGS, ...GATEWAY_SETTINGS });
  const { DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: poolSize } = settings;
  const logger = createLogger({ level: settings.LOG_LEVEL });

  // Node's own report would print every property of the error, and those can hold user data.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, error.message);
    process.exit(1);
  });

  const context = createContext({
    pool: createPool({ databaseUrl, poolSize, logger }),
    clock: systemClock,
    gateways: createGateways(settings),
    config: createConfig(settings),
    logger,
  });
  await assertConnectable(databaseUrl);
  await assertMigrated(context);
  return { settings, context };
}

/** Resolves on SIGTERM or SIGINT. The process then has SHUTDOWN_TIMEOUT_MS to end by itself. */
export async function waitForShutdownSignal(logger) {
  const [signal] = await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ signal }, 'Shutting down');

  setTimeout(() => {
    throw new Error(`Shutdown took longer than ${SHUTDOWN_TIMEOUT_MS} ms`);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}
