import { revokeOperatorRole } from '../modules/identity/users/service.js';
import { runAccountCommand } from './runCommand.js';

await runAccountCommand('operator:revoke', async (context, email) => {
  const user = await revokeOperatorRole(context, email);
  console.log(`${user.email} is no longer an operator.`);
});
