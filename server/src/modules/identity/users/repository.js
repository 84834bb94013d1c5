import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';
import { USER_COLUMNS } from './columns.js';

/** Returns undefined if the email address, handle or wallet ID is in use. */
export function insertUser(context, { email, passwordHash, handle, walletId, language }) {
  return queryRow(
    context,
    sql`INSERT INTO users (email, password_hash, handle, wallet_id, language, created_at)
        VALUES (${email}, ${passwordHash}, ${handle}, ${walletId}, ${language},
                ${context.clock.now()})
        ON CONFLICT DO NOTHING
        RETURNING ${USER_COLUMNS}`,
  );
}

export function selectUser(context, userId) {
  return queryRow(context, sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId}`);
}

/** Returns the open account with the normalised `email`, including its `passwordHash`. */
export function selectOpenUserByEmail(context, email) {
  return queryRow(
    context,
    sql`SELECT ${USER_COLUMNS}, password_hash FROM users
        WHERE email = ${email} AND closed_at IS NULL`,
  );
}

/** Locks the users until the transaction ends, in ID order so that two callers cannot deadlock. */
export function lockUsers(context, userIds) {
  // With a short array, PostgreSQL plans the statement anew on every call.
  const condition = userIds.length === 1 ? sql`id = ${userIds[0]}` : sql`id = ANY (${userIds})`;
  return queryRows(
    context,
    sql`SELECT ${USER_COLUMNS} FROM users WHERE ${condition} ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function updatePreferences(
  context,
  { userId, handle, language, isPushEnabled, isEmailEnabled },
) {
  return queryRow(
    context,
    sql`UPDATE users
        SET handle = coalesce(${handle}, handle),
            language = coalesce(${language}, language),
            is_push_enabled = coalesce(${isPushEnabled}, is_push_enabled),
            is_email_enabled = coalesce(${isEmailEnabled}, is_email_enabled)
        WHERE id = ${userId}
        RETURNING ${USER_COLUMNS}`,
  );
}

export function updateRole(context, { userId, role }) {
  return queryRow(
    context,
    sql`UPDATE users SET role = ${role} WHERE id = ${userId} RETURNING ${USER_COLUMNS}`,
  );
}

export function updateEmail(context, { userId, email, isEmailConfirmed }) {
  return queryRow(
    context,
    sql`UPDATE users SET email = ${email}, is_email_confirmed = ${isEmailConfirmed}
        WHERE id = ${userId}
        RETURNING ${USER_COLUMNS}`,
  );
}

export function selectUserByIdentifier(context, { handle, walletId }) {
  return queryRow(
    context,
    sql`SELECT ${USER_COLUMNS} FROM users WHERE handle = ${handle} OR wallet_id = ${walletId}`,
  );
}

export function updatePasswordHash(context, { userId, passwordHash }) {
  return executeStatement(
    context,
    sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${userId}`,
  );
}

/** A freeze with a `cause` can be lifted by `liftFreeze`, unless one without a cause replaces it. */
export function updateFrozenState(context, { userId, isFrozen, cause }) {
  return executeStatement(
    context,
    sql`UPDATE users SET is_frozen = ${isFrozen}, freeze_cause = ${cause} WHERE id = ${userId}`,
  );
}

export function updatePaymentReviewEnd(context, { userId, endsAt }) {
  return executeStatement(
    context,
    sql`UPDATE users SET payments_reviewed_until = ${endsAt} WHERE id = ${userId}`,
  );
}

export function liftFreeze(context, { userId, cause }) {
  return executeStatement(
    context,
    sql`UPDATE users SET is_frozen = false, freeze_cause = NULL
        WHERE id = ${userId} AND freeze_cause = ${cause}`,
  );
}

/** Sets the verification fields, which every request reads with the user. */
export function updateKycState(context, { userId, status, rejectReason, legalName }) {
  return executeStatement(
    context,
    sql`UPDATE users
        SET kyc_status = ${status}, kyc_reject_reason = ${rejectReason}, legal_name = ${legalName}
        WHERE id = ${userId}`,
  );
}

export function updateLegalName(context, { userId, legalName }) {
  return executeStatement(
    context,
    sql`UPDATE users SET legal_name = ${legalName} WHERE id = ${userId}`,
  );
}

export function selectUsers(context, userIds) {
  return queryRows(context, sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ANY (${userIds})`);
}

export function updateClosedAt(context, userId) {
  return executeStatement(
    context,
    sql`UPDATE users SET closed_at = ${context.clock.now()}
        WHERE id = ${userId} AND closed_at IS NULL`,
  );
}

/** Lists the open accounts that have a legal name, in ID order. */
export function selectNamedUsers(context, { afterId, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT id, legal_name FROM users
        WHERE id > ${afterId} AND legal_name IS NOT NULL AND closed_at IS NULL
        ORDER BY id LIMIT ${rowLimit}`,
  );
}
