import { buyBitcoin } from '../browser/apiSteps';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';
import { simulateMarket } from '../browser/simulateMarket';

test.beforeEach(async ({ server }) => {
  await server.setClock(Date.now());
  await server.runJobs();
});

test('markets with holdings', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: { AUD: '2000', ETH: '0.88', USDT: '347.23' } });
  await buyBitcoin(user, '1900');
  await user.post('/vault/deposits', { asset: 'ETH', amount: '0.6' });
  const order = { base: 'BTC', side: 'buy', type: 'limit', quoteAmount: '50' };
  for (const price of ['99500', '90000']) await user.post('/orders', { ...order, price });
  await simulateMarket(page);

  await app.openAs(user, '/markets');
  await app.getText(t('markets.returns.total')).waitFor();
  await captureScreen('markets-list-filled');

  await app.getText(t('markets.returns.total')).click();
  await app.getText(t('markets.portfolio.allocation')).waitFor();
  await captureScreen('markets-portfolio-filled');
  await app.pressButton(t('common.back'));

  await app.pressButton(/^Bitcoin,/);
  const getChart = (range) => page.getByRole('img', { name: t(`markets.periods.${range}`) });
  const chart = getChart('1D').first();
  await chart.waitFor();
  await captureScreen('markets-asset-filled');

  await app.selectOption(t('markets.ranges.1Y'));
  await getChart('1Y').waitFor();
  await captureScreen('markets-asset-year');
  await app.selectOption(t('markets.ranges.1D'));

  await chart.hover();
  await page.mouse.down();
  await chart.hover({ position: { x: 60, y: (await chart.boundingBox()).height / 2 } });
  await captureScreen('markets-asset-scrubbed');
  await page.mouse.up();

  await server.setClock(Date.now() + 120_000);
  await app.getText(t('markets.tradingPaused')).waitFor();
  await captureScreen('markets-asset-stale');

  await app.restoreRequests();
  await app.setOnline(false);
  await app.selectOption(t('markets.ranges.1W'));
  await captureScreen('markets-asset-cached');

  await app.pressButton(t('common.back'));
  await captureScreen('markets-list-cached');

  await app.setOnline(true);
  await simulateMarket(page);
  await app.selectTab(t('common.tabs.Home'));
  await app.pressButton(t('home.balance.hide'));
  await app.selectTab(t('common.tabs.Markets'));
  await captureScreen('markets-list-stale-hidden');
});

test('markets without holdings', async ({ app, page, server, t, captureScreen }) => {
  await simulateMarket(page);
  await app.openAs(await server.createUser(), '/markets');
  await app.getText(t('markets.portfolio.empty')).waitFor();
  await captureScreen('markets-list-empty');

  await app.failRequests('/prices/BCH/history');
  await app.pressButton(/^Bitcoin Cash,/);
  await app.getText(t('markets.chart.failed')).waitFor();
  await captureScreen('markets-asset-chart-error');
});

// Each screen needs a test of its own, because loaded prices stay in the cache across restarts.
for (const screen of [
  { name: 'markets-list', path: '/markets' },
  { name: 'markets-asset', path: '/markets/BTC' },
  { name: 'markets-portfolio', path: '/portfolio', apiPath: '/portfolio' },
  { name: 'operator-ept-price', path: '/operator/ept-price' },
]) {
  test(`${screen.name} query states`, async ({ app, server, t, captureScreen }) => {
    const user = await server.createOperator();
    await captureQueryStates({ app, t, captureScreen }, { apiPath: '/prices', ...screen, user });
  });
}

test('EPT price', async ({ app, server, t, captureScreen }) => {
  await app.openAs(await server.createOperator(), '/operator/ept-price');
  await app.typeText(t('markets.eptPrice.label'), '0.45');
  await captureScreen('operator-ept-price-filled');

  await app.pressButton(t('markets.eptPrice.review'));
  await captureScreen('operator-ept-price-confirm');
});

test('markets just after a first purchase', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: { AUD: '1000' } });
  await buyBitcoin(user, '1000');
  await app.openAs(user, '/markets');
  await app.getText(t('markets.chart.empty')).waitFor();
  await captureScreen('markets-list-first-purchase');

  await app.failRequests('/portfolio');
  await app.selectOption(t('markets.ranges.1W'));
  await app.getText(t('markets.chart.failed')).waitFor();
  await captureScreen('markets-list-chart-error');
});
