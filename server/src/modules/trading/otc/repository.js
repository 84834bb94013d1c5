import { queryRow, queryRows, sql } from '../../../db/sql.js';
import { CUSTOMER_SUMMARY } from '../../identity/users/columns.js';

const COLUMNS = sql`
  id, sequence, user_id, base, quote, side, base_amount, quote_amount, status, quoted_price,
  reference_price, quote_price_aud, expires_at, declined_by, trade_id, created_at, updated_at`;
const COLUMNS_WITH_CUSTOMER = sql`
  ${COLUMNS}, (SELECT ${CUSTOMER_SUMMARY} FROM users WHERE users.id = user_id) AS customer`;
const HAS_OPEN_STATUS = sql`status IN ('requested', 'quoted')`;

export function insertOtcRequest(context, { userId, order, valueAud, expiresAt }) {
  const now = context.clock.now();
  return queryRow(
    context,
    sql`INSERT INTO otc_requests
          (user_id, base, quote, side, base_amount, quote_amount, amount_aud, expires_at,
           created_at, updated_at)
        VALUES (${userId}, ${order.base}, ${order.quote}, ${order.side}, ${order.baseAmount},
                ${order.quoteAmount}, ${valueAud}, ${expiresAt}, ${now}, ${now})
        RETURNING ${COLUMNS}`,
  );
}

export function selectOtcRequest(context, otcRequestId) {
  return queryRow(
    context,
    sql`SELECT ${COLUMNS_WITH_CUSTOMER} FROM otc_requests WHERE id = ${otcRequestId}`,
  );
}

/** Locks the request until the transaction ends, so that its status changes run one at a time. */
export function lockOtcRequest(context, otcRequestId) {
  return queryRow(
    context,
    sql`SELECT ${COLUMNS} FROM otc_requests WHERE id = ${otcRequestId} FOR NO KEY UPDATE`,
  );
}

export function selectOtcRequests(context, { userId, beforeSequence, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM otc_requests
        WHERE user_id = ${userId} AND sequence < ${beforeSequence}
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}

export function selectOpenOtcRequests(context, userId) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM otc_requests
        WHERE user_id = ${userId} AND ${getOpenCondition(context)} ORDER BY sequence`,
  );
}

export function selectOtcQueue(context, { afterSequence, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS_WITH_CUSTOMER} FROM otc_requests
        WHERE ${getOpenCondition(context)} AND sequence > ${afterSequence}
        ORDER BY sequence LIMIT ${rowLimit}`,
  );
}

/** Sets `status`, and those of the other `changes` that are defined. */
export function updateOtcRequest(context, otcRequestId, changes) {
  const { status, quotedPrice, referencePrice, quotePriceAud, expiresAt, declinedBy, tradeId } =
    changes;
  return queryRow(
    context,
    sql`UPDATE otc_requests
        SET status = ${status},
            quoted_price = coalesce(${quotedPrice}, quoted_price),
            reference_price = coalesce(${referencePrice}, reference_price),
            quote_price_aud = coalesce(${quotePriceAud}, quote_price_aud),
            expires_at = coalesce(${expiresAt}, expires_at),
            declined_by = coalesce(${declinedBy}, declined_by),
            trade_id = coalesce(${tradeId}, trade_id),
            updated_at = ${context.clock.now()}
        WHERE id = ${otcRequestId}
        RETURNING ${COLUMNS_WITH_CUSTOMER}`,
  );
}

/** Skips a request that another transaction has locked; the next run finds it if it is still open. */
export function expireOtcRequests(context) {
  return queryRows(
    context,
    sql`UPDATE otc_requests SET status = 'expired', updated_at = expires_at
        WHERE id IN (
          SELECT id FROM otc_requests
          WHERE ${HAS_OPEN_STATUS} AND expires_at <= ${context.clock.now()}
          FOR NO KEY UPDATE SKIP LOCKED)
        RETURNING ${COLUMNS}`,
  );
}

function getOpenCondition({ clock }) {
  return sql`${HAS_OPEN_STATUS} AND expires_at > ${clock.now()}`;
}
