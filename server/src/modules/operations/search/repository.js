import { queryRows, sql } from '../../../db/sql.js';

const HIGHEST_CODE_POINT = '\u{10FFFF}';

/**
 * Lists the terms that start with `text`, alphabetically and then newest first, after the term with
 * `afterSequence`. A result that has several such terms is listed once, at the first.
 */
export function selectMatchingTerms(context, { text, afterSequence, rowLimit }) {
  return queryRows(
    context,
    sql`WITH bounds AS MATERIALIZED (
          SELECT search_key, coalesce(previous.term, search_key) AS first_term,
                 previous.sequence AS previous_sequence
          FROM to_search_key(${text}) AS search_key
          LEFT JOIN search_terms AS previous ON previous.sequence = ${afterSequence}
          WHERE search_key <> ''
        )
        SELECT page.* FROM bounds, LATERAL (
          SELECT sequence, result_id, user_id, source_text FROM search_terms AS matched
          WHERE term >= first_term AND term < search_key || ${HIGHEST_CODE_POINT}
            AND (term = first_term AND sequence >= previous_sequence) IS NOT TRUE
            AND NOT EXISTS (
              SELECT FROM search_terms AS earlier
              WHERE earlier.result_id = matched.result_id
                AND earlier.term >= search_key AND earlier.term < matched.term)
          ORDER BY term, sequence DESC
          -- The largest page. Without a constant here, PostgreSQL plans each search anew.
          LIMIT 101
        ) AS page LIMIT ${rowLimit}`,
  );
}
