import { Big } from '../../src/utils/amounts.js';
import { addCalendarDays, getSydneyDate } from '../../src/utils/dates.js';
import { TEST_LOGINS } from '../testLogins.js';
import { runReplayJobs } from './jobs.js';

export const scheduleSteps = [
  { daysAgo: 5, hour: 20, run: createSchedules },
  // The first occurrence of each schedule.
  { daysAgo: 4, hour: 9, run: ({ context }) => runReplayJobs(context) },
  { minutesAgo: 40, run: createAlerts },
];

async function createSchedules({ context, signIn, fundWallet }) {
  const customer = await signIn(TEST_LOGINS.customer);
  const startDate = addCalendarDays(getSydneyDate(context.clock.now()), 1);
  const { items: recipients } = await customer.get('/recipients');
  const { id: recipientId } = recipients.find(({ name }) => name === 'Grace Otieno');

  await fundWallet(customer, '350');
  for (const fields of [
    { type: 'transfer', frequency: 'weekly', recipientId, sendAud: '300' },
    { type: 'buy', frequency: 'fortnightly', asset: 'BTC', amountAud: '50' },
  ]) {
    await customer.post('/schedules', { ...fields, startDate });
  }
}

async function createAlerts({ signIn }) {
  const customer = await signIn(TEST_LOGINS.customer);
  const { rate } = await customer.get('/rates?countryCode=KE');
  const { items: prices } = await customer.get('/prices');
  const { aud } = prices.find(({ asset }) => asset === 'ETH');
  const getTarget = (value, ratio) => new Big(value).times(ratio).prec(2).toFixed();

  await customer.post('/alerts', { countryCode: 'KE', target: getTarget(rate, '1.03') });
  await customer.post('/alerts', { asset: 'ETH', target: getTarget(aud, '0.9') });
}
