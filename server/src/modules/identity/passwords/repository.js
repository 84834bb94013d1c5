import { pruneRows } from '../../../db/pruning.js';
import { executeStatement, queryRow, sql } from '../../../db/sql.js';

export function upsertPasswordReset(context, { userId, codeHash, expiresAt }) {
  return executeStatement(
    context,
    sql`INSERT INTO password_resets (user_id, code_hash, expires_at)
        VALUES (${userId}, ${codeHash}, ${expiresAt})
        ON CONFLICT (user_id) DO UPDATE
        SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
  );
}

/**
 * Counts one attempt at the reset code of the open account with `email`, and returns
 * `{ userId, codeHash }`. Returns undefined if there is no unexpired code with attempts left.
 */
export function incrementAttemptCount(context, { email, maximumAttemptCount }) {
  return queryRow(
    context,
    sql`UPDATE password_resets SET attempt_count = attempt_count + 1
        FROM users
        WHERE users.id = user_id AND email = ${email} AND closed_at IS NULL
          AND attempt_count < ${maximumAttemptCount} AND expires_at > ${context.clock.now()}
        RETURNING user_id, code_hash`,
  );
}

export function selectPasswordReset(context, userId) {
  return queryRow(context, sql`SELECT code_hash FROM password_resets WHERE user_id = ${userId}`);
}

export function deletePasswordReset(context, userId) {
  return executeStatement(context, sql`DELETE FROM password_resets WHERE user_id = ${userId}`);
}

export function insertBackupCode(context, { userId, codeHash, expiresAt }) {
  return executeStatement(
    context,
    sql`INSERT INTO backup_reset_codes (user_id, code_hash, expires_at)
        VALUES (${userId}, ${codeHash}, ${expiresAt})`,
  );
}

/** Returns `{ userId, codeHash }` if the open account with `email` has that unexpired code. */
export function selectBackupCode(context, { email, codeHash }) {
  return queryRow(
    context,
    sql`SELECT user_id, code_hash FROM backup_reset_codes JOIN users ON users.id = user_id
        WHERE email = ${email} AND closed_at IS NULL AND code_hash = ${codeHash}
          AND expires_at > ${context.clock.now()}`,
  );
}

export function deleteBackupCodes(context, userId) {
  return executeStatement(context, sql`DELETE FROM backup_reset_codes WHERE user_id = ${userId}`);
}

export async function deleteExpiredPasswordResets(context) {
  const now = context.clock.now();
  await pruneRows(context, sql`password_resets`, sql`expires_at <= ${now}`);
  await pruneRows(context, sql`backup_reset_codes`, sql`expires_at <= ${now}`);
}
