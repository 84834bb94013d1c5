import { assertPasswordUnchanged, verifyCurrentPassword } from '../passwords/service.js';
import { withSecondFactor } from '../secondFactors/service.js';

/**
 * Calls `action(transaction, user)` under the user's lock, once `currentPassword` and, with a second
 * factor, `code` are correct. So a session alone cannot change how the account is accessed.
 */
export async function withReauthentication(context, { user, fields }, action) {
  const passwordHash = await verifyCurrentPassword(context, user, fields.currentPassword);

  return withSecondFactor(
    context,
    { userId: user.id, code: fields.code },
    async (transaction, lockedUser) => {
      await assertPasswordUnchanged(transaction, lockedUser, passwordHash);
      return action(transaction, lockedUser);
    },
  );
}
