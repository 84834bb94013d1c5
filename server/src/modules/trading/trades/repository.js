import { pruneRows } from '../../../db/pruning.js';
import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const TERM_COLUMNS = sql`
  base, quote, side, base_amount, quote_amount, price, reference_price, quote_price_aud,
  spread_bps, fee_quote, value_aud`;
const QUOTE_COLUMNS = sql`id, user_id, status, expires_at, ${TERM_COLUMNS}`;
const TRADE_COLUMNS = sql`id, sequence, user_id, reference, created_at, ${TERM_COLUMNS}`;

export function insertTradeQuote(context, { userId, terms, expiresAt }) {
  return queryRow(
    context,
    sql`INSERT INTO trade_quotes (user_id, expires_at, ${TERM_COLUMNS})
        VALUES (${userId}, ${expiresAt}, ${toTermValues(terms)})
        RETURNING ${QUOTE_COLUMNS}`,
  );
}

export function selectTradeQuote(context, { userId, quoteId }) {
  return queryRow(
    context,
    sql`SELECT ${QUOTE_COLUMNS} FROM trade_quotes WHERE id = ${quoteId} AND user_id = ${userId}`,
  );
}

/** Moves the user's one open quote, if there is one, to `status`. */
export function closeOpenTradeQuote(context, { userId, status }) {
  return executeStatement(
    context,
    sql`UPDATE trade_quotes SET status = ${status} WHERE user_id = ${userId} AND status = 'open'`,
  );
}

export function deleteTradeQuotesExpiredBefore(context, instant) {
  return pruneRows(context, sql`trade_quotes`, sql`expires_at < ${instant}`);
}

/** Returns undefined if `reference` is in use. */
export function insertTrade(context, { userId, reference, terms, isOtc }) {
  return queryRow(
    context,
    sql`INSERT INTO trades (user_id, reference, is_otc, created_at, ${TERM_COLUMNS})
        VALUES (${userId}, ${reference}, ${isOtc}, ${context.clock.now()}, ${toTermValues(terms)})
        ON CONFLICT (reference) DO NOTHING
        RETURNING ${TRADE_COLUMNS}`,
  );
}

export function selectTrade(context, { userId, tradeId }) {
  return queryRow(
    context,
    sql`SELECT ${TRADE_COLUMNS} FROM trades WHERE id = ${tradeId} AND user_id = ${userId}`,
  );
}

/** `base` matches the base asset alone, and `asset` either side of the pair. */
export function selectTrades(context, { userId, base, asset, beforeSequence, rowLimit }) {
  const selectPage = (condition) => sql`
    SELECT ${TRADE_COLUMNS} FROM trades
    WHERE user_id = ${userId} AND sequence < ${beforeSequence} ${condition}
      ${base ? sql`AND base = ${base}` : sql``}
    ORDER BY sequence DESC LIMIT ${rowLimit}`;
  if (!asset) return queryRows(context, selectPage(sql``));

  return queryRows(
    context,
    sql`(${selectPage(sql`AND base = ${asset}`)})
        UNION ALL (${selectPage(sql`AND quote = ${asset} AND quote <> 'AUD'`)})
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}

/** Returns the AUD value of the user's trades since the Date `since`, without the OTC desk's. */
export async function sumTradeValuesAud(context, { userId, base, side, since }) {
  const { valueAud } = await queryRow(
    context,
    sql`SELECT coalesce(sum(value_aud), 0) AS value_aud FROM trades
        WHERE user_id = ${userId} AND base = ${base} AND side = ${side} AND NOT is_otc
          AND created_at > ${since}`,
  );
  return valueAud;
}

function toTermValues(terms) {
  return sql`
    ${terms.base}, ${terms.quote}, ${terms.side}, ${terms.baseAmount}, ${terms.quoteAmount},
    ${terms.price}, ${terms.referencePrice}, ${terms.quotePriceAud}, ${terms.spreadBps},
    ${terms.feeQuote}, ${terms.valueAud}`;
}
