import { createUserWithHistory } from '../browser/accountHistory';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

test('activity and notifications with history', async ({ app, server, t, captureScreen }) => {
  await app.openAs(await createUserWithHistory(server), '/notifications');
  await app.getText(t('notifications.new')).waitFor();
  await captureScreen('notifications-list-filled');

  await app.pressButton(t('common.back'));
  await app.selectTab(t('common.tabs.Activity'));
  await app.getControl('heading', t('common.today')).waitFor();
  await captureScreen('activity-list-filled');

  await app.pressButton(new RegExp(t('common.activity.forfeiture.out')));
  await captureScreen('activity-forfeiture-filled');

  await app.pressButton(t('common.back'));
  await app.selectOption(t('activity.filters.transfer.label'));
  await app.getControl('heading', t('common.today')).waitFor();
  await app.setOnline(false);
  await captureScreen('activity-list-filtered-offline');
});

test('statements of two years', async ({ app, page, server, t, captureScreen }) => {
  await server.setClock('2026-06-25T02:00:00Z');
  const user = await server.createUser({ balances: { ETH: '1' } });
  await user.post('/vault/deposits', { asset: 'ETH', amount: '1' });
  await server.setClock('2026-07-10T02:00:00Z');
  const shareLabel = t('activity.statements.share', { startYear: 2025, endYear: 2026 });

  await app.openAs(user, '/statements');
  await Promise.all([page.waitForEvent('download'), app.pressButton(shareLabel)]);
  await captureScreen('activity-statements-filled');
});

test('activity of a new account', async ({ app, server, t, captureScreen }) => {
  await app.openAs(await server.createUser(), '/notifications');
  await app.getText(t('notifications.emptyTitle')).waitFor();
  await captureScreen('notifications-list-empty');

  await app.pressButton(t('common.back'));
  await app.selectTab(t('common.tabs.Activity'));
  await app.getText(t('activity.filters.all.emptyMessage')).waitFor();
  await captureScreen('activity-list-empty');

  await app.selectOption(t('activity.filters.interest.label'));
  await app.getText(t('activity.filters.interest.emptyTitle')).waitFor();
  await captureScreen('activity-list-filtered-empty');

  await app.pressButton(t('activity.statements.title'));
  await app.getText(t('activity.statements.emptyTitle')).waitFor();
  await captureScreen('activity-statements-empty');
});

for (const [name, path] of [
  ['activity-list', '/activity'],
  ['activity-statements', '/statements'],
  ['notifications-list', '/notifications'],
]) {
  test(`${name} without data`, async ({ app, server, t, captureScreen }) => {
    const user = await server.createUser();
    await captureQueryStates({ app, t, captureScreen }, { user, name, path, apiPath: path });
  });
}
