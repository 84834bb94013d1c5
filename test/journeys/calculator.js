import { randomUUID } from 'node:crypto';
import { expect, test } from '../browser/fixtures';
import {
  completeCheckout,
  fillMobileRecipient,
  submitVerification,
  waitForSheetToClose,
} from '../browser/onboardingSteps';
import { confirmCardTransfer } from '../browser/sendSteps';

const RECIPIENT = {
  provider: 'MTN MoMo',
  number: '0772 418 903',
  name: 'Sarah Nakato',
  town: 'Kampala',
};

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
  await fillMobileRecipient({ app, t }, RECIPIENT);
  await app.pressButton(t('recipients.form.save'));

  await expect(app.getField('Sarah gets')).toHaveValue('500,000');
  await expect(app.getField('You send')).toHaveValue('221.22');

  const checkoutPage = await confirmCardTransfer({ app, page, t });
  await completeCheckout({ checkoutPage, server }, /^Pay/);
  await expect(app.getText(t('schedules.offer.title'))).toBeVisible();
});
