import { randomUUID } from 'node:crypto';

export function createFakePushGateway() {
  const messagesByTicketId = new Map();
  const unregisteredTokens = new Set();

  function acceptMessage(message) {
    const { to } = message;
    if (unregisteredTokens.has(to)) return { to, status: 'unregistered', ticketId: null };

    const ticketId = randomUUID();
    messagesByTicketId.set(ticketId, message);
    return { to, status: 'ok', ticketId };
  }

  function getReceipt(ticketId) {
    const { to } = messagesByTicketId.get(ticketId);
    return { ticketId, status: unregisteredTokens.has(to) ? 'unregistered' : 'ok' };
  }

  return {
    send: async (messages) => messages.map(acceptMessage),
    getReceipts: async (ticketIds) =>
      ticketIds.filter((ticketId) => messagesByTicketId.has(ticketId)).map(getReceipt),

    listMessages: () => [...messagesByTicketId.values()],
    unregisterToken(token) {
      unregisteredTokens.add(token);
    },
  };
}
