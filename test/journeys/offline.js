import { ACCOUNTS } from '../browser/apiSteps';
import { expect, test } from '../browser/fixtures';
import { confirmTransfer } from '../browser/sendSteps';

async function openFilledQuote({ app, server }) {
  const user = await server.createUser({ balances: { AUD: '100' } });
  const recipient = await user.post('/recipients', ACCOUNTS.KE);
  await app.openAs(user, `/send?recipientId=${recipient.id}&sendAud=100`);
  await expect(app.getButton('Continue')).toBeEnabled();
  return user;
}

test('sending is disabled offline, and recovers by itself', async ({ app, page, server, t }) => {
  await openFilledQuote({ app, server });

  await app.setOnline(false);
  await expect(app.getText("You're offline").first()).toBeVisible();
  await expect(app.getButton('Continue')).toBeDisabled();
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/quotes')),
    app.typeText('You send', '50'),
  ]);

  await app.setOnline(true);
  await confirmTransfer({ app, t });
  await expect(app.getText('Your money is on its way')).toBeVisible();
  await expect(app.getText("You're offline")).toHaveCount(0);
});

test('a transfer whose response is lost ends on the original transfer', async ({
  app,
  page,
  server,
  t,
}) => {
  const user = await openFilledQuote({ app, server });
  await page.route('**/transfers', async (route) => {
    await route.fetch();
    await app.setOnline(false);
    await route.abort();
  });

  await confirmTransfer({ app, t });
  await expect(app.getText('Checking your transfer')).toBeVisible();
  await app.setOnline(true);

  await expect(app.getText('Your money is on its way')).toBeVisible();
  const { items: transfers } = await user.get('/transfers');
  expect(transfers).toHaveLength(1);
  await expect(app.getText(transfers[0].reference)).toBeVisible();
});

test('a transfer that arrives after Cancel is refused, so a new one is paid once', async ({
  app,
  page,
  server,
  t,
}) => {
  const user = await openFilledQuote({ app, server });
  // The request is held back here, and delivered after the cancellation.
  await page.route('**/transfers', (route) => route.abort('timedout'));
  const delayedRequest = page.waitForRequest('**/transfers');
  await confirmTransfer({ app, t });
  await expect(app.getText("Your transfer hasn't reached us yet")).toBeVisible();
  await app.pressButton('Cancel');
  await expect(app.getText('Cancelled. No money has moved.')).toBeVisible();

  const lateResponse = await page.request.fetch(await delayedRequest);
  await app.restoreRequests();
  await app.pressButton('Confirm');
  await app.authenticate();

  expect(await lateResponse.json()).toMatchObject({ code: 'idempotency_key_cancelled' });
  await expect(app.getText('Your money is on its way')).toBeVisible();
  expect((await user.get('/transfers')).items).toHaveLength(1);
});
