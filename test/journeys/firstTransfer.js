import { randomUUID } from 'node:crypto';
import { createAppDriver } from '../browser/appDriver';
import { expect, test } from '../browser/fixtures';
import { addKenyanRecipient, payByCard, submitVerification } from '../browser/onboardingSteps';
import { confirmTransfer } from '../browser/sendSteps';

/** Uses a second browser context, so that the customer's app stays open. */
async function approveInConsole({ browser, server }, legalName) {
  const page = await browser.newPage();
  const operatorApp = await createAppDriver({ page, apiUrl: server.url });
  await operatorApp.openAs(await server.createOperator());

  await operatorApp.getText('Operator console').click();
  await operatorApp.getText('Identity checks').click();
  await operatorApp.getText(legalName).click();
  await operatorApp.pressButton('Approve');
  await operatorApp.selectOption('Electronic check');
  await operatorApp.pressButton('Approve identity');
  await expect(operatorApp.getText('No one is waiting')).toBeVisible();
  await page.close();
}

test('a new user signs up, is verified, funds the wallet and sends money to Kenya', async ({
  app,
  browser,
  page,
  server,
  t,
}) => {
  test.slow();

  await test.step('sign up and submit the verification', async () => {
    await page.goto('/');
    await app.pressButton('Create account');
    await app.typeText('Email', 'amina@boab.test');
    await app.typeText('Password', randomUUID());
    await app.pressButton('Create account');
    await submitVerification({ app, page, t });
  });

  await test.step('an operator approves it', async () => {
    await approveInConsole({ browser, server }, 'Amina Okello');
    await expect(app.getText(t('verification.approved.title'))).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('fund the wallet by card', async () => {
    await app.pressButton('Fund Wallet');
    await payByCard({ app, page, server, t }, '200');
    await app.pressButton('Done');
  });

  await test.step('add a recipient in Kenya', async () => {
    await app.selectTab('Send');
    await addKenyanRecipient({ app, t });
  });

  await test.step('get a quote and confirm it', async () => {
    await app.pressButton(/^Grace Wanjiru/);
    await app.typeText('You send', '100');
    await expect(app.getField('Grace gets')).toHaveValue('8,038');
    await expect(app.getText('Balance $200.00')).toBeVisible();
    await expect(app.getText('−$4.00')).toBeVisible();
    await expect(app.getText('1 AUD = 83.725 KES')).toBeVisible();
    await confirmTransfer({ app, t });
  });

  await test.step('the transfer reaches "Paid out"', async () => {
    await app.pressButton('Track transfer');
    await expect(app.getText('On its way')).toBeVisible();
    await server.runJobs();
    await expect(app.getText('Paid out')).toBeVisible();
  });
});
