import { expect, test } from '../browser/fixtures';

test('a saver deposits, is paid interest and withdraws everything', async ({ app, server }) => {
  await server.setClock('2026-06-01T12:00+10:00');
  const saver = await server.createUser({ balances: { ETH: '1' } });
  await app.openAs(saver);

  await app.selectTab('Vault');
  await app.pressButton('Deposit');
  await app.pressButton('Max');
  await expect(app.getText('+0.00328767 ETH')).toBeVisible();
  await app.pressButton('Deposit ETH');
  await app.pressButton('Done');
  await expect(app.getText('1 ETH · 4.00%')).toBeVisible();

  await server.setClock('2026-07-01T09:00+10:00');
  await server.runJobs();
  await app.openAs(saver, '/vault');
  await expect(app.getText('June 2026 · $16.43')).toBeVisible();
  await expect(app.getText('+0.003287 ETH')).toBeVisible();

  await app.pressButton('Withdraw');
  await app.pressButton('Max');
  await app.pressButton('Withdraw ETH');
  await expect(app.getText("It's back in your wallet")).toBeVisible();
  expect((await saver.get('/wallets')).items).toContainEqual(
    expect.objectContaining({ currency: 'ETH', available: '1.00328767' }),
  );
});
