import { createInboxRouter } from './inboxRouter.js';

export function createFakeMailGateway() {
  const messages = [];

  return {
    async send({ to, subject, text, html }) {
      messages.push({ to, subject, text, html });
    },

    listMessages: () => [...messages],
    inboxRouter: createInboxRouter(messages),
  };
}
