import { executeStatement, queryRows, sql } from '../../../db/sql.js';

export function selectCostBases(context, userId) {
  return queryRows(
    context,
    sql`SELECT asset, amount, average_price_aud FROM cost_bases WHERE user_id = ${userId}`,
  );
}

export function upsertCostBasis(context, { userId, asset, amount, averagePriceAud }) {
  return executeStatement(
    context,
    sql`INSERT INTO cost_bases (user_id, asset, amount, average_price_aud)
        VALUES (${userId}, ${asset}, ${amount}, ${averagePriceAud})
        ON CONFLICT (user_id, asset) DO UPDATE
        SET amount = excluded.amount, average_price_aud = excluded.average_price_aud`,
  );
}

/** Stops at zero, because a customer can also sell units that were paid as interest. */
export function reduceCostBasis(context, { userId, asset, amount }) {
  return executeStatement(
    context,
    sql`UPDATE cost_bases SET amount = greatest(amount - ${amount}, 0)
        WHERE user_id = ${userId} AND asset = ${asset}`,
  );
}
