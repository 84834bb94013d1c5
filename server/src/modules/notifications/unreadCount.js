import { queryRow, sql } from '../../db/sql.js';

const MAXIMUM_UNREAD_COUNT = 100;

/** Counts up to MAXIMUM_UNREAD_COUNT, so that the cost does not grow with the user's history. */
export async function countUnreadNotifications(context, userId) {
  const { count } = await queryRow(
    context,
    sql`SELECT count(*) FROM (
          SELECT FROM notifications WHERE user_id = ${userId} AND NOT is_read
          LIMIT ${MAXIMUM_UNREAD_COUNT}) AS unread`,
  );
  return count;
}
