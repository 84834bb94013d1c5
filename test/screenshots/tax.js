import { readFile } from 'node:fs/promises';
import { placeTrade, tradeBitcoinAtAGain } from '../browser/apiSteps';
import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

test('tax report', async ({ app, page, server, t, language, captureScreen }) => {
  await server.setClock('2026-06-20T12:00+10:00');
  await server.runJobs();
  const user = await server.createUser({ balances: { AUD: '35000' } });
  await placeTrade(user, { base: 'ETH', side: 'buy', baseAmount: '1' });
  await user.post('/vault/deposits', { asset: 'ETH', amount: '0.8' });
  await server.setClock('2026-07-05T12:00+10:00');
  await tradeBitcoinAtAGain(server, user);
  await placeTrade(user, { base: 'ETH', quote: 'USDT', side: 'sell', baseAmount: '0.12345678' });

  await app.openAs(user, '/tax');
  await app.getText(t('tax.disposals')).waitFor();
  await captureScreen('tax-report-filled');

  const download = page.waitForEvent('download');
  await app.getText(t('tax.exports.pdf.title')).click();
  const documentPage = await page.context().newPage();
  await documentPage.setViewportSize({ width: 794, height: 1123 });
  await documentPage.setContent(await readFile(await (await download).path(), 'utf8'));
  await documentPage.screenshot({ path: `screenshots/${language}-light/tax-report-document.png` });
  await documentPage.close();

  await app.selectOption('2025–2026');
  await app.getText(t('tax.emptyTitle')).waitFor();
  await captureScreen('tax-report-empty');

  const screen = { user, name: 'tax-report', path: '/tax', apiPath: '/capital-gains/2027' };
  await captureQueryStates({ app, t, captureScreen }, screen);
});
