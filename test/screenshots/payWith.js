import { ACCOUNTS } from '../browser/apiSteps';
import { test } from '../browser/fixtures';
import { confirmCardTransfer, confirmTransfer } from '../browser/sendSteps';

const HOLDINGS = { BTC: '0.017985', ETH: '0.01', USDT: '462.42' };

async function openQuote({ app, server }, balances, sendAud = '300') {
  const user = await server.createUser({ balances });
  const recipient = await user.post('/recipients', ACCOUNTS.KE);
  await app.openAs(user, `/send?recipientId=${recipient.id}&sendAud=${sendAud}`);
  return async () => (await user.get('/transfers')).items[0];
}

const startsWith = (text) => new RegExp(`^${text}`);

test('pay by card', async ({ app, page, server, t, captureScreen }) => {
  const getTransfer = await openQuote({ app, server }, { AUD: '50', ...HOLDINGS });
  await app.pressButton(t('send.payment.change'));
  await app.getControl('radio', /^Bitcoin.*0[.,]003009/).waitFor();
  await captureScreen('pay-with-sheet');

  await app.selectOption(startsWith(t('send.payment.split.label')));
  await captureScreen('pay-with-card-quote');

  await (await confirmCardTransfer({ app, page, t })).close();
  await app.getButton(t('send.cancellation.action')).waitFor();
  await captureScreen('pay-with-card-waiting');

  await app.setOnline(false);
  await captureScreen('pay-with-card-waiting-offline');
  await app.setOnline(true);

  await server.setFundingOutcome((await getTransfer()).fundingId, 'failed');
  await server.runJobs();
  await app.getText(t('send.cardPayment.failed.title')).waitFor();
  await captureScreen('pay-with-card-failed');
});

test('pay with a holding', async ({ app, page, server, t, language, captureScreen }) => {
  const getTransfer = await openQuote({ app, server }, HOLDINGS);
  await app.pressButton(startsWith(t('send.paymentReference.add')));
  await app.typeText(t('send.paymentReference.label'), 'Term 3, ADM 4417');
  await captureScreen('send-quote-reference');

  await app.pressButton(t('common.done'));
  await app.pressButton(startsWith(t('send.payment.card.title')));
  await app.selectOption(/^Tether/);
  await app.pressButton(t('common.continue'));
  await captureScreen('pay-with-holding-confirm');

  await app.pressButton(t('common.confirm'));
  await app.authenticate();
  await app.getButton(t('send.tell.share')).waitFor();
  await captureScreen('pay-with-holding-result');

  await page.goto(`${(await getTransfer()).trackingUrl}?language=${language}`);
  await captureScreen('tracking-page');
});

test('pay with a holding on a slow connection', async ({ app, server, t, captureScreen }) => {
  await openQuote({ app, server }, HOLDINGS);
  await app.getControl('timer').waitFor();
  await app.suspendRequests('/prices');
  await app.suspendRequests('/quotes');

  await app.pressButton(startsWith(t('send.payment.card.title')));
  await app.selectOption(/^Bitcoin/);
  await captureScreen('pay-with-holding-loading');
});

test('cancel a transfer under review', async ({ app, server, t, captureScreen }) => {
  const getTransfer = await openQuote({ app, server }, { AUD: '10000' }, '10000');
  await confirmTransfer({ app, t });
  await app.pressButton(t('send.result.track'));
  await app.pressButton(t('send.cancellation.action'));
  await app.failRequests(`/transfers/${(await getTransfer()).id}/cancel`);
  await app.pressButton(t('send.cancellation.confirm'));
  await app.getText(t('errors.internal_error')).waitFor();
  await captureScreen('transfer-cancel-failed');

  await app.restoreRequests();
  await app.pressButton(t('send.cancellation.confirm'));
  await app.getText(t('send.timeline.cancelled')).waitFor();
  await captureScreen('transfer-detail-cancelled');
});

test('a paused corridor', async ({ app, server, t, captureScreen }) => {
  await server.setCurrencyRate('KES', '8500');
  await server.runJobs();
  await openQuote({ app, server }, { AUD: '500' });
  await app.getText(t('errors.rate_paused', { currency: 'KES' })).waitFor();
  await captureScreen('send-quote-paused');
});

test('a holding whose price moves before the confirmation', async ({
  app,
  server,
  t,
  captureScreen,
}) => {
  await openQuote({ app, server }, { AUD: '50', ...HOLDINGS });
  await app.pressButton(t('send.payment.change'));
  await app.selectOption(/^Bitcoin/);
  await app.pressButton(t('common.continue'));
  await server.setPrice('BTC', '97000');
  await server.runJobs();

  await app.pressButton(t('common.confirm'));
  await app.authenticate();
  await app.getText(t('send.confirm.requote.price_moved')).waitFor();
  await captureScreen('pay-with-holding-price-moved');
});
