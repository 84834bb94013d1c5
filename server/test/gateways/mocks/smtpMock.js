import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server without TLS. Its faults are `server_error` and `no_response`. */
export async function startSmtpMock() {
  const messages = [];
  let fault = null;

  async function receiveMessage(stream, { envelope }, callback) {
    const message = await simpleParser(stream).catch(() => null);
    if (!message || fault === 'no_response') return;

    const { from, subject, text, html, attachments } = message;
    if (fault === 'server_error') {
      callback(Object.assign(new Error('Transaction failed'), { responseCode: 554 }));
      return;
    }
    for (const { address } of envelope.rcptTo) {
      messages.push({
        from: from.value[0].address,
        to: address,
        subject,
        text: text.trimEnd(),
        html,
        attachmentTypes: attachments.map(({ contentType }) => contentType),
      });
    }
    callback();
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: receiveMessage,
  });
  // A worker that the fault run kills resets its connection in the middle of a message.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      SMTP_REQUIRE_TLS: 'false',
      MAIL_FROM: 'Boab <no-reply@boab.test>',
    },
    listMessages: () => [...messages],
    setFault(value) {
      fault = value;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
