import { subMinutes } from 'date-fns/subMinutes';
import { queryRow, queryRows, sql } from '../../../db/sql.js';
import { SELECT_TRANSFERS, selectNewestTransfers } from './repository.js';

const STUCK_AFTER_MINUTES = 15;

/**
 * Lists the queue `flagged` or `stuck` oldest first, or without `queue`, all transfers newest first.
 * `userId` keeps the transfers from or to that user.
 */
export function selectOperatorTransfers(context, { queue, userId, ...range }) {
  if (!queue) {
    const condition = userId ? getPartyPageCondition(userId, range) : sql`true`;
    return selectNewestTransfers(context, condition, range);
  }

  const userCondition = userId ? sql`${userId} IN (user_id, to_user_id)` : sql`true`;
  return queryRows(
    context,
    sql`${SELECT_TRANSFERS}
        WHERE ${getQueueCondition(context, queue)} AND ${userCondition}
          AND transfers.sequence > ${range.afterSequence}
        ORDER BY transfers.sequence LIMIT ${range.rowLimit}`,
  );
}

/** Returns `{ count, oldestAt }` for the queue `flagged` or `stuck`. */
export function selectQueueSummary(context, queue) {
  return queryRow(
    context,
    sql`SELECT count(*), min(updated_at) AS oldest_at FROM transfers
        WHERE ${getQueueCondition(context, queue)}`,
  );
}

// Reads one page from each party's index, since an OR would sort the user's whole history.
function getPartyPageCondition(userId, { beforeSequence, rowLimit }) {
  const selectPageIds = (partyColumn) => sql`
    SELECT id FROM transfers WHERE ${partyColumn} = ${userId} AND sequence < ${beforeSequence}
    ORDER BY sequence DESC LIMIT ${rowLimit}`;

  return sql`transfers.id = ANY (ARRAY(
    (${selectPageIds(sql`user_id`)}) UNION ALL (${selectPageIds(sql`to_user_id`)})))`;
}

function getQueueCondition({ clock }, queue) {
  if (queue === 'flagged') return sql`status = 'flagged'`;

  // A transfer with a collection code is waiting for its recipient, not for the provider.
  return sql`status = 'processing' AND collection_code IS NULL
             AND updated_at <= ${subMinutes(clock.now(), STUCK_AFTER_MINUTES)}`;
}
