import { queryRow, queryRows, sql } from '../../../db/sql.js';

const COLUMNS = sql`
  id, sequence, user_id, base, side, type, price, quote_amount, base_amount, status, trade_id,
  expires_at, created_at, updated_at`;

// Above any value of the price column.
const PRICE_CEILING = '1e20';
const STATE_CONDITIONS = { open: sql`status = 'open'`, closed: sql`status <> 'open'` };

export function insertOrder(context, { userId, expiresAt, ...order }) {
  const now = context.clock.now();
  return queryRow(
    context,
    sql`INSERT INTO orders (user_id, base, side, type, price, quote_amount, base_amount,
                            expires_at, created_at, updated_at)
        VALUES (${userId}, ${order.base}, ${order.side}, ${order.type}, ${order.price},
                ${order.quoteAmount}, ${order.baseAmount}, ${expiresAt}, ${now}, ${now})
        RETURNING ${COLUMNS}`,
  );
}

export function selectOrder(context, { userId, orderId }) {
  return queryRow(
    context,
    sql`SELECT ${COLUMNS} FROM orders WHERE id = ${orderId} AND user_id = ${userId}`,
  );
}

export function selectOrders(context, { userId, state, beforeSequence, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM orders
        WHERE user_id = ${userId} AND ${STATE_CONDITIONS[state] ?? sql`true`}
          AND sequence < ${beforeSequence}
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}

export function selectOpenOrders(context, userId) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM orders WHERE user_id = ${userId} AND status = 'open'
        ORDER BY sequence`,
  );
}

export function selectAllOpenOrders(context) {
  return queryRows(context, sql`SELECT ${COLUMNS} FROM orders WHERE status = 'open'`);
}

/**
 * Returns `{ userId, orderId }`, oldest first. Each branch reads one range of the price index.
 * Subqueries hide the values from PostgreSQL, which then plans once and not on every run. A range
 * with both bounds makes that plan use the index.
 */
export function selectTriggeredOrders(context, { base, buyPrice, sellPrice }) {
  const selectRange = (condition, [lowPrice, highPrice]) => sql`
    SELECT id, user_id, sequence FROM orders
    WHERE status = 'open' AND base = (SELECT ${base}::text) AND ${condition}
      AND price BETWEEN (SELECT ${lowPrice}::numeric) AND (SELECT ${highPrice}::numeric)`;

  return queryRows(
    context,
    sql`SELECT user_id, id AS order_id
        FROM (${selectRange(sql`side = 'buy' AND type = 'limit'`, [buyPrice, PRICE_CEILING])}
              UNION ALL ${selectRange(sql`side = 'sell' AND type = 'limit'`, ['0', sellPrice])}
              UNION ALL ${selectRange(sql`side = 'sell' AND type = 'stop'`, [sellPrice, PRICE_CEILING])}
        ) AS triggered
        ORDER BY sequence`,
  );
}

/** Returns `{ userId, orderId }` of the open orders whose time has run out. */
export function selectOverdueOrders(context) {
  return queryRows(
    context,
    sql`SELECT user_id, id AS order_id FROM orders
        WHERE status = 'open' AND expires_at <= ${context.clock.now()}`,
  );
}

export function updateOrderStatus(context, orderId, { status, tradeId }) {
  return queryRow(
    context,
    sql`UPDATE orders
        SET status = ${status}, trade_id = ${tradeId}, updated_at = ${context.clock.now()}
        WHERE id = ${orderId} RETURNING ${COLUMNS}`,
  );
}
