import { queryRow, queryRows, sql } from '../../../db/sql.js';
import { ASSETS } from '../../../utils/currencies.js';

/** Returns each asset's rate in effect on `date` and its later rates, oldest first. */
export function selectRatesFrom(context, date) {
  return queryRows(
    context,
    sql`SELECT asset, apr_pct, effective_from
        FROM unnest(${ASSETS}::text[]) WITH ORDINALITY AS assets (asset, asset_index)
        JOIN interest_rates USING (asset)
        WHERE effective_from >= (
          SELECT coalesce(max(effective_from), ${date}) FROM interest_rates
          WHERE asset = assets.asset AND effective_from <= ${date})
        ORDER BY asset_index, effective_from`,
  );
}

export function upsertRate(context, { asset, aprPct, effectiveFrom }) {
  return queryRow(
    context,
    sql`INSERT INTO interest_rates (asset, apr_pct, effective_from)
        VALUES (${asset}, ${aprPct}, ${effectiveFrom})
        ON CONFLICT (asset, effective_from) DO UPDATE SET apr_pct = excluded.apr_pct
        RETURNING asset, apr_pct, effective_from`,
  );
}

/** Returns the deleted rate, or undefined if there was none. */
export function deleteRate(context, { asset, effectiveFrom }) {
  return queryRow(
    context,
    sql`DELETE FROM interest_rates WHERE asset = ${asset} AND effective_from = ${effectiveFrom}
        RETURNING asset, apr_pct, effective_from`,
  );
}
