import { pruneRows } from '../../../db/pruning.js';
import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

export function insertSignIn(context, { userId, deviceHash, deviceModel, ipAddress }) {
  return executeStatement(
    context,
    sql`INSERT INTO sign_ins (user_id, device_hash, device_model, ip_address, created_at)
        VALUES (${userId}, ${deviceHash}, ${deviceModel}, ${ipAddress}, ${context.clock.now()})`,
  );
}

export function selectDeviceSignIn(context, { userId, deviceHash }) {
  return queryRow(
    context,
    sql`SELECT id FROM sign_ins WHERE user_id = ${userId} AND device_hash = ${deviceHash} LIMIT 1`,
  );
}

export function selectSignIns(context, { userId, beforeSequence, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT id, sequence, device_model, ip_address, created_at FROM sign_ins
        WHERE user_id = ${userId} AND sequence < ${beforeSequence}
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}

export function upsertKnownClients(context, { userId, clientHashes, expiresAt }) {
  return executeStatement(
    context,
    sql`INSERT INTO known_clients (user_id, client_hash, expires_at)
        SELECT ${userId}, unnest(${clientHashes}::text[]), ${expiresAt}
        ON CONFLICT (user_id, client_hash) DO UPDATE SET expires_at = excluded.expires_at`,
  );
}

/** Returns `{ clientHash }`, the first of `clientHashes` that the open account with `email` knows. */
export function selectKnownClient(context, { email, clientHashes }) {
  return queryRow(
    context,
    sql`SELECT client_hash FROM known_clients JOIN users ON users.id = user_id
        WHERE email = ${email} AND closed_at IS NULL AND client_hash = ANY (${clientHashes})
        ORDER BY array_position(${clientHashes}, client_hash) LIMIT 1`,
  );
}

export function deleteKnownClients(context, userId) {
  return executeStatement(context, sql`DELETE FROM known_clients WHERE user_id = ${userId}`);
}

export function deleteExpiredKnownClients(context) {
  return pruneRows(context, sql`known_clients`, sql`expires_at <= ${context.clock.now()}`);
}
