import { expect, test } from '../browser/fixtures';

test('a limit buy holds its funds, and fills when the price falls', async ({ app, server }) => {
  await server.setClock(Date.now());
  await server.runJobs();
  const user = await server.createUser({ balances: { AUD: '2000' } });
  await app.openAs(user, '/markets/BTC');
  await app.pressButton('Buy');

  await app.selectOption('At a price');
  await app.pressButton('−5%');
  await app.typeText('You spend', '1,000');
  await app.pressButton('Place order');
  await app.authenticate();
  await app.pressButton('View order');
  await expect(app.getText('Waiting for your price')).toBeVisible();
  expect(await user.get('/home')).toMatchObject({ audAvailable: '1000.00' });

  await server.setPrice('BTC', '94000');
  await server.runJobs();

  await expect(app.getText('$94,282.00')).toBeVisible();
});
