import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const COLUMNS = sql`
  id, user_id, type, frequency, start_date, recipient_id, to_user_id, recipient, payment_reference,
  asset, amount_field, amount, currency, status, status_reason, next_run_at, version, created_at`;

export function insertSchedule(context, schedule) {
  return queryRow(
    context,
    sql`INSERT INTO schedules (user_id, type, frequency, start_date, recipient_id, to_user_id,
                               recipient, payment_reference, asset, amount_field, amount, currency,
                               next_run_at, created_at)
        VALUES (${schedule.userId}, ${schedule.type}, ${schedule.frequency}, ${schedule.startDate},
                ${schedule.recipientId}, ${schedule.toUserId}, ${schedule.recipient},
                ${schedule.paymentReference}, ${schedule.asset}, ${schedule.amountField},
                ${schedule.amount}, ${schedule.currency}, ${schedule.nextRunAt},
                ${context.clock.now()})
        RETURNING ${COLUMNS}`,
  );
}

/** Stores every field of `schedule` that can change, as a new version. */
export function updateSchedule(context, schedule) {
  return queryRow(
    context,
    sql`UPDATE schedules
        SET frequency = ${schedule.frequency}, start_date = ${schedule.startDate},
            recipient = ${schedule.recipient}, amount_field = ${schedule.amountField},
            amount = ${schedule.amount}, currency = ${schedule.currency},
            status = ${schedule.status}, status_reason = ${schedule.statusReason},
            next_run_at = ${schedule.nextRunAt}, version = version + 1
        WHERE id = ${schedule.id} RETURNING ${COLUMNS}`,
  );
}

export function selectSchedule(context, { userId, scheduleId }) {
  return queryRow(
    context,
    sql`SELECT ${COLUMNS} FROM schedules WHERE id = ${scheduleId} AND user_id = ${userId}`,
  );
}

/** Returns the active schedules, soonest first, and then the paused ones. */
export function selectOpenSchedules(context, userId) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM schedules WHERE user_id = ${userId} AND status <> 'ended'
        ORDER BY next_run_at, sequence`,
  );
}

/** Returns `{ userId, scheduleId }`, in the order in which the schedules run. */
export function selectDueSchedules(context) {
  return queryRows(
    context,
    sql`SELECT user_id, id AS schedule_id FROM schedules
        WHERE status = 'active' AND next_run_at <= ${context.clock.now()}
        ORDER BY next_run_at, sequence`,
  );
}

/** Returns `{ userId }` for each user with an occurrence before `until` that has had no reminder. */
export function selectUsersToRemind(context, until) {
  return queryRows(
    context,
    sql`SELECT DISTINCT user_id FROM schedules
        WHERE status = 'active' AND next_run_at > ${context.clock.now()} AND next_run_at <= ${until}
          AND reminded_run_at IS DISTINCT FROM next_run_at`,
  );
}

/** Returns 1 the first time for this occurrence, and 0 after that or if the schedule has changed. */
export function markReminded(context, { id, version }) {
  return executeStatement(
    context,
    sql`UPDATE schedules SET reminded_run_at = next_run_at
        WHERE id = ${id} AND version = ${version} AND reminded_run_at IS DISTINCT FROM next_run_at`,
  );
}

export function insertOccurrence(context, { id, nextRunAt }, { resourceId, skipReason }) {
  return executeStatement(
    context,
    sql`INSERT INTO schedule_occurrences (schedule_id, due_at, resource_id, skip_reason)
        VALUES (${id}, ${nextRunAt}, ${resourceId}, ${skipReason})`,
  );
}

export function selectLatestOccurrences(context, { scheduleId, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT due_at, resource_id, skip_reason FROM schedule_occurrences
        WHERE schedule_id = ${scheduleId} ORDER BY due_at DESC LIMIT ${rowLimit}`,
  );
}
