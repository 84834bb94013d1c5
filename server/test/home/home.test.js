import { describe, expect, it } from 'vitest';
import { createFunding } from '../support/fundings.js';
import { startTestServer } from '../support/testServer.js';
import { createRecipient, sendTransfer } from '../support/transfers.js';
import { depositToVault } from '../support/vault.js';

const { clock, createUser, createApprovedUser, runJobs } = await startTestServer();

async function getHome(user) {
  const { body } = await user.get('/home').expect(200);
  return body;
}

it('is empty for a new account', async () => {
  const user = await createUser();

  expect(await getHome(user)).toMatchObject({
    user: { id: user.id },
    audAvailable: '0.00',
    audLocked: '0.00',
    totalValueAud: '0.00',
    recentRecipients: [],
    recentActivity: [],
    hasTransfers: false,
    unreadNotificationCount: 0,
  });
});

describe('total value', () => {
  it('adds holdings and the vault to the AUD wallet', async () => {
    const user = await createApprovedUser({ balances: { AUD: '200', BTC: '0.01', USDT: '100' } });
    await depositToVault(user, '100', 'USDT');

    expect((await getHome(user)).totalValueAud).toBe('1350.00');
  });

  it('excludes the AUD of a transfer in progress', async () => {
    const user = await createApprovedUser({ balances: { AUD: '200' } });

    await sendTransfer(user, { sendAud: '80' });

    expect(await getHome(user)).toMatchObject({ audLocked: '80.00', totalValueAud: '120.00' });
  });
});

it('lists the last paid recipients first, each with the last amount', async () => {
  const user = await createApprovedUser({ balances: { AUD: '200' } });
  const grace = await createRecipient(user, { name: 'Grace' });
  const joseph = await createRecipient(user, { name: 'Joseph' });
  await createRecipient(user, { name: 'Esther' });
  await sendTransfer(user, { recipientId: joseph.id, sendAud: '20' });
  clock.advanceBy({ minutes: 1 });
  await sendTransfer(user, { recipientId: grace.id, sendAud: '50' });

  expect((await getHome(user)).recentRecipients).toMatchObject([
    { name: 'Grace', lastSendAud: '50.00' },
    { name: 'Joseph', lastSendAud: '20.00' },
    { name: 'Esther', lastSendAud: null },
  ]);
});

it('lists the latest 5 activities, newest first', async () => {
  const user = await createUser();
  for (const amountAud of ['11', '12', '13', '14', '15', '16'])
    await createFunding(user, amountAud);

  const { recentActivity } = await getHome(user);

  expect(recentActivity.map((activity) => activity.amount)).toEqual([
    '16.00',
    '15.00',
    '14.00',
    '13.00',
    '12.00',
  ]);
});

it('reports a past transfer after its recipient is deleted', async () => {
  const user = await createApprovedUser({ balances: { AUD: '200' } });
  const recipient = await createRecipient(user);
  await sendTransfer(user, { recipientId: recipient.id, sendAud: '20' });

  await user.delete(`/recipients/${recipient.id}`).expect(204);

  expect(await getHome(user)).toMatchObject({ recentRecipients: [], hasTransfers: true });
});

it('counts unread notifications', async () => {
  const user = await createApprovedUser({ balances: { AUD: '200' } });
  await sendTransfer(user, { sendAud: '80' });

  await runJobs();

  expect((await getHome(user)).unreadNotificationCount).toBe(1);
});
