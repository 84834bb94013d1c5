import { queryRows, sql } from '../../../db/sql.js';
import { getOverdueCondition } from './payoutRepository.js';
import { SELECT_TRANSFERS, selectNewestTransfers, selectSentTransfers } from './repository.js';

/**
 * Lists the queue `flagged` or `stuck` oldest first, or without `queue`, all transfers newest first.
 * `userId` keeps the transfers from or to that user. `senderId` replaces both filters.
 */
export function selectOperatorTransfers(context, { queue, userId, senderId, ...range }) {
  if (senderId) return selectSentTransfers(context, { userId: senderId, ...range });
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

// Reads one page from each party's index, since an OR would sort the user's whole history.
function getPartyPageCondition(userId, { beforeSequence, rowLimit }) {
  const selectPageIds = (partyColumn) => sql`
    SELECT id FROM transfers WHERE ${partyColumn} = ${userId} AND sequence < ${beforeSequence}
    ORDER BY sequence DESC LIMIT ${rowLimit}`;

  return sql`transfers.id = ANY (ARRAY(
    (${selectPageIds(sql`user_id`)}) UNION ALL (${selectPageIds(sql`to_user_id`)})))`;
}

function getQueueCondition(context, queue) {
  if (queue === 'flagged') return sql`status = 'flagged'`;
  return sql`status = 'processing' AND (is_escalated OR ${getOverdueCondition(context)})`;
}
