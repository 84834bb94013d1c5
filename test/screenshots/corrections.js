import { ACCOUNTS, sendToAccount } from '../browser/apiSteps';
import { test } from '../browser/fixtures';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Staff refund a transfer that the provider then pays, and its sender spends part of the refund. */
async function createContradiction(server) {
  const operator = await server.createUser({ role: 'operator', email: 'priya@boab.test' });
  const customer = await server.createUser({ legalName: 'Amina Okello', balances: { AUD: '400' } });
  await server.setPayoutOutcome('pending');
  const { id } = await sendToAccount(customer, ACCOUNTS.KE, '400');
  await server.runJobs();
  await operator.post(`/operator/transfers/${id}/resolve`, { outcome: 'refunded', reason: 'Late' });
  await server.setPayoutOutcome('paid_out');
  await sendToAccount(customer, ACCOUNTS.SN, '250');
  await server.runJobs();
  return { operator, customer };
}

test('a correction and its write-off', async ({ app, server, t, captureScreen }) => {
  await server.setClock(Date.now() - WEEK_MS);
  const { operator, customer } = await createContradiction(server);
  const casesPath = `/operator/customers/${customer.id}/cases`;

  await app.openAs(operator, casesPath);
  await app.getText(t('cases.types.contradicted_payout.title')).click();
  await app.getButton(t('cases.outcomes.debited.action')).waitFor();
  await captureScreen('operator-case-contradiction');

  await app.pressButton(t('cases.outcomes.debited.action'));
  await app.typeText(t('operator.reason.label'), 'The provider sent its receipt.');
  await captureScreen('operator-case-debit');
  await app.pressButton(t('cases.outcomes.debited.confirm'));
  await app.getText(t('cases.statuses.closed')).first().waitFor();

  await server.setClock(Date.now());
  await app.openAs(customer, '/');
  await app.getText(t('home.debt.title')).waitFor();
  await captureScreen('home-correction');

  await app.getText(t('home.debt.title')).click();
  await app.getButton(t('funding.chargeback.repay')).waitFor();
  await captureScreen('funding-correction');

  await app.openAs(operator, casesPath);
  await app.getText(t('cases.types.unpaid_debt.title')).click();
  await app.getButton(t('cases.outcomes.written_off.action')).waitFor();
  await captureScreen('operator-case-debt');

  await app.pressButton(t('cases.outcomes.written_off.action'));
  await app.typeText(t('operator.reason.label'), 'Financial hardship, confirmed by phone.');
  await captureScreen('operator-case-write-off');
});
