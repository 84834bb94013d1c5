import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';
import { SELECT_TRANSFERS } from '../../sending/transfers/repository.js';
import { USER_COLUMNS } from '../../identity/users/repository.js';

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

/** Returns the users that match any of the terms from `parseSearchTerms`, exact matches first. */
export function selectMatchingUsers(context, terms) {
  const { emailPrefix, handlePrefix, namePrefix, walletId, reference } = terms;
  return queryRows(
    context,
    sql`SELECT ${USER_COLUMNS} FROM users
        WHERE id = ANY (ARRAY(
          (${buildPrefixQuery(sql`email`, emailPrefix)})
          UNION ALL (${buildPrefixQuery(sql`handle`, handlePrefix)})
          UNION ALL (${buildPrefixQuery(sql`lower(legal_name)`, sql`lower(${namePrefix})`)})
          UNION ALL SELECT id FROM users WHERE wallet_id = ${walletId}
          UNION ALL SELECT unnest(ARRAY[user_id, to_user_id]) FROM transfers
                    WHERE reference = ${reference}
        ))
        ORDER BY (email = ${emailPrefix} OR handle = ${handlePrefix}) IS TRUE DESC,
                 closed_at DESC NULLS FIRST, email
        LIMIT ${MAXIMUM_MATCH_COUNT}`,
  );
}

export function selectTransferByReference(context, reference) {
  return queryRow(context, sql`${SELECT_TRANSFERS} WHERE reference = ${reference}`);
}

export function updateFrozenState(context, { userId, isFrozen }) {
  return executeStatement(
    context,
    sql`UPDATE users SET is_frozen = ${isFrozen} WHERE id = ${userId}`,
  );
}
