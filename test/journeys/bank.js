import { expect, test } from '../browser/fixtures';

test("a customer deposits from the fake bank's page, and finds the deposit", async ({
  app,
  server,
  context,
}) => {
  const user = await server.createUser();
  await app.openAs(user);
  await app.pressButton('Fund Wallet');
  await app.selectOption('Bank transfer');
  const paymentReference = await app.getText(/^BOAB \d{4}/).textContent();

  const bankPage = await context.newPage();
  await bankPage.goto(`${server.url}/dev/bank`);
  await bankPage.getByLabel('From').fill('A OKELLO');
  await bankPage.getByLabel('Amount in AUD').fill('75000');
  await bankPage.getByLabel('Reference').fill(paymentReference);
  await bankPage.getByRole('button', { name: 'Pay now' }).click();
  await bankPage.getByRole('button', { name: 'Report it again' }).click();
  await bankPage.close();
  await server.runJobs();

  await app.openAs(user, '/activity');
  await app.typeText('Search activity', '75,000');
  await app.getText('Bank deposit').click();
  await expect(app.getText('A OKELLO')).toBeVisible();
  expect((await user.get('/home')).audAvailable).toBe('75000.00');
});

test('an operator assigns a deposit that has no reference', async ({ app, server }) => {
  const user = await server.createUser();
  await server.addBankCredit({
    amountAud: '500',
    payerName: 'OKELLO AMINA',
    paymentReference: 'savings',
  });
  await server.runJobs();
  await app.openAs(await server.createOperator(), '/operator/queues/bank_deposits');

  await app.getText('Unmatched deposit').click();
  await app.pressButton('Assign');
  await app.getText('Amina Okello').click();
  await app.typeText('Reason', 'She sent her bank receipt');
  await app.pressButton('Credit wallet');

  await expect(app.getText('Assigned to a customer')).toBeVisible();
  expect((await user.get('/home')).audAvailable).toBe('500.00');
});

test('a second withdrawal goes to the remembered account without a review', async ({
  app,
  server,
}) => {
  const user = await server.createUser({ balances: { AUD: '80500' } });
  const operator = await server.createOperator();
  await app.openAs(user);

  await app.pressButton('Withdraw');
  await app.typeText('You withdraw', '80000');
  await app.typeText('BSB', '062-000');
  await app.typeText('Account number', '00 123 456');
  await app.pressButton('Confirm withdrawal');
  await app.authenticate();
  await expect(app.getText('Withdrawal under review')).toBeVisible();
  await app.pressButton('Done');

  const { items } = await operator.get('/operator/transfers?status=flagged');
  await operator.post(`/operator/transfers/${items[0].id}/release`);
  await server.runJobs();

  await app.pressButton('Withdraw');
  await app.pressButton('Max');
  await app.pressButton('Confirm withdrawal');
  await app.authenticate();
  await expect(app.getText('Withdrawal on its way')).toBeVisible();
  expect((await user.get('/home')).audAvailable).toBe('0.00');
});
