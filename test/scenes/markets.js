import { test } from '../browser/fixtures';
import { simulateMarket } from '../browser/simulateMarket';

test.beforeEach(async ({ server }) => {
  await server.setClock(Date.now());
  await server.runJobs();
});

test('markets with holdings', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: { AUD: '2000', ETH: '0.88', USDT: '347.23' } });
  const order = { base: 'BTC', quote: 'AUD', side: 'buy', baseAmount: '0.01912' };
  await user.post('/trades', { quoteId: (await user.post('/trades/quotes', order)).id });
  await simulateMarket(page);

  await app.openAs(user, '/markets');
  await app.getText(/^ETH \d/).waitFor();
  await captureScreen('markets-list-filled');

  await app.pressButton(/^Bitcoin,/);
  const chart = app.getControl('img', new RegExp(t('markets.periods.1D')));
  await chart.waitFor();
  await captureScreen('markets-asset-filled');

  await chart.hover();
  await page.mouse.down();
  await chart.hover({ position: { x: 240, y: 108 } });
  await captureScreen('markets-asset-scrubbed');
  await page.mouse.up();

  await server.setClock(Date.now() + 120_000);
  await app.getText(t('markets.tradingPaused')).waitFor();
  await captureScreen('markets-asset-stale');

  await app.restoreRequests();
  await app.setOnline(false);
  await app.selectOption(t('markets.ranges.1W'));
  await captureScreen('markets-asset-offline');

  await app.pressButton(t('common.back'));
  await captureScreen('markets-list-offline');
});

test('markets without data', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  const interceptions = {
    loading: app.suspendRequests,
    error: app.failRequests,
    empty: app.restoreRequests,
  };

  for (const [state, interceptRequests] of Object.entries(interceptions)) {
    await interceptRequests('/prices');
    await app.openAs(user, '/markets/BCH');
    await captureScreen(`markets-asset-${state}`);

    await app.pressButton(t('common.back'));
    await app.selectTab(t('common.tabs.Markets'));
    await captureScreen(`markets-list-${state}`);
  }
});

test('EPT price', async ({ app, server, t, captureScreen }) => {
  const operator = await server.createOperator();
  const interceptions = {
    loading: app.suspendRequests,
    error: app.failRequests,
    filled: app.restoreRequests,
  };

  for (const [state, interceptRequests] of Object.entries(interceptions)) {
    await interceptRequests('/prices');
    await app.openAs(operator, '/operator/ept-price');
    await captureScreen(`operator-ept-price-${state}`);
  }

  await app.typeText(t('markets.eptPrice.label'), '0.55');
  await app.pressButton(t('markets.eptPrice.review'));
  await captureScreen('operator-ept-price-confirm');

  await app.pressButton(t('common.cancel'));
  await app.setOnline(false);
  await captureScreen('operator-ept-price-offline');
});
