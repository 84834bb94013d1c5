import { recordActivities } from '../../src/modules/core/activity/service.js';
import { buildActivity } from '../support/activities.js';

export const LAST_INSTANT_OF_2026 = '2026-06-30T23:59:59.999+10:00';
export const FIRST_INSTANT_OF_2027 = '2026-07-01T00:00:00.000+10:00';

export async function getCsv(user, financialYear = 2026) {
  return (await user.get(`/statements/${financialYear}`).expect(200)).text;
}

/** Returns the records of a statement without quoted fields, keyed by column header. */
export async function getRecords(user, financialYear) {
  const lines = (await getCsv(user, financialYear)).trim().split('\r\n');
  const [headers, ...rows] = lines.map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(row.map((field, index) => [headers[index], field])));
}

export async function createUserWithEvents({ context, createUser }, overridesList, attributes) {
  const user = await createUser(attributes);
  await recordActivities(
    context,
    overridesList.map((overrides) => buildActivity(user, overrides)),
  );
  return user;
}
