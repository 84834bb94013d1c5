import { insertNotifications } from './repository.js';

/** Notifies users. Each notification is `{ userId, type, resourceId }`. */
export async function recordNotifications(context, notifications) {
  await insertNotifications(context, notifications);
}
