import { subHours } from 'date-fns/subHours';
import { getMessage } from '../../core/notifications/messages.js';
import { deletePushTokens, listPushTargets } from '../sessions/pushTokens.js';
import {
  deletePushTickets,
  deletePushTicketsBefore,
  insertPushTickets,
  selectPushTickets,
} from './repository.js';

const RECEIPT_BATCH_SIZE = 300;
const RECEIPT_TTL_HOURS = 24;

// The app creates this Android channel. At normal priority, Doze can delay a push for hours.
const DELIVERY_OPTIONS = { channelId: 'default', sound: 'default', priority: 'high' };

/** Throws if the gateway does, so that the queue retries: delivery is at least once. */
export async function sendPushes(context, { notifications }) {
  const targets = await listPushTargets(
    context,
    notifications.map(({ userId }) => userId),
  );
  const messages = targets.flatMap((target) =>
    notifications
      .filter(({ userId }) => userId === target.userId)
      .map((notification) => createPushMessage(target, notification)),
  );
  if (messages.length === 0) return;

  const tickets = await context.gateways.push.send(messages);

  const acceptedTickets = tickets.filter(({ status }) => status === 'ok');
  await insertPushTickets(context, acceptedTickets);
  await handleRefusals(context, tickets);
}

/** Reads the receipts that are ready, which is where an uninstalled app is usually reported. */
export async function checkPushReceipts(context) {
  await deletePushTicketsBefore(context, subHours(context.clock.now(), RECEIPT_TTL_HOURS));

  let afterId = '';
  while (true) {
    const tickets = await selectPushTickets(context, { afterId, rowLimit: RECEIPT_BATCH_SIZE });
    if (tickets.length === 0) return;
    await settleTickets(context, tickets);
    afterId = tickets.at(-1).id;
  }
}

function createPushMessage({ token, language }, { type, resourceId }) {
  return {
    to: token,
    ...getMessage(type, language),
    data: { type, resourceId },
    ...DELIVERY_OPTIONS,
  };
}

async function settleTickets(context, tickets) {
  const tokensByTicketId = new Map(tickets.map(({ id, token }) => [id, token]));
  const receipts = await context.gateways.push.getReceipts([...tokensByTicketId.keys()]);

  const results = receipts.map(({ ticketId, status }) => ({
    to: tokensByTicketId.get(ticketId),
    status,
  }));
  await handleRefusals(context, results);

  const settledTicketIds = receipts.map(({ ticketId }) => ticketId);
  await deletePushTickets(context, settledTicketIds);
}

async function handleRefusals(context, results) {
  const listTokens = (status) =>
    results.filter((result) => result.status === status).map(({ to }) => to);

  await deletePushTokens(context, listTokens('unregistered'));
  const failedCount = listTokens('failed').length;
  if (failedCount > 0) context.logger.warn({ failedCount }, 'The push service refused messages');
}
