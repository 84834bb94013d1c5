import { executeStatement, queryRows, sql } from '../../src/db/sql.js';
import { addCalendarDays, getSydneyDate } from '../../src/utils/dates.js';

const SPACING_SECONDS = 0.25;

/** Returns the fields of a schedule whose own dates are after the end of the run. */
export function buildFutureSchedule(fields) {
  const startDate = addCalendarDays(getSydneyDate(new Date()), 2);
  return { frequency: 'weekly', startDate, ...fields };
}

/**
 * Gives each of `customers` two transfers and a buy that fall due in the first seconds of the run.
 * They must send nothing else, since no operator would release a third transfer in the hour.
 */
export async function createDueSchedules(context, { customers, post }) {
  const schedules = [];
  for (const customer of customers) {
    const transfers = customer.recipients
      .slice(-2)
      .map(({ id }) => ({ type: 'transfer', recipientId: id, sendAud: '20' }));
    for (const fields of [...transfers, { type: 'buy', asset: 'ETH', amountAud: '25' }]) {
      schedules.push(await post(customer, '/schedules', buildFutureSchedule(fields)));
    }
  }

  await executeStatement(
    context,
    sql`UPDATE schedules
        SET next_run_at = ${context.clock.now()}::timestamptz
                          + make_interval(secs => sequence * ${SPACING_SECONDS}::float)`,
  );
  return schedules;
}

/** Every customer can afford their schedules, so each due one has exactly one paid occurrence. */
export async function findScheduleViolations(context, dueSchedules) {
  const rows = await queryRows(
    context,
    sql`SELECT id FROM unnest(${dueSchedules.map(({ id }) => id)}::uuid[]) AS id
        WHERE (SELECT count(resource_id) FROM schedule_occurrences WHERE schedule_id = id) <> 1`,
  );
  return rows.map(({ id }) => `Schedule ${id} did not run exactly once`);
}
