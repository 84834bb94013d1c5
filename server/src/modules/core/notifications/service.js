import { readPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { enqueueJob } from '../../../jobs/queue.js';
import { listResourceActivities } from '../activity/service.js';
import { hasEmailTemplate, queueEmail } from '../emails/service.js';
import {
  countUnreadNotifications,
  insertNotifications,
  selectNotifications,
  upsertLastRead,
} from './repository.js';
import { formatNotification } from './responses.js';

export { countUnreadNotifications } from './repository.js';

export const SEND_PUSH_JOB = 'send_push';
const NOTIFICATIONS_PER_JOB = 100;

/**
 * Notifies users in the app, by push, and by email if the type has an email template. Each event is
 * `{ userId, type, resourceId, details }`. The optional `details` has the values of the email's rows.
 */
export async function recordNotifications(context, events) {
  const rows = await insertNotifications(context, events.map(pickNotification));
  await enqueuePushes(context, rows.filter((row) => row.hasPushTarget).map(pickNotification));

  for (const { userId, type, details } of events) {
    if (hasEmailTemplate(type)) await queueEmail(context, { userId, type, details });
  }
}

export async function listNotifications(context, { userId, language, cursor, limit }) {
  const [page, unreadCount] = await Promise.all([
    readPage(
      { cursor, limit },
      (range) => readNotifications(context, { userId, ...range }),
      (notification) => formatNotification(notification, language),
    ),
    countUnreadNotifications(context, userId),
  ]);
  return { ...page, unreadCount };
}

export async function markNotificationsRead(context, { userId, lastNotificationId }) {
  const rowCount = await upsertLastRead(context, { userId, lastNotificationId });
  if (rowCount === 0) throw createCommonError('not_found');
}

/** Adds to each notification the counterparty and amount of its resource's activity, if it has one. */
async function readNotifications(context, { userId, ...range }) {
  const notifications = await selectNotifications(context, { userId, ...range });
  const resourceIds = notifications.map(({ resourceId }) => resourceId);
  const activities = await listResourceActivities(context, { userId, resourceIds });

  return notifications.map((notification) => {
    const activity = activities.find(({ resourceId }) => resourceId === notification.resourceId);
    const { counterpartyName = null, amount = null, currency = null } = activity ?? {};
    return { ...notification, counterpartyName, amount, currency };
  });
}

function pickNotification({ userId, type, resourceId }) {
  return { userId, type, resourceId };
}

async function enqueuePushes(context, notifications) {
  for (let index = 0; index < notifications.length; index += NOTIFICATIONS_PER_JOB) {
    const payload = { notifications: notifications.slice(index, index + NOTIFICATIONS_PER_JOB) };
    await enqueueJob(context, SEND_PUSH_JOB, { payload });
  }
}
