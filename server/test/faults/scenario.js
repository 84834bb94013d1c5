import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { devConfig } from '../../dev/config.js';
import { loadInventedSanctionsList } from '../../dev/sanctionsList.js';
import { systemClock as clock } from '../../src/clock.js';
import { createContext } from '../../src/context.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createPool } from '../../src/db/pool.js';
import { createLogger } from '../../src/logger.js';
import { startProviderMocks } from '../gateways/mocks/index.js';
import { createProductionEnvironment } from '../support/processes.js';
import { findViolations, getSlowestTransferSeconds, listOpenWork } from './checks.js';
import { createCluster } from './cluster.js';
import { createLoad } from './load.js';
import { startTemporaryPostgres } from './postgres.js';

const CLIENT_COUNT = 8;
const PROVIDER_REQUESTS_PER_LOST_RESPONSE = 25;
const SETTLEMENT_TIMEOUT_MS = 120_000;

const FAULTS = [
  ({ cluster }) => cluster.killAndRestartProcess(),
  ({ cluster }) => cluster.dropConnections(),
  ({ postgres }) => postgres.crashAndRestart(),
  ({ cluster }) => cluster.hangConnections(),
];

/**
 * Runs the production entries under mixed load until `faultCount` faults and `actionCount` money
 * actions have happened. Returns `{ actionCount, slowestTransferSeconds, violations }`.
 */
export async function runFaultScenario(options) {
  const postgres = await startTemporaryPostgres();
  try {
    return await runOnPostgres(postgres, options);
  } finally {
    await postgres.stop();
  }
}

async function runOnPostgres(postgres, { faultCount, actionCount, settings }) {
  const { databaseUrl } = postgres;
  const logger = createLogger({ level: 'error' });
  await migrateDatabase({ databaseUrl, logger });
  const pool = createPool({ databaseUrl, poolSize: 2, timeoutMs: 0, logger });
  const context = createContext({ pool, clock, config: devConfig, logger });

  const mocks = await startProviderMocks({ clock, isPayoutAsynchronous: true });
  mocks.gsma.setFaultSelector(() =>
    randomInt(PROVIDER_REQUESTS_PER_LOST_RESPONSE) === 0 ? 'lost_response' : null,
  );
  const cluster = createCluster({
    ...createProductionEnvironment({ databaseUrl, mocks }),
    USER_REQUESTS_PER_MINUTE: '1000000',
    // Shortens the stall that follows each hang.
    DATABASE_TIMEOUT_MS: '6000',
    ...settings,
  });

  try {
    await cluster.start();
    await loadInventedSanctionsList(context);
    const load = await createLoad(context, { cluster, mocks });
    for (let index = 0; index < faultCount; index += 1) {
      const injectFault = () => FAULTS[index % FAULTS.length]({ cluster, postgres });
      await runRound(load, { injectFault, actionCount: (actionCount * (index + 1)) / faultCount });
    }
    return await createReport(context, { load, mocks, cluster });
  } finally {
    await Promise.all([cluster.stop(), pool.end()]);
    await mocks.close();
  }
}

/** Injects one fault under load, and keeps the load up until the run has `actionCount` actions. */
async function runRound(load, { injectFault, actionCount }) {
  let isInjecting = true;
  const injection = sleep(randomInt(200, 1000))
    .then(injectFault)
    .finally(() => (isInjecting = false));

  async function runClient() {
    while (isInjecting || load.countActions() < actionCount) await load.runAction();
  }

  // Waits for all of them even after a failure, so that none restarts a process after the clean-up.
  const clients = Array.from({ length: CLIENT_COUNT }, runClient);
  const results = await Promise.allSettled([injection, ...clients]);
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

async function createReport(context, { load, mocks, cluster }) {
  const deadline = Date.now() + SETTLEMENT_TIMEOUT_MS;
  const isBusy = async () =>
    (await mocks.bank.hasUnreadFiles()) || (await listOpenWork(context)).length > 0;
  while ((await isBusy()) && Date.now() < deadline) await sleep(250);

  return {
    actionCount: load.countActions(),
    slowestTransferSeconds: await getSlowestTransferSeconds(context),
    violations: await findViolations(context, {
      acknowledgedIds: load.acknowledgedIds,
      dueSchedules: load.dueSchedules,
      paidPayouts: mocks.gsma.listPaidPayouts(),
      unexpectedExits: cluster.listUnexpectedExits(),
    }),
  };
}
