import { executeStatement, queryRows, sql } from '../../../db/sql.js';

/** Moves `token` from any other session. Does nothing if the session has just been deleted. */
export function upsertPushToken(context, { sessionId, token, language }) {
  return executeStatement(
    context,
    sql`INSERT INTO push_tokens (token, language, session_id)
        SELECT ${token}, ${language}, id FROM sessions WHERE id = ${sessionId} FOR KEY SHARE
        ON CONFLICT (token) DO UPDATE
          SET language = excluded.language, session_id = excluded.session_id`,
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

/** Returns `{ token, userId, language }` for each signed-in device of `userIds` that accepts pushes. */
export function selectPushTargets(context, userIds) {
  return queryRows(
    context,
    sql`SELECT token, user_id, language FROM push_targets
        WHERE user_id = ANY (${userIds}) AND expires_at > ${context.clock.now()}`,
  );
}
