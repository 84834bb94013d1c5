import { readFile } from 'node:fs/promises';
import { ACCOUNTS, sendToAccount } from '../browser/apiSteps';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

async function createSentTransfer(server, { sendAud = '100', ...accountOverrides } = {}) {
  const user = await server.createUser({ balances: { AUD: sendAud } });
  const transfer = await sendToAccount(user, { ...ACCOUNTS.KE, ...accountOverrides }, sendAud);
  return { user, path: `/transfers/${transfer.id}` };
}

async function openTransfer({ app, t }, { user, path }) {
  await app.openAs(user, path);
  await app.getText(t('send.timeline.created')).waitFor();
}

test('transfer that is paid out', async ({ app, server, t, captureScreen }) => {
  const { user, path } = await createSentTransfer(server);
  await captureQueryStates(
    { app, t, captureScreen },
    { user, name: 'transfer-detail', path, apiPath: path },
  );

  await app.getText(t('common.statuses.processing')).waitFor();
  await captureScreen('transfer-detail-processing');

  await server.runJobs();
  await app.getText(t('common.statuses.paid_out')).waitFor();
  await captureScreen('transfer-detail-paid-out');

  await app.setOnline(false);
  await captureScreen('transfer-detail-paid-out-offline');
});

test('transfer that is reviewed and refunded', async ({ app, server, t, captureScreen }) => {
  const transfer = await createSentTransfer(server, { sendAud: '10000' });
  await openTransfer({ app, t }, transfer);
  await captureScreen('transfer-detail-under-review');

  const operator = await server.createOperator();
  await operator.post(`/operator${transfer.path}/release`, {});
  await server.setPayoutOutcome('failed');
  await server.runJobs();
  await openTransfer({ app, t }, transfer);
  await captureScreen('transfer-detail-refunded');
});

test('cash pickup and its receipt', async ({ app, page, server, t, language, captureScreen }) => {
  const transfer = await createSentTransfer(server, { method: 'cash', providerCode: null });
  await server.setPayoutOutcome('pending');
  await server.runJobs();
  await openTransfer({ app, t }, transfer);
  await captureScreen('transfer-detail-cash');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton(t('send.detail.shareReceipt')),
  ]);
  const receiptPage = await page.context().newPage();
  await receiptPage.setContent(await readFile(await download.path(), 'utf8'));
  await receiptPage.pdf({
    path: `screenshots/${language}-light/transfer-receipt.pdf`,
    format: 'A4',
  });
  await receiptPage.close();

  await server.setPayoutOutcome('paid_out');
  await server.runJobs();
  await app.getText(t('common.statuses.paid_out')).waitFor();
  await captureScreen('transfer-detail-cash-collected');
});
