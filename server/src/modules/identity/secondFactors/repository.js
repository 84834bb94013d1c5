import { executeStatement, queryRow, sql } from '../../../db/sql.js';

export function upsertPendingFactor(context, { userId, encryptedSecret, recoveryCodeHashes }) {
  return executeStatement(
    context,
    sql`INSERT INTO second_factors (user_id, is_active, encrypted_secret, recovery_code_hashes)
        VALUES (${userId}, false, ${encryptedSecret}, ${recoveryCodeHashes})
        ON CONFLICT (user_id, is_active) DO UPDATE
        SET encrypted_secret = excluded.encrypted_secret,
            recovery_code_hashes = excluded.recovery_code_hashes`,
  );
}

export function selectFactor(context, { userId, isActive }) {
  return queryRow(
    context,
    sql`SELECT encrypted_secret, recovery_code_hashes, last_used_step FROM second_factors
        WHERE user_id = ${userId} AND is_active = ${isActive}`,
  );
}

export function insertActiveFactor(
  context,
  { userId, encryptedSecret, recoveryCodeHashes, lastUsedStep },
) {
  return executeStatement(
    context,
    sql`INSERT INTO second_factors (user_id, is_active, encrypted_secret, recovery_code_hashes, last_used_step)
        VALUES (${userId}, true, ${encryptedSecret}, ${recoveryCodeHashes}, ${lastUsedStep})`,
  );
}

export function updateActiveFactor(context, { userId, recoveryCodeHashes, lastUsedStep }) {
  return executeStatement(
    context,
    sql`UPDATE second_factors
        SET recovery_code_hashes = coalesce(${recoveryCodeHashes}, recovery_code_hashes),
            last_used_step = coalesce(${lastUsedStep}, last_used_step)
        WHERE user_id = ${userId} AND is_active`,
  );
}

export function deleteFactors(context, userId) {
  return executeStatement(context, sql`DELETE FROM second_factors WHERE user_id = ${userId}`);
}
