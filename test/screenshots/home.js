import { ACCOUNTS, buyBitcoin, LONG_NAME, sendToAccount } from '../browser/apiSteps';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

const USERS_BY_STATE = {
  empty: { kycStatus: 'none' },
  verified: {},
  pending: { kycStatus: 'pending' },
  rejected: { kycStatus: 'rejected' },
  frozen: { isFrozen: true, legalName: LONG_NAME, balances: { AUD: '1234567.89' } },
  operator: { role: 'operator' },
};

test('home with history', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: { AUD: '4010.50', ETH: '1.2' } });
  await sendToAccount(user, ACCOUNTS.GH, '250');
  await sendToAccount(user, ACCOUNTS.SN, '180');
  await sendToAccount(user, ACCOUNTS.KE, '100');
  await server.runJobs();
  await buyBitcoin(user, '1000');

  await app.openAs(user);
  await app.getText(t('home.activity.title')).waitFor();
  await captureScreen('home-filled');

  await app.pressButton(t('home.balance.hide'));
  await app.setOnline(false);
  await captureScreen('home-hidden-offline');
});

test('home of each account state', async ({ app, page, server, t, captureScreen }) => {
  for (const [state, attributes] of Object.entries(USERS_BY_STATE)) {
    await app.openAs(await server.createUser(attributes));
    await app.getText(t('home.activity.emptyTitle')).waitFor();
    await captureScreen(`home-${state}`);
  }

  await page.reload();
  await app.pressButton('Cancel');
  await captureScreen('shell-locked');
});

test('home without data', async ({ app, server, t, captureScreen }) => {
  const screen = { user: await server.createUser(), name: 'home', path: '/', apiPath: '/home' };
  await captureQueryStates({ app, t, captureScreen }, screen);
});

test('home out of date', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: { AUD: '250' } });
  await app.openAs(user);
  await app.getText(t('home.activity.title')).waitFor();
  await app.failRequests('/home');
  await app.selectTab(t('common.tabs.Activity'));
  await app.selectTab(t('common.tabs.Home'));
  await app.getText(t('common.refreshFailed')).waitFor();
  await captureScreen('home-stale');

  const config = await user.get('/config');
  await app.replaceResponse('/config', {
    ...config,
    app: { ...config.app, minimumVersion: '9.0.0' },
  });
  await app.setOnline(false);
  await app.setOnline(true);
  await app.getText(t('shell.update.title')).waitFor();
  await captureScreen('shell-update-required');
});
