import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '../../dev/apiClient.js';
import { FAILING_ACCOUNT_NUMBER } from '../../dev/gateways/fakePayoutGateway.js';
import { createTestUser } from '../standIn/testUsers.js';
import { KENYAN_RECIPIENT } from '../support/transfers.js';
import { MONEY_ACTIONS } from './actions.js';
import { pickRandom } from './random.js';
import { createDueSchedules } from './schedules.js';

const CUSTOMER_COUNT = 24;
const SCHEDULING_CUSTOMER_COUNT = 8;
const OPENING_BALANCES = { AUD: '20000', ETH: '5' };
const BUSINESS_RULE_STATUSES = [409, 422];
const RETRY_DELAY_MS = 50;
const MAXIMUM_ATTEMPT_COUNT = 2000;
const WEIGHTED_ACTIONS = MONEY_ACTIONS.flatMap((action) => Array(action.weight).fill(action));

/**
 * Creates customers, and `runAction`, which makes one random money action as the app would.
 * `acknowledgedIds` collects, by table, the ID of everything that the API has confirmed.
 */
export async function createLoad(context, { cluster, mocks }) {
  const acknowledgedIds = Object.fromEntries(MONEY_ACTIONS.map(({ table }) => [table, []]));

  /** Repeats one request and key until the outcome is known. Returns undefined for a refusal. */
  async function postWithRetries({ token }, path, body) {
    const key = randomUUID();
    for (let attempt = 0; attempt < MAXIMUM_ATTEMPT_COUNT; attempt += 1) {
      const request = createApiClient(cluster.pickApiUrl(), token).post(path, body);
      const response = await request.set('Idempotency-Key', key).catch(() => undefined);
      if (response?.ok) return response.body;
      if (BUSINESS_RULE_STATUSES.includes(response?.status)) return undefined;
      if (response?.clientError) throw new Error(`POST ${path} failed: ${response.text}`);
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`POST ${path} had no response in ${MAXIMUM_ATTEMPT_COUNT} attempts`);
  }

  async function createCustomer() {
    const attributes = { kycStatus: 'approved', balances: OPENING_BALANCES };
    const customer = await createTestUser(context, attributes);
    const recipients = [];
    for (const accountNumber of ['0712345678', '0722345678', FAILING_ACCOUNT_NUMBER]) {
      const fields = { ...KENYAN_RECIPIENT, accountNumber };
      recipients.push(await postWithRetries(customer, '/recipients', fields));
    }
    return { ...customer, recipients };
  }

  const operator = await createTestUser(context, { role: 'operator' });
  const createCustomers = (length) => Promise.all(Array.from({ length }, createCustomer));
  const customers = await createCustomers(CUSTOMER_COUNT);
  const dueSchedules = await createDueSchedules(context, {
    customers: await createCustomers(SCHEDULING_CUSTOMER_COUNT),
    post: postWithRetries,
  });
  acknowledgedIds.schedules.push(...dueSchedules.map(({ id }) => id));

  async function runAction() {
    const { table, run } = pickRandom(WEIGHTED_ACTIONS);
    const parties = { customer: pickRandom(customers), otherCustomer: pickRandom(customers) };
    const result = await run({ ...parties, operator, mocks, post: postWithRetries });
    if (result) acknowledgedIds[table].push(result.id);
  }

  return {
    acknowledgedIds,
    dueSchedules,
    countActions: () => Object.values(acknowledgedIds).reduce((sum, ids) => sum + ids.length, 0),
    runAction,
  };
}
