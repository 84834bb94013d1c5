export function createFakeMailGateway({ onSend } = {}) {
  const messages = [];

  return {
    async send({ to, subject, text }) {
      const message = { to, subject, text };
      messages.push(message);
      onSend?.(message);
    },

    listMessages: () => [...messages],
  };
}
