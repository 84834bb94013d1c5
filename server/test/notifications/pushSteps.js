import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { recordNotifications } from '../../src/modules/core/notifications/service.js';
import { buildNotification } from '../support/notifications.js';

export async function registerDevice(client, token = `ExponentPushToken[${randomUUID()}]`) {
  await client.put('/me/push-token', { token }).expect(204);
  return token;
}

export async function createUserWithDevice({ createApprovedUser }, attributes) {
  const user = await createApprovedUser(attributes);
  return { user, token: await registerDevice(user) };
}

/** Notifies `user`, and returns the gateway's tickets for the resulting messages. */
export async function notifyUser({ context, gateways }, user) {
  const send = vi.spyOn(gateways.push, 'send').mockClear();
  await recordNotifications(context, [buildNotification(user)]);
  await runQueuedJobs(context);
  return send.mock.settledResults.flatMap(({ value }) => value);
}
