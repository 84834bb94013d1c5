import { networkInterfaces } from 'node:os';
import { createContext } from '../src/context.js';
import { createPool } from '../src/db/pool.js';
import { startHttpServer } from '../src/httpServer.js';
import { startJobs } from '../src/jobs/runner.js';
import { createLogger } from '../src/logger.js';
import { jobs } from '../src/modules/jobs.js';
import { devConfig } from './config.js';
import { configuredDatabaseUrl as databaseUrl, prepareDatabase } from './database.js';
import { createDevApp } from './devApp.js';
import { BANK_PATH } from './gateways/bankRouter.js';
import { INBOX_PATH } from './gateways/inboxRouter.js';
import { createDevGateways } from './gateways/index.js';
import { loadInventedSanctionsList } from './sanctionsList.js';
import { seedDatabase } from './seed/index.js';
import { createSettableClock } from './settableClock.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

const port = Number(process.env.PORT ?? 4000);
const logger = createLogger({ level: process.env.LOG_LEVEL ?? 'warn' });
await prepareDatabase({ databaseUrl, logger });

const clock = createSettableClock();
const context = createContext({
  pool: createPool({ databaseUrl, poolSize: 10, logger }),
  clock,
  gateways: createDevGateways({ clock }),
  config: devConfig,
  logger,
});

await loadInventedSanctionsList(context);
await seedDatabase(context);
startJobs(context, { jobs, concurrency: 2 });
await startHttpServer(createDevApp(context), { port });
printBanner();

function printBanner() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4');

  console.log('Boab API and worker are running at:');
  for (const { address } of addresses) console.log(`  http://${address}:${port}`);
  console.log(`Emails appear at http://localhost:${port}${INBOX_PATH}`);
  console.log(`Make a bank deposit at http://localhost:${port}${BANK_PATH}`);
  console.log(`Test logins (password: ${TEST_PASSWORD}):`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(22)}${description}`);
  }
}
