import { grantOperatorRole } from '../modules/identity/users/service.js';
import { runCommand } from './runCommand.js';

await runCommand(async (context) => {
  const emails = process.argv.slice(2);
  if (emails.length !== 1) throw new Error('Usage: npm run operator:grant -- <email>');

  const user = await grantOperatorRole(context, emails[0]);
  console.log(`${user.email} is now an operator.`);
});
