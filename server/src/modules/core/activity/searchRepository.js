import { queryRows, sql } from '../../../db/sql.js';
import { EVENT_COLUMNS } from './repository.js';

/** Returns the user's counterparty names that contain all of `words`. It reads each name once. */
export async function selectMatchingNames(context, { userId, words }) {
  const rows = await queryRows(
    context,
    sql`WITH RECURSIVE names (name) AS (
          SELECT ''
          UNION ALL
          SELECT (SELECT counterparty_name FROM activities
                  WHERE user_id = ${userId} AND counterparty_name > name
                  ORDER BY counterparty_name LIMIT 1)
          FROM names WHERE name IS NOT NULL
        )
        SELECT name FROM names
        WHERE (SELECT bool_and(strpos(to_search_key(name), search_key) > 0)
               FROM unnest(${words}::text[]) AS word, to_search_key(word) AS search_key
               WHERE search_key <> '')`,
  );
  return rows.map(({ name }) => name);
}

/** Reads at most one page from an index for each value of `terms`, and merges those pages. */
export function selectMatchingActivities(context, { userId, type, terms, ...range }) {
  const { names, amounts, referenceStarts, referenceEnds, paymentReferences } = terms;
  const selectPages = (values, condition) => sql`
    SELECT page.sequence FROM unnest(${values}) AS value, LATERAL (
      SELECT sequence FROM activities
      WHERE user_id = ${userId} AND ${condition} AND sequence < ${range.beforeSequence}
        ${type ? sql`AND type = ${type}` : sql``}
      ORDER BY sequence DESC LIMIT ${range.rowLimit}) AS page`;

  return queryRows(
    context,
    sql`SELECT id, sequence, ${EVENT_COLUMNS} FROM activities
        WHERE user_id = ${userId} AND sequence = ANY (ARRAY(
          ${selectPages(sql`${names}::text[]`, sql`counterparty_name = value`)}
          UNION ${selectPages(sql`${amounts}::numeric[]`, sql`amount = value`)}
          UNION ${selectPages(sql`${amounts}::numeric[]`, sql`counter_amount = value`)}
          UNION ${selectPages(
            sql`${referenceStarts}::text[]`,
            sql`substr(reference, 6, 4) = substr(value, 6, 4) AND starts_with(reference, value)`,
          )}
          UNION ${selectPages(sql`${referenceEnds}::text[]`, sql`right(reference, 4) = value`)}
          UNION ${selectPages(
            sql`${paymentReferences}::text[]`,
            sql`lower(payment_reference) = lower(value)`,
          )}
          ORDER BY sequence DESC LIMIT ${range.rowLimit}))
        ORDER BY sequence DESC`,
  );
}
