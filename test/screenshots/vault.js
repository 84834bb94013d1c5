import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { subDays } from 'date-fns/subDays';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

/** Creates a customer who made two deposits 75 days ago. */
async function createSaver(server) {
  const interval = { start: subDays(Date.now(), 75), end: new Date() };
  await server.setClock(interval.start);
  const saver = await server.createUser({ balances: { ETH: '1.3', USDT: '440' } });
  await saver.post('/vault/deposits', { asset: 'USDT', amount: '440' });
  const move = await saver.post('/vault/deposits', { asset: 'ETH', amount: '0.88' });

  // Interest is paid on the 1st. A request on the 15th keeps the session from expiring.
  const dates = eachDayOfInterval(interval).filter((date) => [1, 15].includes(date.getDate()));
  for (const date of [...dates, interval.end]) {
    await server.setClock(date);
    await server.runJobs();
    await saver.get('/me');
  }
  const [payment] = (await saver.get('/vault/interest-payments')).items;
  return { saver, move, payment };
}

test('vault with history', async ({ app, server, t, captureScreen }) => {
  const { saver, move, payment } = await createSaver(server);
  const operator = await server.createOperator();
  await operator.post('/operator/interest-rates', { asset: 'BCH', aprPct: '0' });
  await app.openAs(saver, '/vault');
  await app.getText(t('vault.summary.title')).waitFor();
  await captureScreen('vault-tab-filled');

  await app.pressButton(t('vault.deposit.action'));
  await app.typeText(t('vault.deposit.amount'), '2');
  await captureScreen('vault-move-insufficient');
  await app.pressButton(t('common.max'));
  await captureScreen('vault-move-deposit');
  await app.pressButton(t('vault.deposit.submit', { asset: 'ETH' }));
  await app.getText(t('vault.deposit.resultTitle')).waitFor();
  await captureScreen('vault-result-deposit');

  await app.pressButton(t('common.done'));
  await app.pressButton(t('vault.withdrawal.action'));
  await app.typeText(t('vault.withdrawal.amount'), '0.25');
  await captureScreen('vault-move-withdrawal');
  await app.pressButton(t('vault.withdrawal.submit', { asset: 'ETH' }));
  await app.getText(t('vault.withdrawal.resultTitle')).waitFor();
  await captureScreen('vault-result-withdrawal');

  await app.openAs(saver, `/vault/moves/${move.id}`);
  await app.getText(t('vault.details.value')).waitFor();
  await captureScreen('vault-move-detail-filled');
  await app.openAs(saver, `/vault/interest/${payment.id}`);
  await app.getText(t('vault.details.value')).waitFor();
  await captureScreen('vault-payment-filled');
});

test('vault of a new saver', async ({ app, server, t, captureScreen }) => {
  await app.openAs(await server.createUser({ balances: { BTC: '12.34567891' } }), '/vault');
  await app.getText(t('vault.summary.title')).waitFor();
  await captureScreen('vault-tab-empty');

  await app.pressButton(t('vault.info.title'));
  await captureScreen('vault-tab-info');
  await app.pressButton(t('common.close'));

  await app.getText('Tether').click();
  await app.getText(t('vault.form.buyMessage')).waitFor();
  await captureScreen('vault-move-empty');
  await app.pressButton(t('vault.form.changeAsset', { assetName: 'Tether' }));
  await captureScreen('vault-move-assets');

  await app.getText('Bitcoin').click();
  await app.pressButton(t('common.max'));
  await captureScreen('vault-move-first-deposit');
  await app.pressButton(t('vault.deposit.submit', { asset: 'BTC' }));
  await app.pressButton(t('common.done'));
  await app
    .getText(/1.234.567.89/)
    .first()
    .waitFor();
  await app.setOnline(false);
  await captureScreen('vault-tab-cached');
});

test('vault query states', async ({ app, server, t, captureScreen }) => {
  const { saver: user, move, payment } = await createSaver(server);
  const operator = await server.createOperator();

  for (const screen of [
    { name: 'vault-tab', path: '/vault', apiPath: '/vault' },
    { name: 'vault-move', path: '/vault/move', apiPath: '/vault' },
    {
      name: 'vault-move-detail',
      path: `/vault/moves/${move.id}`,
      apiPath: `/vault/moves/${move.id}`,
    },
    {
      name: 'vault-payment',
      path: `/vault/interest/${payment.id}`,
      apiPath: `/vault/interest-payments/${payment.id}`,
    },
    {
      name: 'vault-rates',
      path: '/operator/rates',
      apiPath: '/operator/interest-rates',
      user: operator,
    },
  ]) {
    await captureQueryStates({ app, t, captureScreen }, { user, ...screen });
  }
});

test('vault rates', async ({ app, server, t, captureScreen }) => {
  const operator = await server.createOperator();
  const effectiveFrom = `${new Date().getFullYear() + 1}-02-01`;
  await operator.post('/operator/interest-rates', { asset: 'USDT', aprPct: '7', effectiveFrom });
  await app.openAs(operator, '/operator/rates');
  await app.getText(t('vault.rates.scheduled')).waitFor();
  await captureScreen('vault-rates-filled');

  await app.getText('Ethereum').click();
  await app.pressButton(t('vault.rates.review'));
  await captureScreen('vault-rate-form-invalid');
  await app.typeText(t('vault.rates.aprLabel'), '4.25');
  await app.pressButton(t('vault.rates.review'));
  await captureScreen('vault-rate-form-confirm');
});

test('vault with large balances', async ({ app, server, t, captureScreen }) => {
  const balances = { USDT: '1234567.89', XRP: '12345.99', BTC: '0.00123456' };
  const saver = await server.createUser({ balances });
  for (const [asset, amount] of Object.entries(balances)) {
    await saver.post('/vault/deposits', { asset, amount });
  }
  await server.setClock(addDays(Date.now(), 2));
  await server.runJobs();

  await app.openAs(saver, '/vault');
  await app.getText(t('vault.summary.title')).waitFor();
  await captureScreen('vault-tab-large-balances');
});
