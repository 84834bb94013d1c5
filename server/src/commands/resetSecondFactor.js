import { resetSecondFactor } from '../modules/identity/security/staffService.js';
import { getOpenUser, withUserLock } from '../modules/identity/users/service.js';
import { runAccountCommand } from './runCommand.js';

await runAccountCommand('second-factor:reset', async (context, email) => {
  const user = await getOpenUser(context, email);
  await withUserLock(context, user.id, (transaction) => resetSecondFactor(transaction, user.id));
  console.log(`${user.email} is signed out, and has no second factor.`);
});
