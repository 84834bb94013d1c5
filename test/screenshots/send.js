import { ACCOUNTS, LONG_NAME } from '../browser/apiSteps';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';
import { confirmTransfer } from '../browser/sendSteps';

const QUOTE_TTL_MS = 60_000;

async function createSender(server, { availableAud = '2480.50', ...accountOverrides } = {}) {
  const user = await server.createUser({ balances: { AUD: availableAud } });
  const recipient = await user.post('/recipients', { ...ACCOUNTS.KE, ...accountOverrides });
  return { user, recipient, quotePath: `/send?recipientId=${recipient.id}` };
}

const waitForQuote = (app) => app.getControl('timer').waitFor();

test('send quote', async ({ app, server, t, language, captureScreen }) => {
  const { user, quotePath } = await createSender(server);
  const typeSendAmount = (text) => app.typeText(t('send.labels.youSend'), text);

  await app.openAs(user, quotePath);
  await app.getText(/^1 AUD = /).waitFor();
  await captureScreen('send-quote-empty');

  await typeSendAmount({ en: '100.00', fr: '100,00' }[language]);
  await waitForQuote(app);
  await captureScreen('send-quote-filled');

  await app.setOnline(false);
  await captureScreen('send-quote-filled-offline');

  await app.failRequests('/wallets');
  await app.setOnline(true);
  await app.getText(t('common.refreshFailed')).waitFor();
  await captureScreen('send-quote-stale');
  await app.restoreRequests();
  await app.getText(t('common.refreshFailed')).click();

  await typeSendAmount('5');
  await app.getText(t('send.quote.correctAmount')).waitFor();
  await captureScreen('send-quote-below-minimum');

  await typeSendAmount('2600');
  await app.getText(t('common.insufficientBalance')).waitFor();
  await captureScreen('send-quote-insufficient');

  await app.failRequests('/quotes');
  await typeSendAmount('200');
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('send-quote-failed');
});

test('send quote without data', async ({ app, server, t, captureScreen }) => {
  const { user, recipient, quotePath } = await createSender(server);

  await captureQueryStates(
    { app, t, captureScreen },
    { user, name: 'send-quote', path: quotePath, apiPath: '/wallets' },
  );

  await user.delete(`/recipients/${recipient.id}`);
  await app.openAs(user, quotePath);
  await app.getText(t('send.quote.unavailable.title')).waitFor();
  await captureScreen('send-quote-deleted-recipient');
});

test('send confirmation and result', async ({ app, page, server, t, captureScreen }) => {
  const { user, quotePath } = await createSender(server);
  await page.clock.install();
  await app.openAs(user, `${quotePath}&sendAud=100.00`);
  await waitForQuote(app);

  await page.clock.fastForward(QUOTE_TTL_MS);
  await captureScreen('send-quote-expired');

  await app.pressButton(t('send.quote.refresh'));
  await app.pressButton(t('common.continue'));
  await captureScreen('send-confirm-filled');

  await app.setOnline(false);
  await captureScreen('send-confirm-offline');
  await app.setOnline(true);

  await page.clock.fastForward(QUOTE_TTL_MS);
  await captureScreen('send-confirm-expired');

  await app.pressButton(t('common.confirm'));
  await waitForQuote(app);
  await captureScreen('send-confirm-requoted');

  await app.pressButton(t('common.confirm'));
  await app.authenticate();
  await app.getText(t('send.result.inProgress.title')).waitFor();
  await captureScreen('send-result-processing');

  await server.runJobs();
  await app.getText(t('send.result.paidOut.title')).waitFor();
  await captureScreen('send-result-paid-out');
});

test('send a large amount to a long name', async ({ app, server, t, captureScreen }) => {
  const { user, quotePath } = await createSender(server, {
    availableAud: '1234567.89',
    name: LONG_NAME,
  });
  await app.openAs(user, `${quotePath}&sendAud=10000.00`);
  await waitForQuote(app);
  await captureScreen('send-quote-wallet-maximum');

  await confirmTransfer({ app, t });
  await app.getText(t('send.result.underReview.title')).waitFor();
  await captureScreen('send-result-under-review');

  const operator = await server.createOperator();
  const [transfer] = (await user.get('/transfers')).items;
  await operator.post(`/operator/transfers/${transfer.id}/refund`, { reason: 'Customer request' });
  await app.getText(t('send.result.unpaid.title')).waitFor();
  await captureScreen('send-result-refunded');
});

test('send with an unknown outcome', async ({ app, page, server, t, captureScreen }) => {
  const { user, quotePath } = await createSender(server);
  await app.openAs(user, `${quotePath}&sendAud=100.00`);
  await app.failRequests('/transfers');
  await page.route(/\/idempotency-keys\//, () => {});

  await confirmTransfer({ app, t });
  await app.getText(t('shell.moneyAction.transfer.checking')).waitFor();
  await captureScreen('send-confirm-checking');

  await app.restoreRequests();
  await app.getText(t('shell.moneyAction.transfer.notReceived')).waitFor();
  await captureScreen('send-confirm-not-received');

  await page.route(/\/cancel$/, () => {});
  await app.pressButton(t('common.cancel'));
  await app.getText(t('shell.moneyAction.transfer.cancelling')).waitFor();
  await captureScreen('send-confirm-cancelling');
});

test('send to another user', async ({ app, server, t, captureScreen }) => {
  const { user } = await createSender(server);
  await server.createUser({ handle: 'kofi', legalName: 'Kofi Boateng' });
  await app.openAs(user, '/payees');
  await captureScreen('send-payee-empty');

  await app.typeText(t('send.payee.label'), '@koffi');
  await app.pressButton(t('common.continue'));
  await app.getText(t('errors.payee_not_found')).waitFor();
  await captureScreen('send-payee-not-found');

  await app.typeText(t('send.payee.label'), '@kofi');
  await app.setOnline(false);
  await captureScreen('send-payee-offline');
  await app.setOnline(true);

  await app.pressButton(t('common.continue'));
  await app.typeText(t('send.labels.recipientGets', { name: 'Kofi' }), '50');
  await waitForQuote(app);
  await captureScreen('send-quote-local');

  await app.pressButton(t('common.continue'));
  await captureScreen('send-confirm-local');
});
