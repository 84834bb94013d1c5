import { executeStatement, queryRows, sql } from '../../../db/sql.js';

export function insertNote(context, { customerId, authorId, text }) {
  return executeStatement(
    context,
    sql`INSERT INTO customer_notes (customer_id, author_id, text, created_at)
        VALUES (${customerId}, ${authorId}, ${text}, ${context.clock.now()})`,
  );
}

export function selectNotes(context, { customerId, beforeSequence, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT note.id, note.sequence, users.email AS author_email, text, note.created_at
        FROM customer_notes AS note JOIN users ON users.id = author_id
        WHERE customer_id = ${customerId} AND note.sequence < ${beforeSequence}
        ORDER BY note.sequence DESC LIMIT ${rowLimit}`,
  );
}
