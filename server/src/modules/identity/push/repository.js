import { pruneRows } from '../../../db/pruning.js';
import { executeStatement, queryRows, sql } from '../../../db/sql.js';

export function insertPushTickets(context, tickets) {
  return executeStatement(
    context,
    sql`INSERT INTO push_tickets (id, token, created_at)
        SELECT *, ${context.clock.now()}::timestamptz
        FROM json_to_recordset(${JSON.stringify(tickets)}) AS ticket ("ticketId" text, "to" text)`,
  );
}

export function selectPushTickets(context, { afterId, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT id, token FROM push_tickets WHERE id > ${afterId} ORDER BY id LIMIT ${rowLimit}`,
  );
}

export function deletePushTickets(context, ticketIds) {
  return executeStatement(context, sql`DELETE FROM push_tickets WHERE id = ANY(${ticketIds})`);
}

export function deletePushTicketsBefore(context, cutoff) {
  return pruneRows(context, sql`push_tickets`, sql`created_at < ${cutoff}`);
}
