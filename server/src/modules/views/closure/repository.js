import { executeStatement, queryRows, sql } from '../../../db/sql.js';

/** Returns `{ type, resourceId, amount }` for each of the user's payments that has not ended. */
export function selectOpenPayments(context, userId) {
  return queryRows(
    context,
    sql`SELECT type, id AS resource_id, amount FROM (
          SELECT 'open_transfer' AS type, id, sequence, send_aud AS amount FROM transfers
          WHERE user_id = ${userId} AND status IN ('processing', 'flagged')
          UNION ALL
          SELECT 'pending_funding', id, sequence, amount_aud FROM fundings
          WHERE user_id = ${userId} AND status = 'pending'
          UNION ALL
          SELECT 'pending_refund', id, sequence, amount_aud FROM card_refunds
          WHERE user_id = ${userId} AND status = 'pending'
        ) AS payments ORDER BY type, sequence`,
  );
}

export function updateClosedAt(context, userId) {
  return executeStatement(
    context,
    sql`UPDATE users SET closed_at = ${context.clock.now()}
        WHERE id = ${userId} AND closed_at IS NULL`,
  );
}
