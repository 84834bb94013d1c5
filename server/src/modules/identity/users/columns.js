import { sql } from '../../../db/sql.js';

// `users` is the one table that other modules may join, and only to read these columns.

export const USER_COLUMNS = sql`
  users.id, users.auth_subject, users.email, users.role, users.kyc_status, users.kyc_reject_reason,
  users.legal_name, users.handle, users.wallet_id, users.language, users.is_push_enabled,
  users.is_email_confirmed, users.is_email_enabled, users.is_frozen,
  users.payments_reviewed_until, users.created_at, users.closed_at`;

/** The contract's CustomerSummary, for a statement that joins `users`. */
export const CUSTOMER_SUMMARY = sql`json_build_object(
  'id', users.id, 'email', users.email, 'handle', users.handle, 'legalName', users.legal_name,
  'language', users.language)`;
