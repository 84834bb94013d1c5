import { expect, test } from '../browser/fixtures';

test('a customer reports a problem, staff reply and the customer reads it', async ({
  app,
  server,
}) => {
  const customer = await server.createUser({ balances: { AUD: '500' } });
  const { id: fundingId } = await customer.post('/fundings', { amountAud: '200' });

  await app.openAs(customer, `/fundings/${fundingId}`);
  await app.getText('Report a problem').click();
  await app.typeText('What went wrong?', 'My bank shows this payment twice.');
  await app.pressButton('Send report');
  await expect(app.getText("We've received your report")).toBeVisible();

  await app.openAs(await server.createOperator(), '/operator');
  await app.getText('Customer requests').click();
  await app.getText('Problem report').click();
  await expect(app.getText('My bank shows this payment twice.')).toBeVisible();
  await app.typeText('Reply to the customer', 'One is a hold that your bank will release.');
  await app.pressButton('Send reply');
  await expect(app.getText('Replied')).toBeVisible();

  await app.openAs(customer, '/notifications');
  await app.getText('Boab replied').click();
  await expect(app.getText('One is a hold that your bank will release.')).toBeVisible();
});
