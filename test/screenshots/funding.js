import { createTransfer } from '../browser/apiSteps';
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

test('funding that does not complete', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  const funding = await user.post('/fundings', { amountAud: '200' });
  const path = `/fundings/${funding.id}`;

  await app.openAs(user, path);
  await app.pressButton(t('funding.pending.cancel'));
  await app.getText(t('funding.causes.cancelled.title')).waitFor();
  await captureScreen('funding-detail-cancelled');

  for (const stage of ['preparing', 'unconfirmed', 'under_review']) {
    await app.replaceResponse(path, { ...funding, stage });
    await app.openAs(user, path);
    await app.getText(t(`funding.stages.${stage}.title`)).waitFor();
    await captureScreen(`funding-detail-${stage}`);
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

test('a top-up that waits for staff', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ kycStatus: 'approved', legalName: 'Amina Okello' });
  const { id } = await user.post('/fundings', { amountAud: '200' });
  await server.setFundingOutcome(id, 'mismatched');
  await server.runJobs();

  await app.openAs(
    await server.createUser({ role: 'operator' }),
    '/operator/queues/stuck_transfers',
  );
  await app.getText('Amina Okello').click();
  await app.getText(t('cases.card.response')).waitFor();
  await captureScreen('operator-case-funding');
});

test('a chargeback', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser({ kycStatus: 'approved', legalName: 'Amina Okello' });
  const payee = await server.createUser({ kycStatus: 'approved', legalName: 'Kofi Mensah' });
  const { id } = await user.post('/fundings', { amountAud: '200' });
  await server.setFundingOutcome(id, 'succeeded');
  await server.runJobs();
  await createTransfer(user, { handle: payee.handle, sendAud: '150' });
  await server.setFundingOutcome(id, 'charged_back');
  await server.runJobs();

  await app.openAs(user, '/close-account');
  await app.getText(t('account.steps.repay.title')).waitFor();
  await captureScreen('account-close-debt');

  await app.openAs(user, '/');
  await app.getText(t('home.debt.title')).waitFor();
  await captureScreen('home-debt');

  await app.getText(t('home.debt.title')).click();
  await app.getButton(t('funding.chargeback.repay')).waitFor();
  await captureScreen('funding-chargeback');

  await app.pressButton(t('funding.chargeback.repay'));
  await app.getField(t('funding.form.amount')).waitFor();
  await captureScreen('funding-form-debt');

  await payByCard({ app, page, server, t }, '150');
  await captureScreen('funding-result-repaid');

  await app.openAs(await server.createUser({ role: 'operator' }), '/operator/queues/chargebacks');
  await app.getText('Amina Okello').click();
  await app.getText(t('cases.dispute.owed')).waitFor();
  await captureScreen('operator-case-chargeback');
});
