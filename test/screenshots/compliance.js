import { ACCOUNTS, buyBitcoin, fundByCard, LONG_NAME, sendToAccount } from '../browser/apiSteps';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;
const KISUMU_ACCOUNT = { ...ACCOUNTS.KE, town: 'Kisumu', purpose: 'family_support' };

/** Creates an overdue transfer, and a new customer whose two transfers match two patterns. */
async function createTransfers(server) {
  await server.setClock(Date.now() - 20 * DAY_MS);
  await server.runJobs();
  const wealthySender = await server.createUser({
    legalName: LONG_NAME,
    balances: { AUD: '1234567.89' },
  });
  await sendToAccount(wealthySender, ACCOUNTS.SN, '180');
  await server.runJobs();

  await server.setClock(Date.now());
  const sender = await server.createUser({
    legalName: 'Amina Okello',
    email: 'amina@example.com',
    balances: { AUD: '2000' },
  });
  await fundByCard(sender, '9000');
  await server.runJobs();
  await buyBitcoin(sender, '500');
  await sendToAccount(sender, KISUMU_ACCOUNT, '6000');
  const transfer = await sendToAccount(
    sender,
    { ...ACCOUNTS.GH, town: 'Tema', purpose: 'housing' },
    '4000',
  );
  const flaggedTransfer = await sendToAccount(sender, KISUMU_ACCOUNT, '100');
  await server.runJobs();

  const operator = await server.createUser({ role: 'operator', email: 'priya@boab.test' });
  return { operator, sender, transfer, flaggedTransfer };
}

test('monitoring and suspicious matters', async ({ app, server, t, captureScreen }) => {
  const { operator } = await createTransfers(server);

  await app.openAs(operator, '/operator/queues/monitoring');
  await app.getText(t('cases.types.split_transfers.title')).waitFor();
  await captureScreen('monitoring-queue');

  await app.getText(t('cases.types.first_week_card_money.title')).click();
  await app.getButton(t('cases.outcomes.escalated.action')).waitFor();
  await captureScreen('monitoring-case');

  await app.pressButton(t('cases.outcomes.escalated.action'));
  await app.typeText(t('operator.reason.label'), 'The cards are in three different names.');
  await app.pressButton(t('cases.outcomes.escalated.confirm'));
  await app.getText(t('cases.outcomes.escalated.result')).waitFor();
  await app.openAs(operator, '/operator/queues/suspicious_matters');
  await app.getText('Amina Okello').click();
  await app.getButton(t('cases.outcomes.reported.action')).waitFor();
  await captureScreen('monitoring-matter');

  await app.pressButton(t('cases.outcomes.reported.action'));
  await captureScreen('monitoring-matter-report');
});

test('transfer decisions', async ({ app, server, t, captureScreen }) => {
  const { operator, sender, transfer, flaggedTransfer } = await createTransfers(server);
  await operator.post(`/operator/customers/${sender.id}/freeze`, { reason: 'Cards in doubt' });

  await app.openAs(operator, `/operator/transfers/${flaggedTransfer.id}`);
  await app.getText('Kwame Mensah').waitFor();
  await captureScreen('decision-flagged');

  await app.openAs(operator, `/operator/transfers/${transfer.id}`);
  await app.pressButton(t('cases.outcomes.payout_returned.action'));
  await captureScreen('decision-return');

  await operator.post(`/operator/transfers/${transfer.id}/return`, { reason: 'Wallet closed' });
  await app.openAs(sender, `/transfers/${transfer.id}`);
  await app.getText(transfer.reference).waitFor();
  await captureScreen('decision-returned-sender');

  await app.openAs(operator, '/operator/audit-log');
  await app.getText('Wallet closed').waitFor();
  await captureScreen('decision-audit-log');
});

test('reports', async ({ app, server, t, captureScreen }) => {
  const { operator } = await createTransfers(server);

  await app.openAs(operator, '/operator/reconciliation');
  await app.getText(t('reports.accounts.fees')).waitFor();
  await captureScreen('reports-reconciliation');

  await app.openAs(operator, '/operator/reports');
  await app.getText(LONG_NAME).waitFor();
  await captureScreen('reports-unreported');

  await app.pressButton(t('reports.transfers.export.action'));
  await captureScreen('reports-export');

  await app.pressButton(t('reports.transfers.export.confirm'));
  await app.getText('R-1001').waitFor();
  await captureScreen('reports-exported');

  for (const screen of [
    { name: 'reports', path: '/operator/reports', apiPath: '/operator/unreported-transfers' },
    {
      name: 'reconciliation',
      path: '/operator/reconciliation',
      apiPath: '/operator/reconciliation',
    },
  ]) {
    await captureQueryStates({ app, t, captureScreen }, { user: operator, ...screen });
  }
});

test('a second identity check', async ({ app, server, t, captureScreen }) => {
  const operator = await server.createOperator();
  const user = await server.createUser({ kycStatus: 'rejected', email: 'mariam@example.com' });
  await app.openAs(user, '/verification');
  await app.pressButton(t('verification.rejected.resubmit'));
  await app.getText(t('verification.document.passport.issuer')).waitFor();
  await captureScreen('decision-issuer-form');

  const { submission } = await user.post('/kyc', {
    legalName: 'Mariam Sow',
    dob: '1988-06-14',
    address: { line1: '7/42 Hopkins Street', suburb: 'Footscray', state: 'VIC', postcode: '3011' },
    docType: 'passport',
    docNumber: 'A01234567',
    docIssuer: 'Senegal',
  });
  await app.openAs(operator, `/operator/kyc/${submission.id}`);
  await app.getText(t('operator.kyc.earlierRejections')).waitFor();
  await captureScreen('decision-identity');

  await app.pressButton(t('operator.kyc.approve.action'));
  await app.selectOption(t('operator.kyc.method.options.electronic'));
  await captureScreen('decision-identity-approve');
});

test('a recipient without a town', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  await user.post('/recipients', ACCOUNTS.KE);
  await app.openAs(user, '/recipients');
  await app.pressButton(t('recipients.list.details', { name: ACCOUNTS.KE.name }));
  await app.getText(t('recipients.detail.missingDetails')).waitFor();
  await captureScreen('recipient-missing-details');

  await app.getText(t('recipients.detail.missingDetails')).click();
  await app.pressButton(t('recipients.form.save'));
  await app.getText(t('recipients.town.required')).waitFor();
  await captureScreen('recipient-missing-details-form');
});
