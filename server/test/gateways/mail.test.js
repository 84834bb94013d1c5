import { describe, expect, it } from 'vitest';
import { createFakeMailGateway } from '../../dev/gateways/fakeMailGateway.js';
import { SHORT_TIMEOUT, startAdapters } from './setup.js';

const MESSAGE = {
  to: 'amina@example.com',
  subject: 'Réinitialisez votre mot de passe',
  text: 'Votre code : 482139\n.\nIl expire bientôt.',
};

function setUpFake() {
  const gateway = createFakeMailGateway();
  return { gateway, mailServer: gateway };
}

async function setUpSmtp(options) {
  const { gateways, mocks } = await startAdapters(options);
  return { gateway: gateways.mail, mailServer: mocks.smtp };
}

describe.each([
  ['fake', setUpFake],
  ['SMTP', setUpSmtp],
])('MailGateway contract: %s', (_name, setUp) => {
  it('delivers the subject and text unchanged', async () => {
    const { gateway, mailServer } = await setUp();

    await gateway.send(MESSAGE);

    expect(mailServer.listMessages()).toMatchObject([MESSAGE]);
  });
});

describe('SMTP adapter', () => {
  it('sends from MAIL_FROM', async () => {
    const { gateway, mailServer } = await setUpSmtp();

    await gateway.send(MESSAGE);

    expect(mailServer.listMessages()[0].from).toBe('no-reply@boab.test');
  });

  it('keeps a line break in the subject from starting a header', async () => {
    const { gateway, mailServer } = await setUpSmtp();

    await gateway.send({ ...MESSAGE, subject: 'Hello\r\nBcc: other@example.com' });

    expect(mailServer.listMessages()).toMatchObject([{ subject: 'Hello Bcc: other@example.com' }]);
  });

  it('refuses a server without TLS by default', async () => {
    const { gateway } = await setUpSmtp({ environment: { SMTP_REQUIRE_TLS: undefined } });

    await expect(gateway.send(MESSAGE)).rejects.toThrow('STARTTLS');
  });

  it('throws when the server rejects the message', async () => {
    const { gateway, mailServer } = await setUpSmtp();
    mailServer.setFault('server_error');

    await expect(gateway.send(MESSAGE)).rejects.toThrow('554');
  });

  it('times out without a response', async () => {
    const { gateway, mailServer } = await setUpSmtp(SHORT_TIMEOUT);
    mailServer.setFault('no_response');

    await expect(gateway.send(MESSAGE)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});
