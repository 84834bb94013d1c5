import { queryRow, sql } from '../../../db/sql.js';

export function selectAddressee(context, userId) {
  return queryRow(
    context,
    sql`SELECT email, language, is_email_confirmed, is_email_enabled FROM users WHERE id = ${userId}`,
  );
}
