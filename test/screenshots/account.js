import { captureQueryStates } from '../browser/captureQueryStates';
import { createRejectedCardholder, createSaver } from '../browser/closureUsers';
import { test } from '../browser/fixtures';
import { buildAudBlocker, buildCardRefund, buildClosure } from '../support/accountFixtures';

async function confirmAction({ app, t }, action) {
  await app.pressButton(t(`account.actions.${action}.confirm`));
  await app.authenticate();
  await app.getText(t(`account.actions.${action}.resultTitle`)).waitFor();
}

test('closing with holdings', async ({ app, server, t, captureScreen }) => {
  const user = await createSaver(server, { AUD: '4.20', BTC: '0.000001', XRP: '0.002' });
  await captureQueryStates(
    { app, t, captureScreen },
    { user, name: 'account-close', path: '/close-account', apiPath: '/me/closure' },
  );

  await app.getText(t('account.close.message')).waitFor();
  await captureScreen('account-close-filled');

  await app.pressButton(t('account.actions.forfeit.label'));
  await captureScreen('account-close-forfeit');
  await confirmAction({ app, t }, 'forfeit');
  await captureScreen('account-result-forfeit');
  await app.pressButton(t('common.continue'));

  await app.pressButton(t('account.actions.close_vault.label'));
  await captureScreen('account-close-empty-vault');
  await confirmAction({ app, t }, 'close_vault');
  await captureScreen('account-result-vault');

  await user.post('/otc', { base: 'BTC', side: 'buy', amount: '1234567.89' });
  await user.post('/fundings', { amountAud: '50' });
  await app.openAs(user, '/close-account');
  await app.getText(t('account.blockers.pending_funding')).waitFor();
  await app.setOnline(false);
  await captureScreen('account-close-filled-offline');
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
  await app.getText(t('withdrawals.holder')).waitFor();
  await captureScreen('account-withdrawal-empty');

  await app.typeText(t('withdrawals.bsb'), '062');
  await app.typeText(t('withdrawals.accountNumber'), '00 123 456');
  await app.pressButton(t('withdrawals.submit'));
  await app.authenticate();
  await app.getText(t('errors.invalid_bsb')).waitFor();
  await app.setOnline(false);
  await captureScreen('account-withdrawal-invalid-offline');

  await app.setOnline(true);
  await app.typeText(t('withdrawals.bsb'), '062-000');
  await app.pressButton(t('withdrawals.submit'));
  await app.authenticate();
  await app.getText(t('withdrawals.results.closing.title')).waitFor();
  await captureScreen('account-result-withdrawal');

  await app.pressButton(t('common.continue'));
  await captureScreen('account-close-waiting');
});

test('closing with a card refund', async ({ app, server, t, captureScreen }) => {
  const user = await createRejectedCardholder(server);

  await app.openAs(user, '/close-account');
  await app.getText(t('account.close.message')).waitFor();
  await captureScreen('account-close-refund');

  await app.pressButton(t('account.actions.refund.label'));
  await confirmAction({ app, t }, 'refund');
  await captureScreen('account-result-refund');

  await app.pressButton(t('common.continue'));
  await app.pressButton(t('common.back'));
  await app.pressButton(new RegExp(t('common.activity.funding.out')));
  await captureScreen('account-refund-pending');

  await server.runJobs();
  await app.getText(t('account.refund.succeeded.title')).waitFor();
  await captureScreen('account-refund-succeeded');

  await app.openAs(user, '/close-account');
  await app.getText(t('account.close.readyTitle')).waitFor();
  await captureScreen('account-close-ready');

  await app.pressButton(t('account.close.submit'));
  await captureScreen('account-close-confirmation');
});

test('closing after a declined card refund', async ({ app, server, t, captureScreen }) => {
  // The stand-in server has no route that makes the card processor decline a refund.
  await app.replaceResponse('/me/closure', buildClosure([buildAudBlocker('retry_refund')]));
  await app.replaceResponse('/card-refunds/refund-1', buildCardRefund('failed'));
  const user = await server.createUser({ kycStatus: 'rejected' });

  await app.openAs(user, '/close-account');
  await app.getText(t('account.steps.retry_refund.title')).waitFor();
  await captureScreen('account-close-refund-declined');

  await app.openAs(user, '/card-refunds/refund-1');
  await app.getText(t('account.refund.failed.title')).waitFor();
  await captureScreen('account-refund-failed');
});

test('closing after a failed withdrawal', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ kycStatus: 'approved', balances: { AUD: '80' } });
  const operator = await server.createUser({ role: 'operator' });
  const { id } = await user.post('/me/closing-withdrawal', {
    bsb: '062000',
    accountNumber: '123456',
  });
  await operator.post(`/operator/transfers/${id}/refund`, { reason: 'Another account holder' });

  await app.openAs(user, '/close-account');
  await app.getText(t('account.withdrawal.failedTitle')).waitFor();
  await captureScreen('account-close-withdrawal-failed');
});

test('closing that needs Support or the OTC desk', async ({ app, server, t, captureScreen }) => {
  await app.openAs(
    await server.createUser({ isFrozen: true, balances: { AUD: '80' } }),
    '/close-account',
  );
  await app.getText(t('account.close.message')).waitFor();
  await captureScreen('account-close-frozen');

  await app.openAs(await server.createUser({ balances: { BTC: '2' } }), '/close-account');
  await app.getText(t('account.close.largeSale', { thresholdAud: '50000' })).waitFor();
  await captureScreen('account-close-large-holding');
});
