import { createRejectedCardholder, createSaver } from '../browser/closureUsers';
import { expect, test } from '../browser/fixtures';

async function openCloseAccount(app, user) {
  await app.openAs(user);
  await app.pressButton('Settings');
  await app.pressButton('Close account');
}

async function confirmStep(app, { buttonName, resultTitle }) {
  await app.pressButton(buttonName);
  await app.authenticate();
  await expect(app.getText(resultTitle)).toBeVisible();
}

async function sellAll(app, assetName) {
  await app.pressButton(`Sell all, ${assetName}`);
  await confirmStep(app, { buttonName: 'Confirm', resultTitle: `You sold ${assetName}` });
  await app.pressButton('Done');
}

async function releaseFlaggedTransfer(server) {
  const operator = await server.createOperator();
  const { items } = await operator.get('/operator/transfers?status=flagged');
  await operator.post(`/operator/transfers/${items[0].id}/release`);
  await server.runJobs();
}

async function closeAccount(app) {
  await app.pressButton('Close my account');
  await app.pressButton('Yes, close my account');
  await expect(app.getButton('Create account')).toBeVisible();
}

test('a customer with AUD 4.20, 0.000001 BTC and unpaid interest closes the account', async ({
  app,
  server,
}) => {
  const user = await createSaver(server, { AUD: '4.20', BTC: '0.000001' });
  await openCloseAccount(app, user);
  await expect(app.getText('Unpaid interest')).toBeVisible();

  await app.pressButton('Empty vault');
  await confirmStep(app, { buttonName: 'Move to my wallet', resultTitle: 'Your vault is empty' });
  await app.pressButton('Continue');

  await sellAll(app, 'Ethereum');
  await sellAll(app, 'Bitcoin');

  await app.pressButton('Withdraw to my bank');
  await app.typeText('BSB', '062-000');
  await app.typeText('Account number', '00 123 456');
  await confirmStep(app, {
    buttonName: 'Confirm withdrawal',
    resultTitle: 'Withdrawal under review',
  });
  await app.pressButton('Continue');
  await releaseFlaggedTransfer(server);

  await closeAccount(app);
  await expect(user.get('/me')).rejects.toThrow('returned 401');
});

test('a rejected customer gets a card refund and closes the account', async ({ app, server }) => {
  const user = await createRejectedCardholder(server);
  await openCloseAccount(app, user);

  await app.pressButton('Refund to my card');
  await confirmStep(app, { buttonName: 'Confirm refund', resultTitle: 'Refund requested' });
  await app.pressButton('Continue');
  await server.runJobs();

  await closeAccount(app);
  await expect(user.get('/me')).rejects.toThrow('returned 401');
});
