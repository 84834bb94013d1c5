import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMinutes } from 'date-fns/subMinutes';
import { subMonths } from 'date-fns/subMonths';
import { queryRow, sql } from '../../src/db/sql.js';
import { addCalendarDays, getStartOfSydneyDate, getSydneyDate } from '../../src/utils/dates.js';
import { runAllJobs } from '../runJobs.js';
import { TEST_LOGINS } from '../testLogins.js';
import { accountSteps } from './accounts.js';
import { bankSteps } from './bank.js';
import { helpSteps } from './help.js';
import { runReplayJobs } from './jobs.js';
import { marketSteps } from './markets.js';
import { orderSteps } from './orders.js';
import { otcSteps } from './otc.js';
import { scheduleSteps } from './schedules.js';
import { createSeedContext } from './seedContext.js';
import { transferSteps } from './transfers.js';
import { vaultSteps } from './vault.js';

/**
 * A step is `{ daysAgo, hour, run }` in Sydney time, `{ monthsAgo, run }` on a month's 1st, or
 * `{ minutesAgo, run }`. `run` receives the result of `createSeedContext`.
 */
const STEPS = [
  ...accountSteps,
  ...transferSteps,
  ...bankSteps,
  ...marketSteps,
  ...orderSteps,
  ...scheduleSteps,
  ...vaultSteps,
  ...otcSteps,
  ...helpSteps,
];

/** Replays 14 months of use through the API, unless the database already has users. */
export async function seedDatabase(context) {
  if (await queryRow(context, sql`SELECT FROM users LIMIT 1`)) return assertNotInterrupted(context);

  const { clock } = context;
  const seedContext = createSeedContext(context);
  const now = clock.now();
  const timedSteps = STEPS.map((step) => ({ ...step, time: getStepTime(step, now) }));

  console.log('Seeding the new database before the API starts. This takes 5 to 10 seconds.');
  for (const { time, run } of timedSteps.sort((first, second) => first.time - second.time)) {
    clock.freezeAt(time);
    await runReplayJobs(context);
    await run(seedContext);
  }
  clock.unfreeze();
  await runAllJobs(context);
}

// The operator is the first test login to be created, and the new customer is the last.
async function assertNotInterrupted(context) {
  const findUser = ({ email }) => queryRow(context, sql`SELECT FROM users WHERE email = ${email}`);
  if ((await findUser(TEST_LOGINS.operator)) && !(await findUser(TEST_LOGINS.newCustomer))) {
    throw new Error('An earlier seed was interrupted. Drop the dev database and start again.');
  }
}

function getStepTime({ daysAgo, hour = 12, monthsAgo, minutesAgo }, now) {
  if (monthsAgo !== undefined) {
    return getStartOfSydneyDate(
      format(subMonths(parseISO(getSydneyDate(now)), monthsAgo), 'yyyy-MM-01'),
    );
  }
  if (minutesAgo !== undefined) return subMinutes(now, minutesAgo);
  return addHours(getStartOfSydneyDate(addCalendarDays(getSydneyDate(now), -daysAgo)), hour);
}
