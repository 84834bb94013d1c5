import { expect, test } from '../browser/fixtures';
import { confirmTransfer } from '../browser/sendSteps';

test('a user pays a handle, and its owner sees the money in Receive', async ({
  app,
  server,
  t,
}) => {
  const sender = await server.createUser({ balances: { AUD: '200' } });
  const payee = await server.createUser({ handle: 'kofi', legalName: 'Kofi Boateng' });
  await app.openAs(sender);

  await app.selectTab('Send');
  await app.pressButton('Send to a Boab user');
  await app.typeText('Handle or wallet ID', ' @Kofi');
  await app.pressButton('Continue');
  await expect(app.getText('Kofi B.')).toBeVisible();
  await app.typeText('Kofi gets', '50');
  await expect(app.getField('You send')).toHaveValue('53.54');
  await confirmTransfer({ app, t });
  await expect(app.getText('Money delivered')).toBeVisible();

  await app.openAs(payee);
  await app.pressButton('Receive');
  await app.pressButton(/^Amina O\..*@/);
  await expect(app.getText('from Amina O.')).toBeVisible();
  await expect(app.getText('+$50.00')).toBeVisible();
});

test('the shared payment link opens Send for its owner', async ({ app, page, server }) => {
  await app.openAs(await server.createUser({ legalName: 'Kofi Boateng' }), '/receive');
  await app.pressButton('Share my details');
  const sharedText = await page.getByText(/^Pay me on Boab/).textContent();
  const [, linkPath] = sharedText.split('boab://');

  await app.openAs(await server.createUser(), `/${linkPath}`);

  await expect(app.getField('Kofi gets')).toBeVisible();
});
