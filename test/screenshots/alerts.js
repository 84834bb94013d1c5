import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

test.beforeEach(async ({ server }) => {
  await server.setClock(Date.now());
  await server.runJobs();
});

test('price alert', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  await app.openAs(user, '/price-alert');
  await app.pressButton(t('alerts.form.submit'));
  await captureScreen('alert-form-invalid');

  await app.typeText(t('alerts.form.price.label', { asset: 'BTC' }), '105000');
  await app.pressButton(t('alerts.form.submit'));
  await app.getText(t('alerts.yours')).waitFor();
  await captureScreen('alert-form-created');

  await app.pressButton(/105.000/);
  await app.getText(t('alerts.detail.now')).waitFor();
  await captureScreen('alert-detail-waiting');

  await app.pressButton(t('alerts.deletion.action'));
  await captureScreen('alert-detail-deletion');
});

test('alert query states', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  const { id } = await user.post('/alerts', { asset: 'BTC', target: '105000' });
  const path = `/alerts/${id}`;

  for (const screen of [
    { name: 'alert-form', path: '/rates/KE/alert', apiPath: '/rates' },
    { name: 'alert-detail', path, apiPath: path },
  ]) {
    await captureQueryStates({ app, t, captureScreen }, { user, ...screen });
  }
});
