import { randomUUID } from 'node:crypto';
import { expect, test } from '../browser/fixtures';
import { submitVerification, waitForSheetToClose } from '../browser/onboardingSteps';

async function approveFirstSubmission(server) {
  const operator = await server.createOperator();
  const { items } = await operator.get('/operator/kyc');
  await operator.post(`/operator/kyc/${items[0].id}/approve`);
}

test('what is typed on Welcome carries into the first transfer', async ({
  app,
  page,
  server,
  t,
}) => {
  test.slow();
  await page.goto('/');
  await app.pressButton('Change the destination');
  await app.selectOption(/^Uganda/);
  await waitForSheetToClose(app);
  await app.typeText('They get in Uganda', '500000');
  await expect(app.getField('You send')).toHaveValue('221.22');

  await app.pressButton('Create account');
  await app.typeText('Email', 'amina@boab.test');
  await app.typeText('Password', randomUUID());
  await app.pressButton('Create account');
  await submitVerification({ app, page, t });
  await expect(app.getField('They get in Uganda')).toHaveValue('500,000');

  await approveFirstSubmission(server);
  await app.pressButton(t('verification.approved.sendMoney'));
  await app.pressButton(t('recipients.provider.mobile_money.label'));
  await app.selectOption(/^MTN/);
  await waitForSheetToClose(app);
  await app.typeText(t('recipients.number.mobile.label'), '0772 418 903');
  await app.typeText(t('recipients.name.label'), 'Sarah Nakato');
  await app.pressButton(t('recipients.form.save'));

  await expect(app.getField('Sarah gets')).toHaveValue('500,000');
  await expect(app.getField('You send')).toHaveValue('221.22');
});
