import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const MAXIMUM_UNREAD_COUNT = 100;

const getLastReadSequenceSql = (userId) =>
  sql`coalesce((SELECT last_read_sequence FROM notification_reads WHERE user_id = ${userId}), 0)`;

/** Returns `{ userId, type, resourceId, hasPushTarget }` for each of `notifications`. */
export function insertNotifications(context, notifications) {
  const now = context.clock.now();
  // With EXISTS in place of the count, PostgreSQL can choose to read every user's push targets.
  return queryRows(
    context,
    sql`INSERT INTO notifications (user_id, type, resource_id, created_at)
        SELECT *, ${now}::timestamptz
        FROM json_to_recordset(${JSON.stringify(notifications)})
          AS notification ("userId" uuid, type text, "resourceId" uuid)
        RETURNING user_id, type, resource_id, (
          SELECT count(*) > 0 FROM push_targets
          WHERE user_id = notifications.user_id AND expires_at > ${now}) AS has_push_target`,
  );
}

export function selectNotifications(context, { userId, beforeSequence, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT id, sequence, type, resource_id, created_at,
               sequence <= ${getLastReadSequenceSql(userId)} AS is_read
        FROM notifications
        WHERE user_id = ${userId} AND sequence < ${beforeSequence}
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}

/** Counts up to MAXIMUM_UNREAD_COUNT, so that the cost does not grow with the user's history. */
export async function countUnreadNotifications(context, userId) {
  const { count } = await queryRow(
    context,
    sql`SELECT count(*) FROM (
          SELECT FROM notifications
          WHERE user_id = ${userId} AND sequence > ${getLastReadSequenceSql(userId)}
          ORDER BY sequence DESC LIMIT ${MAXIMUM_UNREAD_COUNT}) AS unread`,
  );
  return count;
}

/** Advances the user's read position to `lastNotificationId`. It never moves back. */
export function upsertLastRead(context, { userId, lastNotificationId }) {
  return executeStatement(
    context,
    sql`INSERT INTO notification_reads (user_id, last_read_sequence)
        SELECT user_id, sequence FROM notifications
        WHERE user_id = ${userId} AND id = ${lastNotificationId}
        ON CONFLICT (user_id) DO UPDATE SET last_read_sequence =
          greatest(notification_reads.last_read_sequence, excluded.last_read_sequence)`,
  );
}
