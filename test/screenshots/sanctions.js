import { ACCOUNTS, sendToAccount } from '../browser/apiSteps';
import { test } from '../browser/fixtures';

test('sanctions cases', async ({ app, server, t, captureScreen }) => {
  const operator = await server.createOperator();
  const sender = await server.createUser({ balances: { AUD: '500' } });
  await sendToAccount(sender, { ...ACCOUNTS.KE, name: 'Zoltan Marzipanov' }, '400');

  await app.openAs(operator, '/operator');
  await app.getText(t('operator.queues.frozen_assets')).waitFor();
  await captureScreen('operator-sanctions-console');

  await app.typeText(t('operator.search.label'), 'marzipanov');
  await app.getText('Amina Okello').waitFor();
  await captureScreen('operator-search-recipient');
  await app.pressButton(t('common.clearSearch'));

  await app.getText(t('operator.queues.sanctions')).click();
  await app.getText(t('cases.types.sanctions_match.title')).click();
  await app.getText('Zoltan Ferenc Marzipanov').waitFor();
  await captureScreen('operator-sanctions-match');

  await app.pressButton(t('cases.outcomes.confirmed.action'));
  await captureScreen('operator-sanctions-confirm');
});
