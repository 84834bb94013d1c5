import { expect, test } from '../browser/fixtures';

test.beforeEach(async ({ server }) => {
  await server.setClock(Date.now());
  await server.runJobs();
});

test('a customer buys Bitcoin with AUD', async ({ app, server }) => {
  await app.openAs(await server.createUser({ balances: { AUD: '2000' } }));
  await app.selectTab('Markets');
  await app.pressButton(/^Bitcoin, \$100,000.00/);
  await app.pressButton('Buy');

  await app.typeText('You pay', '1,000');
  await expect(app.getText('$100,300.00')).toBeVisible();
  await app.pressButton('Confirm');
  await app.authenticate();
  await expect(app.getText('You bought Bitcoin')).toBeVisible();

  await app.pressButton('Done');
  await expect(app.getText('−$3.00 (−0.30%) past 24 hours')).toBeVisible();
});

test('a customer swaps all their Tether for Ethereum', async ({ app, server }) => {
  const user = await server.createUser({ balances: { USDT: '100' } });
  await app.openAs(user, '/markets/ETH');
  await app.pressButton('Buy');

  await app.pressButton('Pay with, AUD');
  await app.selectOption(/Tether/);
  await app.pressButton('Max');
  await app.pressButton('Confirm');
  await app.authenticate();

  await app.pressButton('View trade');
  await expect(app.getText('$150.00')).toBeVisible();
  expect((await user.get('/holdings')).items).toMatchObject([
    { asset: 'ETH', amount: '0.02991026' },
  ]);
});

test('a customer scrubs the price chart', async ({ app, page, server }) => {
  await app.openAs(await server.createUser(), '/markets/BTC');
  const chart = app.getControl('img', /^Price chart/);

  await chart.hover();
  await page.mouse.down();
  await chart.hover({ position: { x: 40, y: (await chart.boundingBox()).height / 2 } });
  await expect(app.getText(/, \d\d:\d\d$/)).toBeVisible();

  await page.mouse.up();
  await expect(app.getText('BTC / AUD')).toBeVisible();
});
