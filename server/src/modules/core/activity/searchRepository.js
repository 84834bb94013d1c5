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
  const { names, assets, amounts, firstGroups, referencePrefix, lastGroups, text } = terms;

  // With `key = value`, the planner may filter the user's whole history in the order of `sequence`.
  // Only the index of `key` has the order of this range.
  const selectPages = (key, values, condition = sql`true`) => sql`
    SELECT page.sequence FROM unnest(${values}) AS value, LATERAL (
      SELECT sequence FROM activities
      WHERE user_id = ${userId} AND ${key} BETWEEN value AND value
        AND (${key}, sequence) < (value, ${range.beforeSequence}) AND ${condition}
        ${type ? sql`AND type = ${type}` : sql``}
      ORDER BY ${key} DESC, sequence DESC LIMIT ${range.rowLimit}) AS page`;
  const hasPrefix = sql`starts_with(reference, ${referencePrefix})`;

  return queryRows(
    context,
    sql`SELECT id, sequence, ${EVENT_COLUMNS} FROM activities
        WHERE user_id = ${userId} AND sequence = ANY (ARRAY(
          ${selectPages(sql`counterparty_name`, sql`${names}::text[]`)}
          UNION ${selectPages(sql`currency`, sql`${assets}::text[]`, sql`currency <> 'AUD'`)}
          UNION ${selectPages(sql`amount`, sql`${amounts}::numeric[]`)}
          UNION ${selectPages(sql`counter_amount`, sql`${amounts}::numeric[]`)}
          UNION ${selectPages(sql`substr(reference, 6, 4)`, sql`${firstGroups}::text[]`, hasPrefix)}
          UNION ${selectPages(sql`right(reference, 4)`, sql`${lastGroups}::text[]`)}
          UNION ${selectPages(sql`lower(payment_reference)`, sql`ARRAY[lower(${text})]`)}
          ORDER BY sequence DESC LIMIT ${range.rowLimit}))
        ORDER BY sequence DESC`,
  );
}
