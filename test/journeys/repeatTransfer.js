import { ACCOUNTS, sendToAccount } from '../browser/apiSteps';
import { expect, test } from '../browser/fixtures';
import { completeCheckout } from '../browser/onboardingSteps';
import { confirmCardTransfer, confirmTransfer } from '../browser/sendSteps';

/** Starts counting taps in `page`, and returns a function that reads the count without the biometric. */
async function startTapCount(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    const countTap = ({ target }) => {
      if (target.textContent !== 'Authenticate') window.tapCount += 1;
    };
    window.addEventListener('pointerdown', countTap, { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

test('a repeat send from Home takes three taps and the biometric', async ({
  app,
  page,
  server,
  t,
}) => {
  const user = await server.createUser({ balances: { AUD: '250' } });
  await sendToAccount(user, ACCOUNTS.KE, '100');
  await app.openAs(user);
  const getTapCount = await startTapCount(page);

  await app.pressButton('Send again to Grace Wanjiru');
  await confirmTransfer({ app, t });

  await expect(app.getText('Your money is on its way')).toBeVisible();
  expect(await getTapCount()).toBe(3);
  await app.pressButton('Done');
  await expect(app.getText('$50.00').first()).toBeVisible();
});

test('a repeat of a payout amount from an empty wallet also takes three taps', async ({
  app,
  page,
  server,
  t,
}) => {
  const user = await server.createUser({ balances: { AUD: '100' } });
  const { id: recipientId } = await user.post('/recipients', ACCOUNTS.KE);
  const quote = await user.post('/quotes', { recipientId, receiveAmount: '8038' });
  await user.post('/transfers', { quoteId: quote.id });
  await server.setCurrencyRate('KES', '82');
  await server.runJobs();
  await app.openAs(user);
  const getTapCount = await startTapCount(page);

  await app.pressButton('Send again to Grace Wanjiru');
  const checkoutPage = await confirmCardTransfer({ app, page, t });
  await completeCheckout({ checkoutPage, server }, /^Pay/);

  await expect(app.getText('Money delivered')).toBeVisible();
  await expect(app.getText('KES 8,038')).toBeVisible();
  expect(await getTapCount()).toBe(3);
});
