import { executeStatement, queryRows, sql } from '../../../db/sql.js';

const HISTORY_ROW_LIMIT = 50;

export function insertAddressChange(context, { submissionId, address, operatorId }) {
  return executeStatement(
    context,
    sql`INSERT INTO address_changes (submission_id, address, operator_id, created_at)
        VALUES (${submissionId}, ${JSON.stringify(address)}, ${operatorId}, ${context.clock.now()})`,
  );
}

/** Lists `{ address, source, createdAt }` of the user's approved addresses, newest first. */
export function selectAddressHistory(context, userId) {
  return queryRows(
    context,
    sql`SELECT history.address, source, created_at
        FROM kyc_submissions AS submission, LATERAL (
          SELECT submission.address, 'verification' AS source, submitted_at AS created_at,
                 0 AS sequence
          UNION ALL
          SELECT address, CASE WHEN operator_id IS NULL THEN 'customer' ELSE 'staff' END,
                 created_at, sequence
          FROM address_changes WHERE submission_id = submission.id
        ) AS history
        WHERE user_id = ${userId} AND status = 'approved'
        ORDER BY submission.sequence DESC, history.sequence DESC LIMIT ${HISTORY_ROW_LIMIT}`,
  );
}
