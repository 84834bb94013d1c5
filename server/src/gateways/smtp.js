import { createTransport } from 'nodemailer';

/** MailGateway over SMTP. */
export function createSmtpGateway({ url, from, isTlsRequired, timeoutMs }) {
  const transport = createTransport({
    url,
    requireTLS: isTlsRequired,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async send({ to, subject, text, html }) {
      // Mail clients block data URLs, so `attachDataUrls` turns such images into attachments.
      // As an object, `to` is one address; as a string, nodemailer would parse it as a list.
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject,
        text,
        html,
        attachDataUrls: true,
      });
    },
  };
}
