import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { getMessage } from '../../src/modules/core/notifications/messages.js';
import { recordNotifications } from '../../src/modules/core/notifications/service.js';
import { buildNotification } from '../support/notifications.js';
import { startTestServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';

const CONTRACT_URL = new URL('../../openapi/notifications.yaml', import.meta.url);
const NOTIFICATION_TYPES = parse(readFileSync(CONTRACT_URL, 'utf8')).schemas.NotificationType.enum;

const { context, createApprovedUser, createUser } = await startTestServer();

async function createNotifiedUser(types, attributes) {
  const user = await createUser(attributes);
  await recordNotifications(
    context,
    types.map((type) => buildNotification(user, type)),
  );
  return user;
}

async function getPage(user, query = {}) {
  return (await user.get('/notifications').query(query).expect(200)).body;
}

const markRead = (user, notification) =>
  user.post('/notifications/read', { lastNotificationId: notification.id });

describe('getMessage', () => {
  it.each(NOTIFICATION_TYPES)('translates %s', (type) => {
    expect(getMessage(type, 'fr').title).not.toBe(getMessage(type, 'en').title);
    expect(getMessage(type, 'fr').body).not.toBe(getMessage(type, 'en').body);
  });
});

describe('GET /notifications', () => {
  it('pages from newest to oldest', async () => {
    const user = await createNotifiedUser(['kyc_approved', 'otc_quoted', 'interest_paid']);

    const firstPage = await getPage(user, { limit: 2 });
    const secondPage = await getPage(user, { limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ type: 'interest_paid' }, { type: 'otc_quoted' }]);
    expect(secondPage).toMatchObject({ items: [{ type: 'kyc_approved' }], nextCursor: null });
  });

  it('words past notifications in the current language', async () => {
    const user = await createNotifiedUser(['kyc_approved'], { language: 'en' });

    await user.patch('/me', { language: 'fr' }).expect(200);

    expect((await getPage(user)).items).toMatchObject([{ title: 'Identité vérifiée' }]);
  });

  it('uses the language of the phone that asks', async () => {
    const user = await createNotifiedUser(['kyc_approved'], { language: 'en' });

    const { body } = await user.get('/notifications').set('Accept-Language', 'fr');

    expect(body.items).toMatchObject([{ title: 'Identité vérifiée' }]);
  });

  it("gives each side of a transfer that side's name and amount", async () => {
    const sender = await createApprovedUser({
      legalName: 'Amina Okello',
      balances: { AUD: '200' },
    });
    const payee = await createApprovedUser({ legalName: 'Jordan Taylor' });

    await sendTransfer(sender, { handle: payee.handle, sendAud: '100' });

    expect((await getPage(sender)).items).toMatchObject([
      { type: 'transfer_paid_out', counterpartyName: 'Jordan T.', amount: '100.00' },
    ]);
    expect((await getPage(payee)).items).toMatchObject([
      { type: 'transfer_received', counterpartyName: 'Amina O.', amount: '96.00' },
    ]);
  });

  it('stops counting unread notifications at 100', async () => {
    const user = await createNotifiedUser(Array(101).fill('interest_paid'));

    expect((await getPage(user)).unreadCount).toBe(100);
  });
});

describe('POST /notifications/read', () => {
  it('marks lastNotificationId and every earlier notification', async () => {
    const user = await createNotifiedUser(['kyc_approved', 'otc_quoted']);
    const [newer] = (await getPage(user)).items;

    await markRead(user, newer).expect(204);

    expect(await getPage(user)).toMatchObject({
      items: [{ isRead: true }, { isRead: true }],
      unreadCount: 0,
    });
  });

  it('leaves a notification after lastNotificationId unread', async () => {
    const user = await createNotifiedUser(['kyc_approved', 'otc_quoted']);
    const [, older] = (await getPage(user)).items;

    await markRead(user, older).expect(204);

    expect(await getPage(user)).toMatchObject({
      items: [{ isRead: false }, { isRead: true }],
      unreadCount: 1,
    });
  });

  it('never makes a read notification unread', async () => {
    const user = await createNotifiedUser(['kyc_approved', 'otc_quoted']);
    const [newer, older] = (await getPage(user)).items;
    await markRead(user, newer).expect(204);

    await markRead(user, older).expect(204);

    expect((await getPage(user)).unreadCount).toBe(0);
  });

  it("refuses another user's notification", async () => {
    const owner = await createNotifiedUser(['kyc_approved']);
    const [notification] = (await getPage(owner)).items;

    await markRead(await createUser(), notification).expect(404);

    expect((await getPage(owner)).unreadCount).toBe(1);
  });
});
