import { ACCOUNTS, sendToAccount } from '../browser/apiSteps';
import { expect, test } from '../browser/fixtures';

test("staff resolve five ordinary calls from the customer's page", async ({ app, server }) => {
  const customer = await server.createUser({ balances: { AUD: '1000' } });
  await sendToAccount(customer, ACCOUNTS.KE, '100');
  await server.runJobs();
  await server.setPayoutOutcome('pending');
  await sendToAccount(customer, ACCOUNTS.GH, '250');
  await server.runJobs();
  await sendToAccount(customer, ACCOUNTS.SN, '80');
  const funding = await customer.post('/fundings', { amountAud: '777' });
  await server.setFundingOutcome(funding.id, 'succeeded');

  async function confirmWithReason(reason, label) {
    await app.typeText('Reason', reason);
    await app.pressButton(label);
  }

  await app.openAs(await server.createOperator(), `/operator/customers/${customer.id}`);
  await expect(app.getText('$570.00')).toBeVisible();

  await test.step('my transfer is stuck', async () => {
    await app.getText('Kwame Mensah').click();
    await app.pressButton('Re-check with provider');
    await expect(app.getText('The payout is still in progress')).toBeVisible();
    await app.pressButton('Refund');
    await confirmWithReason('The provider confirmed that it will not pay.', 'Refund transfer');
    await expect(app.getText('Refunded to the wallet')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getText('$820.00')).toBeVisible();
  });

  await test.step('I was charged but not credited', async () => {
    await app.getText('+$777.00').click();
    await app.pressButton('Re-check with processor');
    await expect(app.getText('The card was charged $777.00.')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getText('$1,597.00')).toBeVisible();
  });

  await test.step('I sent it to the wrong person, and it has not left', async () => {
    await app.getText('Moussa Diop').click();
    await app.getText('Sent to the wrong person?').click();
    await confirmWithReason('She chose the wrong Moussa.', 'Recall transfer');
    await expect(app.getText('Transfer cancelled and refunded')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getText('$1,677.00')).toBeVisible();
  });

  await test.step('I sent it to the wrong person, and it has been paid', async () => {
    await app.getText('Grace Wanjiru').click();
    await app.getText('Sent to the wrong person?').click();
    await confirmWithReason('One digit was wrong.', 'Recall transfer');
    await expect(app.getText('Recall case opened')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getText('Transfer recall')).toBeVisible();
    expect((await customer.get('/cases')).items).toMatchObject([
      { type: 'recall', status: 'open' },
    ]);
  });

  await test.step('I moved house', async () => {
    await app.pressButton('Actions');
    await app.getText('Correct address').click();
    await app.typeText('Street address', '7/42 Hopkins Street');
    await app.typeText('Suburb', 'Footscray');
    await app.typeText('Postcode', '3011');
    await app.getControl('button', /^State/).click();
    await app.getControl('radio', /^VIC/).click();
    await confirmWithReason('Moved last week.', 'Save address');
    await expect(app.getText(/Footscray VIC 3011/)).toBeVisible();
  });

  await test.step('I lost my phone', async () => {
    await app.pressButton('Actions');
    await app.getText('Sign out all devices').click();
    await confirmWithReason('Left on a tram.', 'Sign out');
    await app.selectOption('Devices');
    await expect(app.getText('Not signed in anywhere')).toBeVisible();
    await expect(customer.get('/me')).rejects.toThrow('401');
  });
});
