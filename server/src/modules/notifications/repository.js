import { executeStatement, sql } from '../../db/sql.js';

export function insertNotifications(context, notifications) {
  return executeStatement(
    context,
    sql`INSERT INTO notifications (user_id, type, resource_id, created_at)
        SELECT *, ${context.clock.now()}::timestamptz
        FROM json_to_recordset(${JSON.stringify(notifications)})
          AS notification ("userId" uuid, type text, "resourceId" uuid)`,
  );
}
