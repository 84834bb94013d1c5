import { devConfig } from '../../dev/config.js';
import { copyDatabase, prepareDatabase } from '../../dev/database.js';
import { createDevApp } from '../../dev/devApp.js';
import { createStandInGateways } from '../../dev/gateways/index.js';
import { publishStartingInterestRates } from '../../dev/interestRates.js';
import { publishStartingPlatformPrice } from '../../dev/platformPrice.js';
import { loadInventedSanctionsList } from '../../dev/sanctionsList.js';
import { createContext } from '../../src/context.js';
import { createPool } from '../../src/db/pool.js';
import { startHttpServer, stopHttpServer } from '../../src/httpServer.js';
import { jobs as allJobs } from '../../src/modules/jobs.js';
import { currencyRateJobs } from '../../src/modules/sending/currencyRates/jobs.js';
import { priceJobs } from '../../src/modules/trading/prices/jobs.js';
import { createControlRouter } from './controlRouter.js';

const HOST = '127.0.0.1';
const MARKET_JOBS = [...priceJobs, ...currencyRateJobs];

/**
 * Serves the real API on loopback, with fake gateways and the `/test` routes that control them.
 * Those of `jobs` that store prices and rates have run once.
 */
export async function startStandInServer(options) {
  const { databaseUrl, port, poolSize, clock, config, logger, jobs = allJobs } = options;
  const templateUrl = process.env.TEMPLATE_DATABASE_URL;
  if (templateUrl) await copyDatabase({ databaseUrl, templateUrl });
  else await prepareDatabase({ databaseUrl, logger });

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
  for (const job of MARKET_JOBS) if (jobs.includes(job)) await job.run(context);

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
