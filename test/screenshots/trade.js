import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

test.beforeEach(async ({ server }) => {
  await server.setClock(Date.now());
  await server.runJobs();
});

test('trade ticket', async ({ app, server, t, captureScreen }) => {
  const typeAmount = (text) => app.typeText(t('trade.youPay.buy'), text);
  const waitForQuote = () => app.getText(t('trade.executedPrice')).waitFor();
  const user = await server.createUser({ balances: { AUD: '2480.50' } });

  await app.openAs(user, '/markets/BTC/buy');
  await app.getText(/SAMPLE-000000/).waitFor();
  await captureScreen('trade-ticket-empty');

  await typeAmount('1234567.89');
  await app.getButton(t('trade.otc.action')).waitFor();
  await captureScreen('trade-ticket-otc');

  await typeAmount('3000');
  await waitForQuote();
  await captureScreen('trade-ticket-insufficient');

  await typeAmount('1000');
  await app.pressButton(t('common.confirm'));
  await server.setClock(Date.now() + 20_000);
  await server.runJobs();
  await app.authenticate();
  await app.getText(t('errors.quote_expired')).waitFor();
  await captureScreen('trade-ticket-expired');

  await app.pressButton(t('common.confirm'));
  await app.authenticate();
  await app.getButton(t('common.done')).waitFor();
  await captureScreen('trade-result-bought');

  await app.openAs(user, '/markets/BTC/buy');
  await typeAmount('1000');
  await waitForQuote();
  await captureScreen('trade-ticket-filled');

  await app.pressButton(t('trade.switchSide.sell'));
  await app.pressButton(`${t('trade.quoteCurrency.sell')}, AUD`);
  await captureScreen('trade-ticket-pair');

  await app.selectOption(/Tether/);
  await app.pressButton(t('common.max'));
  await waitForQuote();
  await captureScreen('trade-ticket-swap');

  await app.failRequests('/trades/quotes');
  await app.typeText(t('trade.youPay.sell'), '0.0025');
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('trade-ticket-quote-error');

  await app.restoreRequests();
  await app.setOnline(false);
  await captureScreen('trade-ticket-cached');
});

test('trade detail and query states', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: { USDT: '500' } });
  const order = { base: 'ETH', quote: 'USDT', side: 'buy', quoteAmount: '500' };
  const { id } = await user.post('/trades', {
    quoteId: (await user.post('/trades/quotes', order)).id,
  });

  await app.openAs(user, `/trades/${id}`);
  await app.getText(t('trade.detail.completed')).waitFor();
  await captureScreen('trade-detail-filled');

  await app.openAs(user, '/markets/BCH/buy');
  await app.getButton(t('common.fundWallet')).waitFor();
  await captureScreen('trade-ticket-unfunded');

  for (const screen of [
    { name: 'trade-ticket', path: '/markets/BTC/buy', apiPath: '/wallets' },
    { name: 'trade-detail', path: `/trades/${id}`, apiPath: `/trades/${id}` },
  ]) {
    await captureQueryStates({ app, t, captureScreen }, { user, ...screen });
  }
});
