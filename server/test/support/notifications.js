import { randomUUID } from 'node:crypto';

/** Builds an argument of recordNotifications. */
export function buildNotification(user, type = 'transfer_paid_out') {
  return { userId: user.id, type, resourceId: randomUUID() };
}

/** Returns the types of the user's notifications, newest first. */
export async function listNotificationTypes(user) {
  const { body } = await user.get('/notifications').expect(200);
  return body.items.map(({ type }) => type);
}
