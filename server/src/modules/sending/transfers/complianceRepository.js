import { executeStatement, queryRows, sql } from '../../../db/sql.js';
import { SELECT_TRANSFERS } from './repository.js';

const PAYEE_ACCOUNT = sql`coalesce(to_user_id::text, recipient ->> 'accountNumber')`;
const IS_UNREPORTED = sql`
  report_id IS NULL AND payout_attempt_count > 0 AND recipient ->> 'countryCode' <> 'AU'`;

export function selectSenderWindow(context, { userId }, window) {
  return selectWindow(context, sql`user_id = ${userId}`, window);
}

/** A mobile number is one account whatever its method, and a bank account number has one bank. */
export function selectPayeeWindow(context, { toUserId, recipient }, window) {
  const { accountNumber, method, providerCode } = recipient;
  const isSameBank =
    method === 'bank' ? sql`recipient ->> 'providerCode' = ${providerCode}` : sql`true`;
  const condition = sql`${PAYEE_ACCOUNT} = ${toUserId ?? accountNumber} AND ${isSameBank}`;
  return selectWindow(context, condition, window);
}

/** Returns `{ id, userId, amountAud, createdAt }` of the newest transfers that are paid for and not refunded. */
function selectWindow(context, condition, { after, until, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT id, user_id, send_aud AS amount_aud, created_at FROM transfers
        WHERE ${condition} AND created_at > ${after} AND created_at <= ${until}
          AND status IN ('flagged', 'processing', 'paid_out')
        ORDER BY created_at DESC LIMIT ${rowLimit}`,
  );
}

/** Lists the international transfers that the provider was sent and no report has, oldest first. */
export function selectUnreportedTransfers(context, { afterSequence, rowLimit }) {
  return queryRows(
    context,
    sql`${SELECT_TRANSFERS} WHERE ${IS_UNREPORTED} AND transfers.sequence > ${afterSequence}
        ORDER BY transfers.sequence LIMIT ${rowLimit}`,
  );
}

/** Returns the number of `transferIds` that no other report had. */
export function markTransfersReported(context, { transferIds, reportId }) {
  return executeStatement(
    context,
    sql`UPDATE transfers SET report_id = ${reportId}
        WHERE id = ANY (${transferIds}) AND report_id IS NULL`,
  );
}

/** Returns the hold of each open transfer. A `created` one holds only the wallet's part. */
export function selectExpectedHolds(context) {
  return queryRows(
    context,
    sql`SELECT id AS reference_id, user_id, 'AUD' AS currency,
               CASE status WHEN 'created' THEN send_aud - card_aud ELSE send_aud END AS amount
        FROM transfers WHERE status IN ('created', 'flagged', 'processing')`,
  );
}
