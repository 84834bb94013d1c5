import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';
import { completeCheckout, openCheckout, payByCard } from '../browser/onboardingSteps';

test('funding by card', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser({ balances: { AUD: '1234567.89' } });
  await app.openAs(user, '/fund');
  await app.getField(t('funding.form.amount')).waitFor();
  await captureScreen('funding-form-empty');

  await app.typeText(t('funding.form.amount'), '200');
  await captureScreen('funding-form-filled');

  await app.setOnline(false);
  await captureScreen('funding-form-filled-offline');

  await app.setOnline(true);
  const checkoutPage = await openCheckout({ app, page, t }, '200');
  await app.getText(t('funding.pending.title')).waitFor();
  await captureScreen('funding-result-pending');

  await completeCheckout({ checkoutPage, server }, 'Insufficient funds');
  await app.getText(t('funding.failed.title')).waitFor();
  await captureScreen('funding-result-failed');

  await app.pressButton(t('funding.failed.action'));
  await payByCard({ app, page, server, t }, '200');
  await captureScreen('funding-result-credited');

  await user.post('/fundings', { amountAud: '10000' });
  const { items: activities } = await user.get('/activity');
  for (const { resourceId, status } of activities) {
    await app.openAs(user, `/fundings/${resourceId}`);
    await app.getText(t('funding.detail.started')).waitFor();
    await captureScreen(`funding-detail-${status}`);
  }
});

test('funding without data', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  const { id } = await user.post('/fundings', { amountAud: '50' });

  for (const [name, path, apiPath] of [
    ['funding-form', '/fund', '/wallets'],
    ['funding-detail', `/fundings/${id}`, `/fundings/${id}`],
  ]) {
    await captureQueryStates({ app, t, captureScreen }, { user, name, path, apiPath });
  }
});
