import { grantOperatorRole } from '../../src/modules/users/service.js';
import { TEST_LOGINS } from '../testLogins.js';

export const accountSteps = [{ daysAgo: 100, run: createTestLogins }];

async function createTestLogins({ context, signUp }) {
  for (const login of Object.values(TEST_LOGINS)) await signUp(login);
  await grantOperatorRole(context, TEST_LOGINS.operator.email);
}
