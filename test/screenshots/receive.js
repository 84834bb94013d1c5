import { createTransfer } from '../browser/apiSteps';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

const SENDERS = [
  { handle: 'esther.n', legalName: 'Esther Namukasa', sendAud: '1250' },
  { handle: 'kofi', legalName: 'Kofi Boateng', sendAud: '100' },
];

test('receive', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ handle: 'amina' });
  await captureQueryStates(
    { app, t, captureScreen },
    { user, name: 'receive', path: '/receive', apiPath: '/transfers' },
  );

  await app.getText(t('receive.emptyTitle')).waitFor();
  await captureScreen('receive-empty');

  for (const { sendAud, ...attributes } of SENDERS) {
    const sender = await server.createUser({ ...attributes, balances: { AUD: sendAud } });
    await createTransfer(sender, { handle: user.handle, sendAud });
  }
  await app.getText('Kofi B.').waitFor();
  await captureScreen('receive-filled');

  await app.setOnline(false);
  await captureScreen('receive-filled-offline');
  await app.setOnline(true);

  await app.getText('Kofi B.').click();
  await app.getText(t('send.timeline.received')).waitFor();
  await captureScreen('transfer-detail-received');
});
