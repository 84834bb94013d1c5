import { ACCOUNTS, sendToAccount } from '../browser/apiSteps';
import { expect, test } from '../browser/fixtures';

test('a repeat send from Home takes three taps and the biometric', async ({ app, server }) => {
  const user = await server.createUser({ balances: { AUD: '250' } });
  await sendToAccount(user, ACCOUNTS.KE, '100');
  await app.openAs(user);

  await app.pressButton('Send again to Grace Wanjiru');
  await app.pressButton('Continue');
  await app.pressButton('Confirm');
  await app.authenticate();

  await expect(app.getText('Grace will get KES 8,038.')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getText('$50.00').first()).toBeVisible();
});
