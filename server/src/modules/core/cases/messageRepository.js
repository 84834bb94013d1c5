import { executeStatement, queryRows, sql } from '../../../db/sql.js';

export function insertMessage(context, { caseId, authorId, text }) {
  return executeStatement(
    context,
    sql`WITH updated_case AS (
          UPDATE cases SET is_answered = customer_id <> ${authorId} WHERE id = ${caseId})
        INSERT INTO case_messages (case_id, author_id, text, created_at)
        VALUES (${caseId}, ${authorId}, ${text}, ${context.clock.now()})`,
  );
}

export function selectMessages(context, caseId) {
  return queryRows(
    context,
    sql`SELECT id, author_id, text, created_at FROM case_messages
        WHERE case_id = ${caseId} ORDER BY sequence`,
  );
}
