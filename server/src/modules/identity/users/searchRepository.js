import { queryRows, sql } from '../../../db/sql.js';
import { USER_COLUMNS } from './columns.js';

const MAXIMUM_MATCH_COUNT = 20;
const HIGHEST_CODE_POINT = '\u{10FFFF}';

// A range, unlike LIKE, has no wildcards to escape and uses the index in a prepared statement.
function buildPrefixQuery(column, prefix) {
  return sql`
    SELECT id FROM users
    WHERE ${column} COLLATE "C" >= ${prefix}
      AND ${column} COLLATE "C" < ${prefix} || ${HIGHEST_CODE_POINT}
    ORDER BY ${column} COLLATE "C" LIMIT ${MAXIMUM_MATCH_COUNT}`;
}

/** Returns the users that match any of `terms` or have one of its `userIds`, exact matches first. */
export function selectMatchingUsers(context, terms) {
  const { emailPrefix, handlePrefix, namePrefix, walletId, userIds } = terms;
  return queryRows(
    context,
    sql`SELECT ${USER_COLUMNS} FROM users
        WHERE id = ANY (ARRAY(
          (${buildPrefixQuery(sql`email`, emailPrefix)})
          UNION ALL (${buildPrefixQuery(sql`handle`, handlePrefix)})
          UNION ALL (${buildPrefixQuery(sql`lower(legal_name)`, sql`lower(${namePrefix})`)})
          UNION ALL SELECT id FROM users WHERE wallet_id = ${walletId}
          UNION ALL SELECT unnest(${userIds}::uuid[])
        ))
        ORDER BY (email = ${emailPrefix} OR handle = ${handlePrefix}) IS TRUE DESC,
                 closed_at DESC NULLS FIRST, email
        LIMIT ${MAXIMUM_MATCH_COUNT}`,
  );
}
