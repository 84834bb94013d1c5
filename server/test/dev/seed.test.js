import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createDevGateways } from '../../dev/gateways/index.js';
import { seedDatabase } from '../../dev/seed/index.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, anonymousClient, createClient } = await startTestServer();
const devContext = { ...context, gateways: createDevGateways({ clock }) };

async function readAs({ email }, path) {
  const { body } = await anonymousClient.post('/auth/login', { email, password: TEST_PASSWORD });
  return (await createClient(body.token).get(path).expect(200)).body;
}

beforeAll(async () => {
  clock.unfreeze();
  await seedDatabase(devContext);
}, 600_000);

beforeEach(() => clock.unfreeze());

describe('the dev seed', () => {
  it.each(['transfer', 'funding', 'trade', 'vault', 'interest'])(
    'gives the customer %s activity',
    async (type) => {
      expect((await readAs(TEST_LOGINS.customer, `/activity?type=${type}`)).items).not.toEqual([]);
    },
  );

  it.each(['/schedules', '/alerts'])('gives the customer two entries in %s', async (path) => {
    expect((await readAs(TEST_LOGINS.customer, path)).items).toHaveLength(2);
  });

  it('gives the customer a portfolio chart for all time', async () => {
    const { points, measuredSince } = await readAs(TEST_LOGINS.customer, '/portfolio?range=ALL');

    expect(points.length).toBeGreaterThan(100);
    expect(measuredSince).toBeNull();
  });

  it('leaves the new customer unverified', async () => {
    expect((await readAs(TEST_LOGINS.newCustomer, '/me')).kycStatus).toBe('none');
  });

  it.each(['/operator/kyc', '/operator/transfers?status=flagged', '/operator/otc'])(
    'puts work in %s',
    async (path) => {
      expect((await readAs(TEST_LOGINS.operator, path)).items).not.toEqual([]);
    },
  );

  it('leaves a consistent ledger', async () => {
    expect(await findLedgerDifferences(context)).toEqual([]);
  });

  it('changes nothing on a second run', async () => {
    const activity = await readAs(TEST_LOGINS.customer, '/activity');

    await seedDatabase(devContext);

    expect(await readAs(TEST_LOGINS.customer, '/activity')).toEqual(activity);
  });
});
