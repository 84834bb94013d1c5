import { readPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { enqueuePushes } from '../../identity/push/service.js';
import {
  countUnreadNotifications,
  insertNotifications,
  selectNotifications,
  upsertLastRead,
} from './repository.js';
import { formatNotification } from './responses.js';

/** Notifies users in the app and by push. Each notification is `{ userId, type, resourceId }`. */
export async function recordNotifications(context, notifications) {
  const rows = await insertNotifications(context, notifications);
  const pushableIds = rows.filter(({ hasPushToken }) => hasPushToken).map(({ id }) => id);
  await enqueuePushes(context, pushableIds);
}

export async function listNotifications(context, { user, cursor, limit }) {
  const [page, unreadCount] = await Promise.all([
    readPage(
      { cursor, limit },
      (range) => selectNotifications(context, { userId: user.id, ...range }),
      (notification) => formatNotification(notification, user.language),
    ),
    countUnreadNotifications(context, user.id),
  ]);
  return { ...page, unreadCount };
}

export async function markNotificationsRead(context, { userId, lastNotificationId }) {
  const rowCount = await upsertLastRead(context, { userId, lastNotificationId });
  if (rowCount === 0) throw createCommonError('not_found');
}
