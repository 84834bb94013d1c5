import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';
import { completeCheckout, openCheckout, payByCard } from '../browser/onboardingSteps';
import { buildCase } from '../support/caseFixtures';
import { NOW } from '../support/fixtures';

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
  const funding = await (await server.createUser()).post('/fundings', { amountAud: '200' });
  const processorResponse = {
    status: 'mismatched',
    receivedAud: '150.00',
    summary: 'succeeded: AUD 150.00',
    receivedAt: NOW,
  };
  const staffCase = buildCase({
    type: 'mismatched_funding',
    details: { amountAud: '200.00' },
    subject: { ...funding, processorResponse },
    outcomes: ['credited', 'failed'],
  });
  await app.replaceResponse('/operator/cases/case-1', staffCase);

  await app.openAs(await server.createUser({ role: 'operator' }), '/operator/cases/case-1');
  await app.getText(t('cases.card.response')).waitFor();
  await captureScreen('operator-case-funding');
});
