import { readPage } from '../../../db/paging.js';
import { insertActivities, selectActivities } from './repository.js';
import { formatActivity } from './responses.js';
import { searchActivities } from './search.js';

export {
  selectActivities as listActivityRows,
  selectEventsByTime as listEventsByTime,
  selectFirstActivity as findFirstActivity,
  selectReceivedTransferActivities as listReceivedTransferActivities,
  selectResourceActivities as listResourceActivities,
  updateActivityAmount,
  updateActivityStatus,
} from './repository.js';

/**
 * Adds events to their users' feeds. Each has `userId` and the fields of the contract's Activity,
 * with Big amounts. `status` defaults to `completed`, and the counter fields to null. The optional
 * `reference` and `paymentReference` are for search and statements.
 */
export function recordActivities(context, activities) {
  return insertActivities(
    context,
    activities.map((activity) => ({ status: 'completed', ...activity })),
  );
}

export function listActivity(context, { userId, type, query, cursor, limit }) {
  const selectRows = query?.trim() ? searchActivities : selectActivities;
  return readPage(
    { cursor, limit },
    (range) => selectRows(context, { userId, type, query, ...range }),
    formatActivity,
  );
}
