import { dropDatabase, generateDatabaseUrl } from '../../server/dev/database.js';
import { createSettableClock } from '../../server/dev/settableClock.js';
import { createLogger } from '../../server/src/logger.js';

/** Starts the stand-in server in this process, on a free port and a database that `stop` drops. */
export async function startStandIn() {
  // A CommonJS test file cannot import this statically, because a dependency has top-level await.
  const { startStandInServer } = await import('../../server/test/standIn/standInServer.js');
  const databaseUrl = generateDatabaseUrl('boab_browser');
  const server = await startStandInServer({
    databaseUrl,
    port: 0,
    poolSize: 10,
    clock: createSettableClock(),
    logger: createLogger({ level: 'error' }),
  });

  async function stop() {
    await server.stop();
    await dropDatabase(databaseUrl);
  }

  return { url: server.url, databaseUrl, stop };
}
