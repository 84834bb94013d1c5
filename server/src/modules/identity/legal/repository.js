import { executeStatement, sql } from '../../../db/sql.js';

export function insertAcceptance(context, { userId, version }) {
  return executeStatement(
    context,
    sql`INSERT INTO terms_acceptances (user_id, version, accepted_at)
        VALUES (${userId}, ${version}, ${context.clock.now()})`,
  );
}
