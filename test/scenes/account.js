import { createRejectedCardholder, createSaver } from '../browser/closureUsers';
import { test } from '../browser/fixtures';
import { buildAudBlocker, buildClosure } from '../support/accountFixtures';

test('closing with holdings', async ({ app, page, server, t, captureScreen }) => {
  const user = await createSaver(server, { AUD: '4.20', BTC: '0.000001', XRP: '0.002' });
  await app.suspendRequests('/me/closure');
  await app.openAs(user, '/close-account');
  await captureScreen('account-close-loading');

  await app.failRequests('/me/closure');
  await page.reload();
  await app.authenticate();
  await captureScreen('account-close-error');

  await app.restoreRequests();
  await app.getText(t('account.close.message')).waitFor();
  await captureScreen('account-close-filled');

  await app.pressButton(t('account.actions.forfeit.label'));
  await captureScreen('account-close-forfeit');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('account.actions.close_vault.label'));
  await captureScreen('account-close-empty-vault');
  await app.pressButton(t('account.actions.close_vault.confirm'));
  await app.authenticate();
  await app.getText(t('account.actions.close_vault.resultTitle')).waitFor();
  await captureScreen('account-result-vault');

  await user.post('/otc', { base: 'BTC', side: 'buy', amount: '1234567.89' });
  await user.post('/fundings', { amountAud: '50' });
  await app.openAs(user, '/close-account');
  await app.getText(t('account.blockers.pending_funding')).waitFor();
  await app.setOnline(false);
  await captureScreen('account-close-offline');
});

test('closing withdrawal', async ({ app, server, t, captureScreen }) => {
  await app.openAs(await server.createUser({ balances: { AUD: '1234567.89' } }), '/close-account');
  await app.getText(t('account.close.message')).waitFor();
  await captureScreen('account-close-withdraw');

  await app.suspendRequests('/wallets');
  await app.pressButton(t('account.actions.withdraw.label'));
  await captureScreen('account-withdrawal-loading');
  await app.getText(t('errors.timeout')).waitFor();
  await captureScreen('account-withdrawal-error');
  await app.restoreRequests();
  await app.pressButton(t('common.retry'));
  await app.getText(t('account.withdrawal.holder')).waitFor();
  await captureScreen('account-withdrawal-empty');

  await app.typeText(t('account.withdrawal.bsb'), '062');
  await app.typeText(t('account.withdrawal.accountNumber'), '00 123 456');
  await app.pressButton(t('account.withdrawal.submit'));
  await app.authenticate();
  await app.getText(t('errors.invalid_bsb')).waitFor();
  await app.setOnline(false);
  await captureScreen('account-withdrawal-invalid-offline');

  await app.setOnline(true);
  await app.typeText(t('account.withdrawal.bsb'), '062-000');
  await app.pressButton(t('account.withdrawal.submit'));
  await app.authenticate();
  await app.getText(t('account.actions.withdraw.resultTitle')).waitFor();
  await captureScreen('account-result-withdrawal');

  await app.pressButton(t('common.continue'));
  await captureScreen('account-close-waiting');
});

test('closing with a card refund', async ({ app, server, t, captureScreen }) => {
  const user = await createRejectedCardholder(server);
  const refundRowName = new RegExp(t('common.activity.funding.out'));
  await app.openAs(user, '/close-account');
  await app.getText(t('account.close.message')).waitFor();
  await captureScreen('account-close-refund');

  await app.pressButton(t('account.actions.refund.label'));
  await app.pressButton(t('account.actions.refund.confirm'));
  await app.authenticate();
  await app.getText(t('account.actions.refund.resultTitle')).waitFor();
  await captureScreen('account-result-refund');

  await app.pressButton(t('common.continue'));
  await app.pressButton(t('common.back'));
  await app.pressButton(refundRowName);
  await captureScreen('account-refund-pending');

  await server.runJobs();
  await app.openAs(user, '/close-account');
  await app.getText(t('account.close.readyTitle')).waitFor();
  await captureScreen('account-close-ready');

  await app.pressButton(t('account.close.submit'));
  await captureScreen('account-close-confirmation');
  await app.pressButton(t('account.close.cancel'));

  await app.pressButton(t('common.back'));
  await app.pressButton(refundRowName);
  await captureScreen('account-refund-filled');
});

test('closing after a declined card refund', async ({ app, page, server, t, captureScreen }) => {
  // The stand-in server has no route that makes the card processor decline a refund.
  const json = buildClosure([buildAudBlocker('retry_refund')]);
  await page.route('**/me/closure', (route) => route.fulfill({ json }));
  await app.openAs(await server.createUser({ kycStatus: 'rejected' }), '/close-account');
  await app.getText(t('account.steps.retry_refund.title')).waitFor();
  await captureScreen('account-close-refund-declined');
});

test('closing a frozen account', async ({ app, server, t, captureScreen }) => {
  await app.openAs(
    await server.createUser({ isFrozen: true, balances: { AUD: '80' } }),
    '/close-account',
  );
  await app.getText(t('account.close.message')).waitFor();
  await captureScreen('account-close-frozen');
});
