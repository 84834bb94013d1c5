import { ACCOUNTS, LONG_NAME, sendToAccount } from '../browser/apiSteps';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';
import { simulateMarket } from '../browser/simulateMarket';

const DAY_MS = 86_400_000;
const getFutureDate = (dayCount) =>
  new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
const startsWith = (text) => new RegExp(`^${text.replace('?', '\\?')}`);

test.beforeEach(async ({ server, page }) => {
  await server.setClock(Date.now());
  await server.runJobs();
  await simulateMarket(page);
});

test('scheduling a transfer', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: { AUD: '1200' } });
  const { id } = await user.post('/recipients', ACCOUNTS.KE);
  await app.openAs(user, `/send?recipientId=${id}&sendAud=300`);
  await app.pressButton(t('common.continue'));
  await app.pressButton(t('common.confirm'));
  await app.authenticate();
  await app.getText(t('schedules.offer.title')).waitFor();
  await captureScreen('schedule-offer');

  await app.getText(t('schedules.offer.title')).click();
  await app.getButton(t('schedules.submit.transfer')).waitFor();
  await captureScreen('schedule-quote');
  await app.getText(t('schedules.timing.transfer.fortnightly')).click();
  await captureScreen('schedule-frequencies');
  await app.selectOption(startsWith(t('schedules.timing.transfer.monthly')));

  await app.pressButton(t('schedules.submit.transfer'));
  await app.authenticate();
  await app.getText(t('schedules.result.transfer.title')).waitFor();
  await captureScreen('schedule-result');
});

test('managing schedules', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: { AUD: '700' } });
  await app.openAs(user, '/schedules');
  await app.getText(t('schedules.list.emptyTitle')).waitFor();
  await captureScreen('schedules-empty');

  const { recipientId } = await sendToAccount(user, ACCOUNTS.KE, '250');
  const other = await user.post('/recipients', { ...ACCOUNTS.SN, name: LONG_NAME });
  const createSchedule = (fields) =>
    user.post('/schedules', { type: 'transfer', startDate: getFutureDate(4), ...fields });
  const schedule = await createSchedule({ frequency: 'weekly', recipientId, sendAud: '300' });
  await createSchedule({ frequency: 'monthly', recipientId: other.id, receiveAmount: '150000' });
  await createSchedule({ type: 'buy', frequency: 'fortnightly', asset: 'BTC', amountAud: '50' });
  await user.put(`/recipients/${other.id}`, {
    ...ACCOUNTS.SN,
    name: LONG_NAME,
    accountNumber: '771234568',
  });
  await app.openAs(user);
  await app.getText(/83[.,]725/).waitFor();
  await captureScreen('home-rate-and-schedule');
  await app.pressButton(new RegExp(t('schedules.frequencies.weekly')));
  await app.getText(LONG_NAME).waitFor();
  await captureScreen('schedules');

  for (const dayCount of [0, 7]) {
    await server.setClock(Date.parse(schedule.nextRunAt) + dayCount * DAY_MS);
    await server.runJobs();
  }
  await app.pressButton(/^Grace Wanjiru/);
  await app.getText(t('schedules.detail.history')).waitFor();
  await captureScreen('schedule-detail');
  await app.pressButton(t('schedules.actions.edit'));
  await app.getText(/83[.,]725/).waitFor();
  await captureScreen('schedule-edit');

  await app.typeText(t('send.labels.youSend'), '320');
  await app.pressButton(t('common.back'));
  await captureScreen('schedule-edit-discard');

  await app.pressButton(t('common.discard.confirm'));
  await app.pressButton(t('schedules.actions.pause'));
  await app.getButton(t('schedules.actions.resume')).waitFor();
  await captureScreen('schedule-paused');

  await app.pressButton(t('schedules.deletion.action'));
  await captureScreen('schedule-delete');

  const location = { path: `/schedules/${schedule.id}`, apiPath: `/schedules/${schedule.id}` };
  await captureQueryStates({ app, t, captureScreen }, { user, name: 'schedule', ...location });
});

test('recurring buy and price alert', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: { AUD: '700' } });
  await app.openAs(user, '/markets/BTC');
  await app.pressButton(t('alerts.form.price.title'));
  await app.pressButton(/^\+10/);
  await app.pressButton(t('alerts.form.submit'));
  await app.getText(t('alerts.yours')).waitFor();
  await app.pressButton(/^−10/);
  await captureScreen('price-alert');

  await app.openAs(user, '/markets/BTC/buy');
  await app.selectOption(t('trade.modes.repeat'));
  await app.typeText(t('schedules.spendEachTime'), '50');
  await captureScreen('repeat-ticket');
  await app.pressButton(t('schedules.submit.buy'));
  await app.authenticate();
  await app.getText(t('schedules.result.buy.title')).waitFor();

  await app.openAs(user, '/orders');
  await app.getText(t('orders.groups.recurring')).waitFor();
  await captureScreen('orders-recurring-and-alerts');
});

test('rate chart and rate alert', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  const alert = await user.post('/alerts', { countryCode: 'KE', target: '84' });
  await app.openAs(user, '/rates/KE');
  await app.getText(t('alerts.yours')).waitFor();
  await captureScreen('rate');
  await app.pressButton(startsWith(t('rates.addAlert')));
  await app.typeText(t('alerts.form.rate.label'), '86');
  await captureScreen('rate-alert');

  await server.setCurrencyRate('KES', '86');
  await server.runJobs();
  await app.openAs(user, `/alerts/${alert.id}`);
  await app.getText(t('alerts.detail.now')).waitFor();
  await captureScreen('rate-alert-reached');

  const location = { path: '/rates/KE', apiPath: '/rates' };
  await captureQueryStates({ app, t, captureScreen }, { user, name: 'rate', ...location });
});

test('calculator', async ({ app, page, server, t, captureScreen }) => {
  await page.goto('/');
  await app.getText(/83[.,]725/).waitFor();
  await captureScreen('calculator-welcome');

  await app.failRequests('/estimates');
  await app.typeText(t('send.labels.youSend'), '450');
  await app.getText(t('rates.calculator.retry')).waitFor();
  await captureScreen('calculator-error');

  await app.suspendRequests('/corridors');
  await page.goto('/');
  await app.getButton(t('auth.createAccount')).waitFor();
  await captureScreen('calculator-loading');

  await app.failRequests('/corridors');
  await page.goto('/');
  await app.getText(t('common.loadFailed')).waitFor();
  await captureScreen('calculator-unavailable');

  await app.restoreRequests();
  await app.openAs(await server.createUser({ kycStatus: 'pending' }), '/verification');
  await app.getText(/83[.,]725/).waitFor();
  await captureScreen('calculator-verification');
});
