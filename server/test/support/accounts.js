import { executeStatement, sql } from '../../src/db/sql.js';

export function freezeAccount(context, user) {
  return executeStatement(context, sql`UPDATE users SET is_frozen = true WHERE id = ${user.id}`);
}
