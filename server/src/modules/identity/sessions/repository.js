import { executeStatement, queryRow, sql } from '../../../db/sql.js';
import { USER_COLUMNS } from '../users/columns.js';

export function insertSession(context, { userId, tokenHash, expiresAt }) {
  return executeStatement(
    context,
    sql`INSERT INTO sessions (user_id, token_hash, expires_at)
        VALUES (${userId}, ${tokenHash}, ${expiresAt})`,
  );
}

/** Returns the user of the unexpired session, with its `sessionId` and `sessionExpiresAt`. */
export function selectSessionUser(context, tokenHash) {
  return queryRow(
    context,
    sql`SELECT ${USER_COLUMNS}, sessions.id AS session_id, expires_at AS session_expires_at
        FROM sessions JOIN users ON users.id = sessions.user_id
        WHERE token_hash = ${tokenHash} AND expires_at > ${context.clock.now()}`,
  );
}

export function updateSessionExpiry(context, { sessionId, expiresAt }) {
  return executeStatement(
    context,
    sql`UPDATE sessions SET expires_at = ${expiresAt} WHERE id = ${sessionId}`,
  );
}

export function deleteSession(context, sessionId) {
  return executeStatement(context, sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

/** Deletes every session of the user, except `keptSessionId` if it is given, and records `reason`. */
export function deleteUserSessions(context, { userId, keptSessionId, reason }) {
  return executeStatement(
    context,
    sql`WITH deleted AS (
          DELETE FROM sessions WHERE user_id = ${userId} AND id IS DISTINCT FROM ${keptSessionId}
          RETURNING token_hash, expires_at
        )
        INSERT INTO ended_sessions (token_hash, reason, expires_at)
        SELECT token_hash, ${reason}, expires_at FROM deleted`,
  );
}

export function selectEndedSession(context, tokenHash) {
  return queryRow(context, sql`SELECT reason FROM ended_sessions WHERE token_hash = ${tokenHash}`);
}

export async function deleteExpiredSessions(context) {
  const now = context.clock.now();
  await executeStatement(context, sql`DELETE FROM sessions WHERE expires_at <= ${now}`);
  await executeStatement(context, sql`DELETE FROM ended_sessions WHERE expires_at <= ${now}`);
}
