import { readPage } from '../../../db/paging.js';
import { insertActivities, selectActivities } from './repository.js';
import { formatActivity } from './responses.js';

export {
  selectEventsByTime as listEventsByTime,
  selectFirstActivity as findFirstActivity,
  selectReceivedTransferActivities as listReceivedTransferActivities,
  selectResourceActivities as listResourceActivities,
  updateActivityAmount,
  updateActivityStatus,
} from './repository.js';

/**
 * Adds events to their users' feeds. Each has `userId` and the fields of the contract's Activity,
 * with Big amounts. `status` defaults to `completed`, and the counter fields to null.
 */
export function recordActivities(context, activities) {
  return insertActivities(
    context,
    activities.map((activity) => ({ status: 'completed', ...activity })),
  );
}

export function listActivity(context, { userId, type, cursor, limit }) {
  return readPage(
    { cursor, limit },
    (range) => selectActivities(context, { userId, type, ...range }),
    formatActivity,
  );
}
