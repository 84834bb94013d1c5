import { describe, expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { listEmailsTo, receiveEmails } from '../support/emails.js';
import { startCheckout } from '../support/fundings.js';
import { startAdapters } from '../gateways/setup.js';
import { submitKyc } from '../support/kyc.js';
import { createPasswordClient } from '../support/passwords.js';
import { startTestServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';

const server = await startTestServer();
const { context, gateways, anonymousClient, createUser, createApprovedUser, createOperator } =
  server;

async function sendToKenya(attributes, preferences = {}) {
  const user = await createApprovedUser({ balances: { AUD: '100' }, ...attributes });
  await user.patch('/me', preferences).expect(200);
  const { reference } = await sendTransfer(user, { sendAud: '100' });
  return { user, reference, emails: await receiveEmails(server, user.email) };
}

async function decideVerification(decision, body) {
  const user = await createUser();
  const { id } = await submitKyc(user);
  const operator = await createOperator();
  await operator.post(`/operator/kyc/${id}/${decision}`, body).expect(200);
  return user;
}

const listLines = ({ text }) => text.replace(/[\u00A0\u202F]/g, ' ').split('\n');

describe('a transfer email', () => {
  it('is a receipt once the transfer is paid out', async () => {
    const { reference, emails } = await sendToKenya();

    expect(emails).toMatchObject([{ subject: 'Your transfer receipt' }]);
    expect(listLines(emails[0])).toEqual(
      expect.arrayContaining([
        'Paid out: KES 8,038',
        'To: Grace Wanjiru',
        'You sent: AUD 100.00',
        'Fee, included: AUD 4.00',
        'Rate: AUD 1 = KES 83.725',
        `Reference: ${reference}`,
        'Date: 1 June 2026, 12:00 pm (Sydney)',
      ]),
    );
  });

  it("uses the account's language", async () => {
    const { emails } = await sendToKenya({ language: 'fr' });

    expect(listLines(emails[0])).toContain('Taux : 1 AUD = 83,725 KES');
  });

  it('states the refund of a failed payout', async () => {
    gateways.payout.setOutcome('failed');

    const { emails } = await sendToKenya();

    expect(emails).toMatchObject([{ subject: 'Your transfer was refunded' }]);
    expect(listLines(emails[0])).toContain('Refunded: AUD 100.00');
  });

  it('has no personal data for an unconfirmed address', async () => {
    const { reference, emails } = await sendToKenya({ isEmailConfirmed: false });
    const [{ text, html }] = emails;

    expect(text).toContain('Confirm your email address');
    expect(text + html).not.toMatch(new RegExp(`Wanjiru|8,038|100\\.00|${reference}`));
  });
});

describe('other emails', () => {
  it('give a receipt for a top-up', async () => {
    const { user, processorRef } = await startCheckout(server);
    gateways.funding.approvePayment(processorRef);

    const emails = await receiveEmails(server, user.email);

    expect(emails.map(listLines)).toEqual([
      expect.arrayContaining(['Added to your wallet: AUD 200.00']),
    ]);
  });

  it('announce an approved verification', async () => {
    const { email } = await decideVerification('approve');

    expect(await receiveEmails(server, email)).toMatchObject([{ subject: "You're verified" }]);
  });

  it('keep typed text as text', async () => {
    const { email } = await decideVerification('reject', { reason: '<b>Expired</b> & blurred' });

    const [{ text, html }] = await receiveEmails(server, email);

    expect(text).toContain('Reason: <b>Expired</b> & blurred');
    expect(html).toContain('&lt;b&gt;Expired&lt;/b&gt; &amp; blurred');
  });
});

describe('turning emails off', () => {
  it('stops receipts but not security emails', async () => {
    const { user } = await sendToKenya({}, { isEmailEnabled: false });

    await createPasswordClient(server).requestCode(user.email);

    expect(listEmailsTo(gateways, user.email)).toMatchObject([
      { subject: 'Your Boab password reset code' },
    ]);
  });
});

describe('the SMTP adapter', () => {
  it('delivers a queued email with both parts and its logo, after a refusal', async () => {
    const { gateways: adapters, mocks } = await startAdapters();
    const smtpContext = { ...context, gateways: adapters };
    const { email } = await decideVerification('reject', { reason: 'Pièce expirée' });
    mocks.smtp.setFault('server_error');
    await runQueuedJobs(smtpContext);

    mocks.smtp.setFault(null);
    server.clock.advanceBy({ minutes: 1 });
    await runQueuedJobs(smtpContext);

    expect(mocks.smtp.listMessages()).toMatchObject([
      {
        to: email,
        subject: "We couldn't verify you",
        text: expect.stringContaining('Reason: Pièce expirée'),
        html: expect.stringContaining('>Pièce expirée<'),
        attachmentTypes: ['image/png'],
      },
    ]);
  });
});

describe('the dev inbox', () => {
  it('shows the latest email', async () => {
    const { reference } = await sendToKenya();

    expect((await anonymousClient.get('/dev/emails')).text).toContain(`Reference: ${reference}`);
  });
});
