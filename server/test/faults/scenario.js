import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { devConfig } from '../../dev/config.js';
import { dropDatabase, generateDatabaseUrl, prepareDatabase } from '../../dev/database.js';
import { systemClock as clock } from '../../src/clock.js';
import { createContext } from '../../src/context.js';
import { createPool } from '../../src/db/pool.js';
import { createLogger } from '../../src/logger.js';
import { startProviderMocks } from '../gateways/mocks/index.js';
import { createProductionEnvironment } from '../support/processes.js';
import { countUnsettled, findViolations, getSlowestTransferSeconds } from './checks.js';
import { createCluster } from './cluster.js';
import { createLoad } from './load.js';

const CLIENT_COUNT = 8;
const PROVIDER_REQUESTS_PER_LOST_RESPONSE = 25;
const SETTLEMENT_TIMEOUT_MS = 120_000;

/**
 * Runs the production entries under mixed load until `faultCount` faults and `actionCount` money
 * actions have happened. Returns `{ actionCount, slowestTransferSeconds, crashCount, violations }`.
 */
export async function runFaultScenario({ faultCount, actionCount, settings }) {
  const databaseUrl = generateDatabaseUrl('boab_faults');
  const logger = createLogger({ level: 'error' });
  await prepareDatabase({ databaseUrl, logger });
  const pool = createPool({ databaseUrl, poolSize: 2, logger });
  const context = createContext({ pool, clock, config: devConfig, logger });

  const mocks = await startProviderMocks({ clock, isPayoutAsynchronous: true });
  mocks.gsma.setFaultSelector(() =>
    randomInt(PROVIDER_REQUESTS_PER_LOST_RESPONSE) === 0 ? 'lost_response' : null,
  );
  const cluster = createCluster(context, {
    ...createProductionEnvironment({ databaseUrl, mocks }),
    USER_REQUESTS_PER_MINUTE: '1000000',
    ...settings,
  });

  let report;
  try {
    await cluster.start();
    const load = await createLoad(context, { cluster, mocks });
    await runLoadWithFaults({ cluster, load, faultCount, actionCount });
    report = await createReport(context, { load, mocks });
  } finally {
    await Promise.all([cluster.stop(), pool.end()]);
    await Promise.all([mocks.close(), dropDatabase(databaseUrl)]);
  }
  return { ...report, crashCount: cluster.getCrashCount() };
}

async function runLoadWithFaults({ cluster, load, faultCount, actionCount }) {
  let isInjecting = true;

  async function runClient() {
    while (isInjecting || load.countActions() < actionCount) await load.runAction();
  }

  // Waits for all of them even after a failure, so that none restarts a process after the clean-up.
  const results = await Promise.allSettled([
    injectFaults(cluster, faultCount).finally(() => (isInjecting = false)),
    ...Array.from({ length: CLIENT_COUNT }, runClient),
  ]);
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

async function injectFaults(cluster, faultCount) {
  for (let index = 0; index < faultCount; index += 1) {
    await sleep(randomInt(200, 1000));
    await (index % 2 === 0 ? cluster.dropConnections() : cluster.killAndRestartProcess());
  }
}

async function createReport(context, { load, mocks }) {
  const deadline = Date.now() + SETTLEMENT_TIMEOUT_MS;
  while ((await countUnsettled(context)) > 0 && Date.now() < deadline) await sleep(250);

  return {
    actionCount: load.countActions(),
    slowestTransferSeconds: await getSlowestTransferSeconds(context),
    violations: await findViolations(context, {
      acknowledgedIds: load.acknowledgedIds,
      paidPayouts: mocks.gsma.listPaidPayouts(),
    }),
  };
}
