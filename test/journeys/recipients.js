import { createTransfer } from '../browser/apiSteps';
import { expect, test } from '../browser/fixtures';
import { addKenyanRecipient } from '../browser/onboardingSteps';

test('acceptance check 11: deleting the only recipient empties the list and keeps past transfers', async ({
  app,
  server,
  t,
}) => {
  const user = await server.createUser({ balances: { AUD: '200' } });
  await app.openAs(user, '/recipients');
  await expect(app.getText('Add your first recipient')).toBeVisible();

  await addKenyanRecipient({ app, t });
  const [recipient] = (await user.get('/recipients')).items;
  await createTransfer(user, { recipientId: recipient.id, sendAud: '100' });

  await app.pressButton('Details of Grace Wanjiru');
  await expect(app.getText('1 transfer')).toBeVisible();
  await app.pressButton('Edit Grace Wanjiru');
  await app.pressButton('Delete recipient');
  await app.pressButton('Delete');
  await expect(app.getText('Add your first recipient')).toBeVisible();

  await app.pressButton('Back');
  await expect(app.getText('Grace Wanjiru')).toBeVisible();
});
