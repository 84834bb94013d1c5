import { readFile } from 'node:fs/promises';
import { ACCOUNTS, sendToAccount } from '../browser/apiSteps';
import { expect, test } from '../browser/fixtures';

test('an operator exports the unreported transfers', async ({ app, page, server }) => {
  await server.setClock('2026-06-01T12:00+10:00');
  const sender = await server.createUser({ legalName: 'Amina Okello', balances: { AUD: '100' } });
  const account = { ...ACCOUNTS.KE, town: 'Kisumu', purpose: 'education' };
  const { reference } = await sendToAccount(sender, account, '100');
  await server.runJobs();
  await app.openAs(await server.createOperator(), '/operator');

  await app.getText('Transfer reports').click();
  await expect(app.getText('Due 15 June 2026')).toBeVisible();
  await app.pressButton('Export transfers');
  await app.pressButton('Create file');
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton(/R-1001/)]);

  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toMatch(
    new RegExp(`${reference},.*,Education,Amina Okello,.*,Grace Wanjiru,Kisumu,`),
  );

  await app.selectOption('To report');
  await expect(app.getText('Nothing to report')).toBeVisible();
});
