import { test } from '../browser/fixtures';
import { createOperatorCases } from '../browser/operatorCases';

test('a stuck payout case', async ({ app, server, t, captureScreen }) => {
  const { operator, customer } = await createOperatorCases(server);
  await server.setPayoutOutcome('timeout');
  await server.runJobs();

  await app.openAs(operator, `/operator/customers/${customer.id}/cases`);
  await app.getText(t('cases.types.stuck_payout.title')).waitFor();
  await captureScreen('operator-customer-cases');

  await app.getText(t('cases.types.stuck_payout.title')).click();
  await app.pressButton(t('customer.note.action'));
  await app.typeText(t('customer.records.note'), 'Called the provider: they are looking for it.');
  await captureScreen('operator-case-note');

  await app.pressButton(t('customer.note.confirm'));
  await app.getText(/priya@boab\.test/).waitFor();
  await captureScreen('operator-case-open');

  await app.pressButton(t('cases.outcomes.refunded.action'));
  await app.typeText(t('operator.reason.label'), 'The provider has cancelled the payout.');
  await captureScreen('operator-case-refund');

  await app.pressButton(t('cases.outcomes.refunded.confirm'));
  await app.getText(t('cases.statuses.closed')).first().waitFor();
  await captureScreen('operator-case-closed');
});
