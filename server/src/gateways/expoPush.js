import { Expo } from 'expo-server-sdk';
import { Pool } from 'undici';

/** PushGateway of a deployment that has not configured push. */
export const DISABLED_PUSH_GATEWAY = { send: async () => [], getReceipts: async () => [] };

/** PushGateway over the Expo push service. */
export function createExpoPushGateway({ baseUrl, accessToken, timeoutMs }) {
  // The SDK has no address or timeout option; a Pool sends every request to its own origin.
  const httpAgent = new Pool(new URL(baseUrl).origin, {
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({ accessToken, httpAgent });

  // Expo refuses a request that has tokens of several projects, and lists each project's tokens.
  async function sendChunk(messages) {
    try {
      return await sendRequest(messages);
    } catch (error) {
      if (error.code !== 'PUSH_TOO_MANY_EXPERIENCE_IDS') throw error;
      const groups = groupByProject(messages, error.details);
      return (await Promise.all(groups.map(sendProjectMessages))).flat();
    }
  }

  async function sendProjectMessages(messages) {
    try {
      return await sendRequest(messages);
    } catch (error) {
      // Another project can require its own access token.
      if (error.code !== 'UNAUTHORIZED') throw error;
      return messages.map(({ to }) => ({ to, status: 'failed', ticketId: null }));
    }
  }

  async function sendRequest(messages) {
    const tickets = await expo.sendPushNotificationsAsync(messages);
    return tickets.map((ticket, index) => ({
      to: messages[index].to,
      status: toDeliveryStatus(ticket),
      ticketId: ticket.status === 'ok' ? ticket.id : null,
    }));
  }

  async function getReceiptChunk(ticketIds) {
    const receipts = await expo.getPushNotificationReceiptsAsync(ticketIds);
    return Object.entries(receipts).map(([ticketId, receipt]) => ({
      ticketId,
      status: toDeliveryStatus(receipt),
    }));
  }

  return {
    async send(messages) {
      const chunks = expo.chunkPushNotifications(messages);
      return (await Promise.all(chunks.map(sendChunk))).flat();
    },

    async getReceipts(ticketIds) {
      const chunks = expo.chunkPushNotificationReceiptIds(ticketIds);
      return (await Promise.all(chunks.map(getReceiptChunk))).flat();
    },
  };
}

function groupByProject(messages, tokensByProject) {
  const projects = Object.keys(tokensByProject);
  const findProject = ({ to }) => projects.find((project) => tokensByProject[project].includes(to));
  return [...new Set(messages.map(findProject))].map((project) =>
    messages.filter((message) => findProject(message) === project),
  );
}

function toDeliveryStatus({ status, details }) {
  if (status === 'ok') return 'ok';
  return details?.error === 'DeviceNotRegistered' ? 'unregistered' : 'failed';
}
