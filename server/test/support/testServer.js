import { afterAll, beforeEach, onTestFinished } from 'vitest';
import { createApiClient } from '../../dev/apiClient.js';
import { dropDatabase, generateDatabaseUrl } from '../../dev/database.js';
import { runAllJobs } from '../../dev/runJobs.js';
import { createSettableClock } from '../../dev/settableClock.js';
import { createLogger } from '../../src/logger.js';
import { jobs as allJobs } from '../../src/modules/jobs.js';
import { startStandInServer } from '../standIn/standInServer.js';
import { createTestUser } from '../standIn/testUsers.js';

/** Noon in Sydney. Every test starts with the clock frozen here. */
export const START_TIME = '2026-06-01T02:00:00.000Z';

// These read or write a year of prices, which costs more than all the other jobs together.
const PRICE_HISTORY_JOB_NAMES = ['backfill_price_history', 'prune_price_history'];

/** Starts one server and database for the calling test file. Call it at the top level. */
export async function startTestServer(options) {
  const { stop, ...testServer } = await startServer(options);
  afterAll(stop);
  beforeEach(() => {
    const { clock, gateways } = testServer;
    clock.freezeAt(START_TIME);
    gateways.payout.setOutcome('paid_out');
    gateways.funding.setAvailable(true);
    gateways.rate.setAvailable(true);
  });
  return testServer;
}

/** Starts a server and database for the calling test alone, for a test of global state. */
export async function startIsolatedServer(options) {
  const { stop, ...testServer } = await startServer(options);
  onTestFinished(stop);
  return testServer;
}

/**
 * Starts a server on a new database. The caller calls `stop`, which also drops the database.
 * `hasPriceHistory` adds a year of past prices, and the jobs that maintain them to `runJobs`.
 */
export async function startServer(options = {}) {
  const { config, logger = createLogger({ level: 'error' }), hasPriceHistory = false } = options;
  const jobs = allJobs.filter(
    ({ name }) => hasPriceHistory || !PRICE_HISTORY_JOB_NAMES.includes(name),
  );
  const databaseUrl = generateDatabaseUrl('boab_test');
  const clock = createSettableClock();
  clock.freezeAt(START_TIME);

  const { context, url, stop } = await startStandInServer({
    databaseUrl,
    port: 0,
    poolSize: 6,
    clock,
    config: { isResponseValidationEnabled: true, ...config },
    logger,
    jobs,
  });

  /** Returns the new user's fields, `token`, and the methods of an API client signed in as them. */
  async function createUser(attributes) {
    const { token, user } = await createTestUser(context, attributes);
    return { ...user, token, ...createApiClient(url, token) };
  }

  return {
    context,
    clock,
    gateways: context.gateways,
    url,
    databaseUrl,
    anonymousClient: createApiClient(url),
    createClient: (token) => createApiClient(url, token),
    createUser,
    createApprovedUser: (attributes) => createUser({ kycStatus: 'approved', ...attributes }),
    createOperator: (attributes) => createUser({ role: 'operator', ...attributes }),
    runJobs: () => runAllJobs(context, jobs),
    async stop() {
      await stop();
      await dropDatabase(databaseUrl);
    },
  };
}
