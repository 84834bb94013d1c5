import { addMinutes } from 'date-fns/addMinutes';
import { LONG_NAME } from '../browser/apiSteps';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

const ORDER = { base: 'BTC', side: 'buy', amount: '75000' };
const LARGE_ORDER = { base: 'BCH', side: 'sell', amount: '1234567.89' };

/** Freezes the server's clock at `time`, with fresh prices. */
async function setServerTime(server, time) {
  await server.setClock(time);
  await server.runJobs();
}

const quoteRequest = (operator, { id }, quotedPrice) =>
  operator.post(`/operator/otc/${id}/quote`, { quotedPrice });

test.beforeEach(({ server }) => setServerTime(server, Date.now()));

test('otc request to acceptance', async ({ app, server, t, captureScreen }) => {
  const client = await server.createUser({ balances: { AUD: '82400' } });
  await app.openAs(client, '/otc');
  await app.getText(t('otc.empty.title')).waitFor();
  await captureScreen('otc-list-empty');

  await app.pressButton(t('otc.newRequest'));
  await app.getText(t('trade.referencePrice')).waitFor();
  await captureScreen('otc-form-empty');
  await app.typeText(t('otc.form.amount'), ORDER.amount);
  await captureScreen('otc-form-filled');
  await app.pressButton(t('otc.form.submit'));
  await app.getText(t('otc.timeline.pricing')).waitFor();
  await captureScreen('otc-detail-requested');

  const [request] = (await client.get('/otc')).items;
  await quoteRequest(await server.createOperator(), request, '100120');
  await app.getButton(t('otc.detail.accept')).waitFor();
  await captureScreen('otc-detail-quoted');
  await app.pressButton(t('otc.decline.action'));
  await captureScreen('otc-detail-declining');
  await app.pressButton(t('otc.decline.keep'));

  await app.pressButton(t('otc.detail.accept'));
  await app.authenticate();
  await app.getText(t('trade.result.message')).waitFor();
  await captureScreen('otc-result-accepted');
  await app.openAs(client, `/otc/${request.id}`);
  await app.getText(t('otc.timeline.priced')).waitFor();
  await captureScreen('otc-detail-accepted');
});

test('otc quote that expires', async ({ app, server, t, captureScreen }) => {
  const client = await server.createUser({ balances: { BCH: '1200' } });
  const operator = await server.createOperator();
  await operator.post(`/operator/otc/${(await client.post('/otc', ORDER)).id}/decline`);
  await client.post('/otc', { base: 'ETH', side: 'buy', amount: '120000' });
  await quoteRequest(operator, await client.post('/otc', LARGE_ORDER), '748.5');

  await app.openAs(client, '/otc');
  await app.getText(t('otc.statuses.quoted')).waitFor();
  await captureScreen('otc-list-filled');
  await app.getText(t('otc.statuses.declinedByDesk')).click();
  await app.getText(t('otc.detail.noTrade')).waitFor();
  await captureScreen('otc-detail-declined');

  await app.pressButton(t('common.back'));
  await app.getText(t('otc.statuses.quoted')).click();
  await app.getText(t('common.insufficientBalance')).waitFor();
  await captureScreen('otc-detail-insufficient');
  await setServerTime(server, addMinutes(Date.now(), 5));
  await app.getText(t('otc.detail.noTrade')).waitFor();
  await captureScreen('otc-detail-expired');
});

test('otc desk', async ({ app, server, t, captureScreen }) => {
  const operator = await server.createOperator();
  await app.openAs(operator, '/operator/otc');
  await app.getText(t('otc.desk.empty.title')).waitFor();
  await captureScreen('otc-queue-empty');

  const client = await server.createUser({ legalName: 'Kofi Mensah', email: 'kofi@boab.test' });
  await client.post('/otc', ORDER);
  await (await server.createUser({ legalName: LONG_NAME })).post('/otc', LARGE_ORDER);
  await setServerTime(server, addMinutes(Date.now(), 12));
  await quoteRequest(operator, await client.post('/otc', { ...ORDER, base: 'ETH' }), '5006');
  await app.openAs(operator, '/operator/otc');
  const requestRow = app.getText(t('otc.order.buy', { asset: 'BTC', assetName: 'Bitcoin' }));
  await requestRow.waitFor();
  await captureScreen('otc-queue-filled');

  await app.suspendRequests('/config');
  await app.openAs(operator, '/operator/otc');
  await requestRow.click();
  await captureScreen('otc-pricing-loading');

  await app.failRequests('/config');
  await app.openAs(operator, '/operator/otc');
  await requestRow.click();
  await app.getText(t('common.loadFailed')).waitFor();
  await captureScreen('otc-pricing-error');

  await app.restoreRequests();
  await app.pressButton(t('common.retry'));
  for (const [state, price] of Object.entries({
    empty: '',
    invalid: '10012',
    loss: '99900',
    filled: '100120',
  })) {
    await app.typeText(t('otc.desk.priceLabel', { asset: 'BTC' }), price);
    await captureScreen(`otc-pricing-${state}`);
  }
  await app.pressButton(t('otc.desk.send.action'));
  await captureScreen('otc-pricing-confirm');
});

test('otc query states', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  const operator = await server.createOperator();
  const requestPath = `/otc/${(await user.post('/otc', ORDER)).id}`;

  for (const screen of [
    { name: 'otc-list', path: '/otc', apiPath: '/otc' },
    { name: 'otc-form', path: '/otc/new', apiPath: '/wallets' },
    { name: 'otc-detail', path: requestPath, apiPath: requestPath },
    { name: 'otc-queue', path: '/operator/otc', apiPath: '/operator/otc', user: operator },
  ]) {
    await captureQueryStates({ app, t, captureScreen }, { user, ...screen });
  }
});

test('an OTC sale of a quantity for USDT', async ({ app, server, t, captureScreen }) => {
  await server.runJobs();
  const user = await server.createUser({ balances: { BTC: '1.25' } });
  await app.openAs(user, '/otc/new?side=sell&quote=USDT');
  await app.pressButton(t('common.max'));
  await captureScreen('otc-form-quantity');

  const order = { base: 'BTC', quote: 'USDT', side: 'sell', baseAmount: '1.25' };
  const { id } = await user.post('/otc', order);
  await user.post('/vault/deposits', { asset: 'BTC', amount: '0.5' });
  await (await server.createOperator()).post(`/operator/otc/${id}/quote`, { quotedPrice: '66600' });
  await app.openAs(user, `/otc/${id}`);
  await app.getButton(new RegExp(t('otc.detail.withdrawFromVault', { amount: '.*' }))).waitFor();
  await captureScreen('otc-detail-vault-shortfall');
});

test('an OTC shortfall that needs a bank deposit', async ({ app, server, captureScreen }) => {
  const user = await server.createUser({ balances: { AUD: '1200' } });
  const request = await user.post('/otc', ORDER);
  await quoteRequest(await server.createOperator(), request, '100120');
  await app.openAs(user, `/otc/${request.id}`);
  const shortfallNotice = app.getButton(/73.800/);
  await shortfallNotice.waitFor();
  await captureScreen('otc-detail-aud-shortfall');

  await shortfallNotice.click();
  await app.getText('PayID').waitFor();
  await captureScreen('otc-shortfall-bank-deposit');
});
