import { queryRow, queryRows, sql } from '../../../db/sql.js';

const MOVE_COLUMNS = sql`id, user_id, type, asset, amount, value_aud, created_at`;
const PAYMENT_COLUMNS = sql`id, sequence, user_id, asset, amount, value_aud, period_month, paid_at`;

export function insertMove(context, { id, userId, type, asset, amount, valueAud }) {
  return queryRow(
    context,
    sql`INSERT INTO vault_moves (${MOVE_COLUMNS})
        VALUES (${id}, ${userId}, ${type}, ${asset}, ${amount}, ${valueAud}, ${context.clock.now()})
        RETURNING ${MOVE_COLUMNS}`,
  );
}

export function selectMove(context, { userId, moveId }) {
  return queryRow(
    context,
    sql`SELECT ${MOVE_COLUMNS} FROM vault_moves WHERE id = ${moveId} AND user_id = ${userId}`,
  );
}

export function insertPayments(context, payments) {
  return queryRows(
    context,
    sql`INSERT INTO interest_payments (user_id, asset, amount, value_aud, period_month, paid_at)
        SELECT *, ${context.clock.now()}::timestamptz
        FROM json_to_recordset(${JSON.stringify(payments)}) AS payment (
          "userId" uuid, asset text, amount numeric, "valueAud" numeric, "periodMonth" text)
        RETURNING ${PAYMENT_COLUMNS}`,
  );
}

export function selectPayment(context, { userId, paymentId }) {
  return queryRow(
    context,
    sql`SELECT ${PAYMENT_COLUMNS} FROM interest_payments
        WHERE id = ${paymentId} AND user_id = ${userId}`,
  );
}

export function selectPayments(context, { userId, beforeSequence, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT ${PAYMENT_COLUMNS} FROM interest_payments
        WHERE user_id = ${userId} AND sequence < ${beforeSequence}
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}
