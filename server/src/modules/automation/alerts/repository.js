import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const COLUMNS = sql`id, type, currency, country_code, direction, target, fired_at, created_at`;

export function insertAlert(context, alert) {
  return queryRow(
    context,
    sql`INSERT INTO alerts (user_id, type, currency, country_code, direction, target, created_at)
        VALUES (${alert.userId}, ${alert.type}, ${alert.currency}, ${alert.countryCode},
                ${alert.direction}, ${alert.target}, ${context.clock.now()})
        RETURNING ${COLUMNS}`,
  );
}

export function selectAlert(context, { userId, alertId }) {
  return queryRow(
    context,
    sql`SELECT ${COLUMNS} FROM alerts WHERE id = ${alertId} AND user_id = ${userId}`,
  );
}

export function selectOpenAlerts(context, userId) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM alerts WHERE user_id = ${userId} AND fired_at IS NULL
        ORDER BY sequence DESC`,
  );
}

/**
 * Marks the open alerts that `levels`, each `{ currency, value }`, have reached, and returns them.
 * Each currency and direction reads one batch from one range of the target index. With the batch
 * size as a parameter, PostgreSQL would plan the statement again on every run.
 */
export function markReachedAlertsFired(context, levels) {
  const lockRange = (condition) => sql`
    ARRAY(SELECT id FROM levels, LATERAL (
      SELECT id FROM alerts WHERE fired_at IS NULL AND currency = levels.currency AND ${condition}
      ORDER BY target LIMIT 200 FOR UPDATE SKIP LOCKED) AS reached)`;

  return queryRows(
    context,
    sql`WITH levels AS (
          SELECT * FROM json_to_recordset(${JSON.stringify(levels)}) AS (currency text, value numeric)
        )
        UPDATE alerts SET fired_at = ${context.clock.now()}
        WHERE id = ANY (${lockRange(sql`direction = 'above' AND target <= levels.value`)}
                        || ${lockRange(sql`direction = 'below' AND target >= levels.value`)})
        RETURNING id, user_id, type`,
  );
}

export function deleteAlertRow(context, { userId, alertId }) {
  return executeStatement(
    context,
    sql`DELETE FROM alerts WHERE id = ${alertId} AND user_id = ${userId}`,
  );
}

export function deleteOpenAlerts(context, userId) {
  return executeStatement(
    context,
    sql`DELETE FROM alerts WHERE user_id = ${userId} AND fired_at IS NULL`,
  );
}
