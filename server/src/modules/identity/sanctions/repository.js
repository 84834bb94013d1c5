import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';
import { matchLifecycle } from './lifecycle.js';

const COLUMNS = sql`id, customer_id, party, screened_name, recipient, listed_name, entry, status`;
const IS_UNRESOLVED = sql`status = ANY (${matchLifecycle.openStatuses})`;

/** Returns undefined if this person has matched this entry before, whatever was decided. */
export function insertMatch(context, { person, entry, listedName }) {
  const { customerId, party, partyKey, name, recipient } = person;
  return queryRow(
    context,
    sql`INSERT INTO sanctions_matches (customer_id, party, party_key, screened_name, recipient,
                                       listed_name, entry_reference, entry)
        VALUES (${customerId}, ${party}, ${partyKey}, ${name}, ${JSON.stringify(recipient)},
                ${listedName}, ${entry.reference}, ${JSON.stringify(entry)})
        ON CONFLICT DO NOTHING
        RETURNING ${COLUMNS}`,
  );
}

export function selectMatch(context, matchId) {
  return queryRow(context, sql`SELECT ${COLUMNS} FROM sanctions_matches WHERE id = ${matchId}`);
}

/**
 * Returns `{ customers, listSummary }` for screening a payment from `userId` to any `toUserId`. A
 * customer is `{ id, legalName, hasUnresolvedMatch }`.
 */
export async function selectScreeningInputs(context, { userId, toUserId }) {
  // With NULL in the list, PostgreSQL plans the statement anew on every call.
  const customers = await queryRows(
    context,
    sql`SELECT users.id, users.legal_name, content_hash, loaded_at,
               EXISTS (SELECT FROM sanctions_matches
                       WHERE customer_id = users.id AND ${IS_UNRESOLVED}) AS has_unresolved_match
        FROM users LEFT JOIN sanctions_list ON is_current
        WHERE users.id IN (${userId}, ${toUserId ?? userId})`,
  );
  const [{ contentHash, loadedAt }] = customers;
  return { customers, listSummary: contentHash ? { contentHash, loadedAt } : undefined };
}

/** Lists the open and confirmed matches of `customerIds`. */
export function selectUnresolvedMatches(context, customerIds) {
  return queryRows(
    context,
    sql`SELECT customer_id, party, party_key, status FROM sanctions_matches
        WHERE customer_id = ANY (${customerIds}) AND ${IS_UNRESOLVED}`,
  );
}

export function updateMatchStatus(context, { matchId, status }) {
  return executeStatement(
    context,
    sql`UPDATE sanctions_matches SET status = ${status} WHERE id = ${matchId}`,
  );
}
