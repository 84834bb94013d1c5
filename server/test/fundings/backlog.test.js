import { expect, it } from 'vitest';
import { executeStatement, sql } from '../../src/db/sql.js';
import { runAttempt } from '../../src/jobs/attempts.js';
import { claimJobs } from '../../src/jobs/queue.js';
import { fundingJobs } from '../../src/modules/funding/fundings/jobs.js';
import { getFunding, startCheckout } from '../support/fundings.js';
import { startTestServer } from '../support/testServer.js';
import { getAvailableBalance } from '../support/wallets.js';

const testServer = await startTestServer();
const { anonymousClient, context, createUser, gateways } = testServer;

async function insertUnpaidCheckouts(checkoutCount) {
  const { id: userId } = await createUser();
  const now = context.clock.now();
  await executeStatement(
    context,
    sql`WITH unpaid AS (
          INSERT INTO fundings (user_id, reference, amount_aud, return_url, created_at, updated_at)
          SELECT ${userId}, gen_random_uuid(), 10, 'https://api.boab.test', ${now}, ${now}
          FROM generate_series(1, ${checkoutCount}::integer) RETURNING id)
        INSERT INTO queued_jobs (name, subject_id, due_at)
        SELECT 'advance_funding', id, ${now} FROM unpaid`,
  );
}

async function runNextJob() {
  const names = fundingJobs.map(({ name }) => name);
  const [claim] = await claimJobs(context, { names, rowLimit: 1 });
  await runAttempt(context, fundingJobs[names.indexOf(claim.name)], claim);
}

it.each([
  ['the app reads it', ({ user, id }) => getFunding(user, id)],
  [
    'the browser returns from it',
    ({ processorRef }) => anonymousClient.get(`/checkout-return?payment_id=${processorRef}`),
  ],
])(
  'credits a paid checkout ahead of 2,000 newer ones when %s',
  async (_description, sendRequest) => {
    const checkout = await startCheckout(testServer);
    await insertUnpaidCheckouts(2000);
    gateways.funding.approvePayment(checkout.processorRef);

    await sendRequest(checkout);
    await runNextJob();

    expect(await getAvailableBalance(checkout.user, 'AUD')).toBe('200.00');
  },
);
