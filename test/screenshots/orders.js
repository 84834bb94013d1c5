import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

const BALANCES = { AUD: '2871.15', BTC: '0.05', ETH: '1.2' };
const LIMIT_BUY = { base: 'BTC', side: 'buy', type: 'limit', price: '90000', quoteAmount: '1000' };
const STOP_LOSS = { base: 'ETH', side: 'sell', type: 'stop', price: '4500', baseAmount: '0.75' };

test.beforeEach(async ({ server }) => {
  await server.setClock(Date.now());
  await server.runJobs();
});

test('order ticket', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: BALANCES });
  const tradeQuote = await user.post('/trades/quotes', {
    base: 'XRP',
    quote: 'AUD',
    side: 'buy',
    quoteAmount: '50',
  });
  await user.post('/trades', { quoteId: tradeQuote.id });

  await app.openAs(user, '/markets/BTC/buy');
  await app.selectOption(t('trade.modes.price'));
  await captureScreen('order-ticket-empty');

  await app.typeText(t('orders.amountLabels.buy'), '1000');
  await app.typeText(t('orders.priceLabels.limitBuy'), '101000');
  await captureScreen('order-ticket-immediate');

  await app.typeText(t('orders.priceLabels.limitBuy'), '90000');
  await captureScreen('order-ticket-limit-buy');

  await app.pressButton(t('trade.switchSide.sell'));
  await app.selectOption(t('orders.kinds.stopLoss'));
  await app.typeText(t('orders.priceLabels.stopLoss'), '92000');
  await app.pressButton(t('common.max'));
  await captureScreen('order-ticket-stop-loss');

  await app.pressButton(t('orders.place'));
  await app.authenticate();
  await app.getButton(t('common.done')).waitFor();
  await captureScreen('order-result-placed');

  await app.pressButton(t('orders.result.view'));
  await app.getText(t('orders.prices.stop')).waitFor();
  await captureScreen('order-detail-stop-loss');

  await server.setPrice('BTC', '70000');
  await server.runJobs();
  await app.openAs(user, '/markets/BTC/buy');
  await app.getText(t('markets.movePending')).waitFor();
  await captureScreen('trade-ticket-paused');
});

test('orders and their details', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: BALANCES });
  await app.openAs(user, '/orders');
  await app.getText(t('orders.empty.title')).waitFor();
  await captureScreen('orders-empty');

  const cancelled = await user.post('/orders', { ...STOP_LOSS, type: 'limit', price: '6000' });
  await user.post(`/orders/${cancelled.id}/cancel`);
  const filled = await user.post('/orders', { ...LIMIT_BUY, price: '100500', quoteAmount: '250' });
  const open = await user.post('/orders', LIMIT_BUY);
  await user.post('/orders', STOP_LOSS);
  await server.runJobs();

  await app.openAs(user, '/markets');
  await app.getText(t('orders.openCount', { count: 2 })).waitFor();
  await captureScreen('markets-open-orders');

  await app.pressButton(t('orders.title'));
  await app.getText(t('orders.groups.past')).waitFor();
  await captureScreen('orders-filled');

  for (const [status, { id }] of Object.entries({ filled, cancelled, open })) {
    await app.openAs(user, `/orders/${id}`);
    await app.getText(t('orders.prices.limit')).waitFor();
    await captureScreen(`order-detail-${status}`);
  }
  await app.pressButton(t('orders.cancellation.action'));
  await captureScreen('order-detail-cancellation');
});

test('order query states', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: BALANCES });
  const path = `/orders/${(await user.post('/orders', LIMIT_BUY)).id}`;

  for (const screen of [
    { name: 'orders', path: '/orders', apiPath: '/orders' },
    { name: 'order-detail', path, apiPath: path },
  ]) {
    await captureQueryStates({ app, t, captureScreen }, { user, ...screen });
  }
});
