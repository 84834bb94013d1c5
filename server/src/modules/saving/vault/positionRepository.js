import { executeStatement, queryRows, sql } from '../../../db/sql.js';

export function selectAccruals(context, userId) {
  return queryRows(
    context,
    sql`SELECT asset, accrued_interest FROM vault_accruals WHERE user_id = ${userId}`,
  );
}

/** Returns the owners of up to `positionLimit` positions with a date before `today` to accrue. */
export async function selectDueUserIds(context, { today, skippedUserIds, positionLimit }) {
  const rows = await queryRows(
    context,
    sql`SELECT user_id FROM vault_accruals WHERE next_accrual_date < ${today} AND user_id <> ALL (${skippedUserIds})
        ORDER BY next_accrual_date LIMIT ${positionLimit}`,
  );
  return rows.map((row) => row.userId);
}

/** Returns the accruals of `userIds` with a date before `today` to accrue, earliest first. */
export function selectDueAccruals(context, { userIds, today }) {
  return queryRows(
    context,
    sql`SELECT user_id, asset, accrued_interest, next_accrual_date FROM vault_accruals
        WHERE user_id = ANY (${userIds}) AND next_accrual_date < ${today}
        ORDER BY next_accrual_date`,
  );
}

/** Starts accrual on `today`, unless the position is already accruing. */
export function startAccrual(context, { userId, asset, today }) {
  return executeStatement(
    context,
    sql`INSERT INTO vault_accruals (user_id, asset, next_accrual_date)
        VALUES (${userId}, ${asset}, ${today})
        ON CONFLICT (user_id, asset) DO UPDATE SET next_accrual_date = excluded.next_accrual_date
        WHERE vault_accruals.next_accrual_date IS NULL`,
  );
}

/**
 * Each of `accruals` is `{ userId, asset, accruedInterest, nextAccrualDate }`. The upsert finds each
 * row by its primary key, where UPDATE with a join can scan the table for every batch.
 */
export function updateAccruals(context, accruals) {
  return executeStatement(
    context,
    sql`INSERT INTO vault_accruals (user_id, asset, accrued_interest, next_accrual_date)
        SELECT * FROM json_to_recordset(${JSON.stringify(accruals)}) AS accrual (
          "userId" uuid, asset text, "accruedInterest" numeric, "nextAccrualDate" date)
        ON CONFLICT (user_id, asset) DO UPDATE
        SET accrued_interest = excluded.accrued_interest,
            next_accrual_date = excluded.next_accrual_date`,
  );
}

export function deleteAccruals(context, userId) {
  return executeStatement(context, sql`DELETE FROM vault_accruals WHERE user_id = ${userId}`);
}
