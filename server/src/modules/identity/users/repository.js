import { queryRow, queryRows, sql } from '../../../db/sql.js';

export const USER_COLUMNS = sql`
  users.id, users.auth_subject, users.email, users.role, users.kyc_status, users.kyc_reject_reason,
  users.legal_name, users.handle, users.wallet_id, users.language, users.is_push_enabled,
  users.is_frozen, users.created_at, users.closed_at`;

/** The contract's CustomerSummary, for a statement that joins `users`. */
export const CUSTOMER_SUMMARY = sql`json_build_object(
  'id', users.id, 'email', users.email, 'handle', users.handle, 'legalName', users.legal_name,
  'language', users.language)`;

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
  return queryRows(
    context,
    sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ANY (${userIds})
        ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function lockUser(context, userId) {
  return queryRow(
    context,
    sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
  );
}

export function updatePreferences(context, { userId, handle, language, isPushEnabled }) {
  return queryRow(
    context,
    sql`UPDATE users
        SET handle = coalesce(${handle}, handle),
            language = coalesce(${language}, language),
            is_push_enabled = coalesce(${isPushEnabled}, is_push_enabled)
        WHERE id = ${userId}
        RETURNING ${USER_COLUMNS}`,
  );
}

export function updateRole(context, { email, role }) {
  return queryRow(
    context,
    sql`UPDATE users SET role = ${role} WHERE email = ${email} AND closed_at IS NULL
        RETURNING ${USER_COLUMNS}`,
  );
}
