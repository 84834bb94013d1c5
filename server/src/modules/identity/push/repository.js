import { executeStatement, queryRows, sql } from '../../../db/sql.js';

/** Moves `token` from any other session. Does nothing if the session has just been deleted. */
export function upsertPushToken(context, { sessionId, token }) {
  return executeStatement(
    context,
    sql`INSERT INTO push_tokens (token, session_id)
        SELECT ${token}, id FROM sessions WHERE id = ${sessionId} FOR KEY SHARE
        ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id`,
  );
}

/** Deletes every token of the session, except `keptToken` if it is given. */
export function deleteSessionPushTokens(context, { sessionId, keptToken }) {
  return executeStatement(
    context,
    sql`DELETE FROM push_tokens
        WHERE session_id = ${sessionId} AND token IS DISTINCT FROM ${keptToken}`,
  );
}

export function deletePushTokens(context, tokens) {
  return executeStatement(context, sql`DELETE FROM push_tokens WHERE token = ANY(${tokens})`);
}

/** Returns a row for each notification and each signed-in device that should receive it. */
export function selectPushTargets(context, notificationIds) {
  return queryRows(
    context,
    sql`SELECT token, language, type, resource_id
        FROM notifications
        JOIN users ON users.id = notifications.user_id
        JOIN sessions ON sessions.user_id = users.id
        JOIN push_tokens ON push_tokens.session_id = sessions.id
        WHERE notifications.id = ANY(${notificationIds})
          AND is_push_enabled AND sessions.expires_at > ${context.clock.now()}`,
  );
}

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
  return executeStatement(context, sql`DELETE FROM push_tickets WHERE created_at < ${cutoff}`);
}
