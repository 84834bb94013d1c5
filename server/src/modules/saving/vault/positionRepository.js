import { executeStatement, queryRows, sql } from '../../../db/sql.js';
import { ASSETS } from '../../../utils/currencies.js';

/** Returns the user's position in every asset, including the empty ones. */
export function selectPositions(context, userId) {
  return queryRows(
    context,
    sql`SELECT id, balances.user_id, currency AS asset, amount AS balance,
               coalesce(accrued_interest, 0) AS accrued_interest
        FROM balances
        LEFT JOIN vault_accruals ON (vault_accruals.user_id, asset) = (balances.user_id, currency)
        WHERE balances.user_id = ${userId} AND account = 'vault' AND currency = ANY (${ASSETS})
        ORDER BY array_position(${ASSETS}, currency)`,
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

/** Returns the positions of `userIds` with a date before `today` to accrue, earliest first. */
export function selectDuePositions(context, { userIds, today }) {
  return queryRows(
    context,
    sql`SELECT user_id, asset, accrued_interest, next_accrual_date, (
          SELECT amount FROM balances
          WHERE user_id = vault_accruals.user_id AND account = 'vault' AND currency = asset
        ) AS balance
        FROM vault_accruals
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
