import { devConfig } from '../../dev/config.js';
import { prepareDatabase } from '../../dev/database.js';
import { createDevApp } from '../../dev/devApp.js';
import { createStandInGateways } from '../../dev/gateways/index.js';
import { publishStartingInterestRates } from '../../dev/interestRates.js';
import { publishStartingPlatformPrice } from '../../dev/platformPrice.js';
import { runAllJobs } from '../../dev/runJobs.js';
import { loadInventedSanctionsList } from '../../dev/sanctionsList.js';
import { createContext } from '../../src/context.js';
import { createPool } from '../../src/db/pool.js';
import { startHttpServer, stopHttpServer } from '../../src/httpServer.js';
import { createControlRouter } from './controlRouter.js';

const HOST = '127.0.0.1';

/** Serves the real API on loopback, with fake gateways and the `/test` routes that control them. */
export async function startStandInServer({ databaseUrl, port, poolSize, clock, config, logger }) {
  await prepareDatabase({ databaseUrl, templateUrl: process.env.TEMPLATE_DATABASE_URL, logger });
  const context = createContext({
    pool: createPool({ databaseUrl, poolSize, logger }),
    clock,
    gateways: createStandInGateways({ clock }),
    config: { ...devConfig, isRateLimitEnabled: false, ...config },
    logger,
  });

  await publishStartingPlatformPrice(context);
  await publishStartingInterestRates(context);
  await loadInventedSanctionsList(context);
  // The first run stores the fixed prices and rates.
  await runAllJobs(context);
  const app = createDevApp(context, [createControlRouter(context)]);
  const server = await startHttpServer(app, { port, host: HOST });

  return {
    context,
    url: `http://${HOST}:${server.address().port}`,
    async stop() {
      await stopHttpServer(server);
      await context.pool.end();
    },
  };
}
