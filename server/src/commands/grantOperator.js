import { grantOperatorRole } from '../modules/identity/users/service.js';
import { runAccountCommand } from './runCommand.js';

await runAccountCommand('operator:grant', async (context, email) => {
  const user = await grantOperatorRole(context, email);
  console.log(`${user.email} is now an operator.`);
});
