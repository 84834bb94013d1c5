import { ACCOUNTS } from '../browser/apiSteps';
import { expect, test } from '../browser/fixtures';
import { waitForSheetToClose } from '../browser/onboardingSteps';

test('a weekly transfer is scheduled, runs on its day and is paused', async ({ app, server }) => {
  await server.setClock(Date.now());
  const user = await server.createUser({ balances: { AUD: '500' } });
  const recipient = await user.post('/recipients', ACCOUNTS.KE);
  await app.openAs(user, `/send?recipientId=${recipient.id}&sendAud=100`);

  await app.pressButton(/^Send once, now/);
  await app.selectOption(/^Send every week/);
  await waitForSheetToClose(app);
  await app.pressButton('Schedule transfer');
  await app.authenticate();
  await app.pressButton('Done');
  await expect(app.getText('Due tomorrow · Weekly')).toBeVisible();

  await server.setClock((await user.get('/home')).nextSchedule.nextRunAt);
  await server.runJobs();
  expect(await user.get('/home')).toMatchObject({ audAvailable: '400.00' });

  await app.pressButton(/^Grace Wanjiru.*Weekly/);
  await app.pressButton(/^Grace Wanjiru.*Weekly/);
  await expect(app.getText('Transfer made')).toBeVisible();
  await app.pressButton('Pause');
  await expect(app.getButton('Resume')).toBeVisible();
});
