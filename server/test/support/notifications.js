import { randomUUID } from 'node:crypto';

/** Builds an argument of recordNotifications. */
export function buildNotification(user, type = 'transfer_paid_out') {
  return { userId: user.id, type, resourceId: randomUUID() };
}
