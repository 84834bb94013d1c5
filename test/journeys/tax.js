import { readFile } from 'node:fs/promises';
import { tradeBitcoinAtAGain } from '../browser/apiSteps';
import { expect, test } from '../browser/fixtures';

test("a trader reads last year's tax report and exports it", async ({ app, page, server }) => {
  await server.setClock('2026-06-20T12:00+10:00');
  const trader = await server.createUser({ balances: { AUD: '25000' } });
  await tradeBitcoinAtAGain(server, trader);
  await server.setClock('2026-07-05T12:00+10:00');

  async function exportFile(name) {
    const download = page.waitForEvent('download');
    await app.pressButton(name);
    return readFile(await (await download).path(), 'utf8');
  }

  await app.openAs(trader, '/markets');
  await app.pressButton(/^Tax report/);
  await expect(app.getText('Nothing to report')).toBeVisible();

  await app.selectOption('2025–2026');
  await expect(app.getText('$1,154.75').first()).toBeVisible();
  await expect(app.getText('$15,295.75')).toBeVisible();

  expect(await exportFile(/^PDF report/)).toContain('<td>$5,265.75</td><td>$5,483.50</td>');
  expect(await exportFile(/^CSV report/)).toMatch(/^\uFEFFDate,[^]+,10030.00,10967.00,937.00,No,/);
  expect(await exportFile(/^CSV for tax software/)).toMatch(
    /^Date,Sent Amount,[^]+\n2026-06-20 02:00:00,0.15000000,BTC,16450.50,AUD,/,
  );
});
