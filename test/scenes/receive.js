import { test } from '../browser/fixtures';
import { createTransfer } from '../browser/sendSteps';

const SENDERS = [
  { handle: 'esther.n', legalName: 'Esther Namukasa', sendAud: '1250' },
  { handle: 'kofi', legalName: 'Kofi Boateng', sendAud: '100' },
];

test('receive', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ handle: 'amina' });
  await app.suspendRequests('/transfers');
  await app.openAs(user, '/receive');
  await captureScreen('receive-loading');

  await app.failRequests('/transfers');
  await app.openAs(user, '/receive');
  await captureScreen('receive-error');

  await app.restoreRequests();
  await app.openAs(user, '/receive');
  await app.getText(t('receive.emptyTitle')).waitFor();
  await captureScreen('receive-empty');

  for (const { sendAud, ...attributes } of SENDERS) {
    const sender = await server.createUser({ ...attributes, balances: { AUD: sendAud } });
    await createTransfer(sender, { handle: user.handle, sendAud });
  }
  await app.getText('Kofi B.').waitFor();
  await captureScreen('receive-filled');

  await app.setOnline(false);
  await captureScreen('receive-offline');
  await app.setOnline(true);

  await app.getText('Kofi B.').click();
  await app.getText(t('send.timeline.received')).waitFor();
  await captureScreen('transfer-detail-received');
});
