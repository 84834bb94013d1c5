import { ACCOUNTS } from '../browser/apiSteps';
import { expect, test } from '../browser/fixtures';
import { confirmCardTransfer, confirmTransfer } from '../browser/sendSteps';

async function openQuote({ app, server }, balances) {
  const user = await server.createUser({ balances });
  const recipient = await user.post('/recipients', ACCOUNTS.KE);
  await app.openAs(user, `/send?recipientId=${recipient.id}&sendAud=300`);
  return user;
}

test('a holding pays a transfer with a reference, which the recipient tracks', async ({
  app,
  page,
  server,
  t,
}) => {
  const user = await openQuote({ app, server }, { AUD: '50', USDT: '462.42' });

  await app.pressButton('Pay another way');
  await app.selectOption(/^Tether/);
  await app.pressButton(/^Add a reference/);
  await app.typeText('Payment reference', 'ADM 4417');
  await app.pressButton('Done');
  await confirmTransfer({ app, t });
  await app.pressButton('Track transfer');

  await expect(app.getText('ADM 4417')).toBeVisible();
  await expect(app.getText('200.60180542 USDT')).toBeVisible();

  await server.runJobs();
  await page.goto((await user.get('/transfers')).items[0].trackingUrl);
  await expect(app.getText('It has arrived')).toBeVisible();
});

test('the sender cancels a transfer before paying its card part', async ({
  app,
  page,
  server,
  t,
}) => {
  await openQuote({ app, server }, { AUD: '50' });
  await app.pressButton('Pay another way');
  await app.selectOption(/^Wallet and card/);
  await (await confirmCardTransfer({ app, page, t })).close();

  await app.pressButton('Cancel transfer');
  await app.pressButton('Yes, cancel it');
  await app.pressButton('Done');

  await expect(app.getText(/^Cancelled ·/).first()).toBeVisible();
  await expect(app.getText('$50.00').first()).toBeVisible();
});
