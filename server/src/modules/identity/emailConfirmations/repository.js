import { pruneRows } from '../../../db/pruning.js';
import { executeStatement, queryRow, sql } from '../../../db/sql.js';

export function upsertConfirmation(context, { userId, email, expiresAt }) {
  return executeStatement(
    context,
    sql`INSERT INTO email_confirmations (user_id, email, expires_at)
        VALUES (${userId}, ${email}, ${expiresAt})
        ON CONFLICT (user_id) DO UPDATE
        SET email = excluded.email, code_hash = NULL, attempt_count = 0,
            expires_at = excluded.expires_at`,
  );
}

/** Returns `{ email }`, the address to which the code belongs, or undefined if none is awaited. */
export function updateCodeHash(context, { userId, codeHash }) {
  return queryRow(
    context,
    sql`UPDATE email_confirmations SET code_hash = ${codeHash} WHERE user_id = ${userId}
        RETURNING email`,
  );
}

export function selectConfirmation(context, userId) {
  return queryRow(
    context,
    sql`SELECT email FROM email_confirmations
        WHERE user_id = ${userId} AND expires_at > ${context.clock.now()}`,
  );
}

/** Returns undefined if the user has no unexpired code with attempts left. */
export function incrementAttemptCount(context, { userId, maximumAttemptCount }) {
  return queryRow(
    context,
    sql`UPDATE email_confirmations SET attempt_count = attempt_count + 1
        WHERE user_id = ${userId} AND attempt_count < ${maximumAttemptCount}
          AND expires_at > ${context.clock.now()}
        RETURNING attempt_count`,
  );
}

/** Returns `{ email }`, or undefined unless the user's code has `codeHash`. */
export function deleteConfirmation(context, { userId, codeHash }) {
  return queryRow(
    context,
    sql`DELETE FROM email_confirmations WHERE user_id = ${userId} AND code_hash = ${codeHash}
        RETURNING email`,
  );
}

export function deleteExpiredConfirmations(context) {
  return pruneRows(context, sql`email_confirmations`, sql`expires_at <= ${context.clock.now()}`);
}
