import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

test('a bank deposit', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  await app.openAs(user);
  await app.getText(t('home.activity.emptyTitle')).waitFor();
  await captureScreen('deposit-home');

  const states = { user, name: 'deposit', path: '/fund?method=bank', apiPath: '/deposit-details' };
  await captureQueryStates({ app, t, captureScreen }, states);

  await app.openAs(user, '/fund?amountAud=75000');
  await app.getText(t('deposits.instructions.reference')).waitFor();
  await captureScreen('deposit-instructions');

  const { paymentReference } = await user.get('/deposit-details');
  await server.addBankCredit({ amountAud: '75000', payerName: 'A OKELLO', paymentReference });
  await server.runJobs();
  await app.openAs(user, '/activity');
  await app.getText(t('common.activity.bank_deposit.in')).click();
  await app.getText('A OKELLO').waitFor();
  await captureScreen('deposit-detail');
});

test('a bank deposit before verification', async ({ app, server, t, captureScreen }) => {
  await app.openAs(await server.createUser({ kycStatus: 'none' }), '/fund?method=bank');
  await app.getText(t('deposits.unverified.title')).waitFor();
  await captureScreen('deposit-unverified');
});

test('an unmatched deposit', async ({ app, server, t, captureScreen }) => {
  const { paymentReference } = await (
    await server.createUser({ email: 'amina@boab.test' })
  ).get('/deposit-details');
  await server.addBankCredit({
    bankReference: 'NPP20270110-004417',
    amountAud: '2400',
    payerName: 'OKELLO LOGISTICS PTY LTD',
    paymentReference,
  });
  await server.runJobs();

  await app.openAs(await server.createOperator(), '/operator/queues/bank_deposits');
  await app.getText(t('cases.types.unmatched_deposit.title')).click();
  await app.getText(t('deposits.case.title')).waitFor();
  await captureScreen('operator-deposit-case');

  await app.pressButton(t('cases.outcomes.assigned.action'));
  await app.getText(t('operator.search.customers', { count: 1 })).waitFor();
  await captureScreen('operator-deposit-assignment');
});

test('a withdrawal', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ email: 'amina@boab.test', balances: { AUD: '2871.15' } });
  await app.openAs(user, '/withdraw');
  await app.typeText(t('withdrawals.amount'), '1200');
  await app.typeText(t('withdrawals.bsb'), '062-000');
  await app.typeText(t('withdrawals.accountNumber'), '20000003');
  await captureScreen('withdraw-new-account');

  await app.pressButton(t('withdrawals.submit'));
  await app.authenticate();
  await app.getText(t('withdrawals.results.underReview.title')).waitFor();
  await captureScreen('withdraw-result');

  await app.pressButton(t('withdrawals.results.track'));
  await app.getText(t('common.statuses.flagged')).first().waitFor();
  await captureScreen('withdraw-detail');

  await app.openAs(user, '/withdraw');
  await app.getText(t('withdrawals.ownAccount')).waitFor();
  await captureScreen('withdraw-remembered-account');

  await server.runJobs();
  const [{ id }] = (await user.get('/transfers')).items;
  await app.openAs(await server.createOperator(), `/operator/transfers/${id}`);
  await app.getText(t('withdrawals.review.mismatch')).waitFor();
  await captureScreen('operator-withdrawal-review');
});
