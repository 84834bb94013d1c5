import { pruneRows } from '../../../db/pruning.js';
import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';
import { USER_COLUMNS } from '../users/columns.js';

export function insertSession(context, session) {
  const { userId, tokenHash, expiresAt, deviceModel, secondFactorVerifiedAt } = session;
  return executeStatement(
    context,
    sql`INSERT INTO sessions (user_id, token_hash, expires_at, device_model,
                              second_factor_verified_at, created_at)
        VALUES (${userId}, ${tokenHash}, ${expiresAt}, ${deviceModel}, ${secondFactorVerifiedAt},
                ${context.clock.now()})`,
  );
}

export function selectUserSessions(context, { userId, currentSessionId, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT id, device_model, created_at, expires_at,
               id IS NOT DISTINCT FROM ${currentSessionId} AS is_current
        FROM sessions WHERE user_id = ${userId} AND expires_at > ${context.clock.now()}
        ORDER BY is_current DESC, expires_at DESC LIMIT ${rowLimit}`,
  );
}

/** Returns the user of the unexpired session, with three fields of the session. */
export function selectSessionUser(context, tokenHash) {
  return queryRow(
    context,
    sql`SELECT ${USER_COLUMNS}, sessions.id AS session_id, expires_at AS session_expires_at,
               second_factor_verified_at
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

export function updateVerifiedAt(context, sessionId) {
  return executeStatement(
    context,
    sql`UPDATE sessions SET second_factor_verified_at = ${context.clock.now()} WHERE id = ${sessionId}`,
  );
}

export function clearVerifiedAt(context, userId) {
  return executeStatement(
    context,
    sql`UPDATE sessions SET second_factor_verified_at = NULL WHERE user_id = ${userId}`,
  );
}

export function deleteSession(context, sessionId) {
  return executeStatement(context, sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

/** Deletes the user's `sessionId`, or else all but the optional `keptSessionId`, and records `reason`. */
export function deleteUserSessions(context, { userId, sessionId, keptSessionId, reason }) {
  return executeStatement(
    context,
    sql`WITH deleted AS (
          DELETE FROM sessions
          WHERE user_id = ${userId} AND id = coalesce(${sessionId}, id)
            AND id IS DISTINCT FROM ${keptSessionId}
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
  await pruneRows(context, sql`sessions`, sql`expires_at <= ${now}`);
  await pruneRows(context, sql`ended_sessions`, sql`expires_at <= ${now}`);
}
