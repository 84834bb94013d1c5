import { normalizeIdentifier } from '../../../utils/text.js';
import { normalizeHandle } from '../../identity/users/identifiers.js';
import { selectUser } from '../../identity/users/repository.js';
import { createPayeeError } from './errors.js';
import { selectUserByIdentifier } from './repository.js';

/** Returns the user whom `senderId` can pay at `identifier`, a typed handle or wallet ID. */
export async function getPayee(context, { senderId, identifier }) {
  const user = await selectUserByIdentifier(context, {
    handle: normalizeHandle(identifier),
    walletId: normalizeIdentifier(identifier),
  });
  if (user?.id === senderId) throw createPayeeError('payee_is_sender');
  if (!user || !canReceiveMoney(user)) throw createPayeeError('payee_not_found');
  return user;
}

export function canReceiveMoney(user) {
  return user.kycStatus === 'approved' && !user.closedAt;
}

export async function assertPayeeAvailable(context, userId) {
  if (!canReceiveMoney(await selectUser(context, userId))) {
    throw createPayeeError('payee_unavailable');
  }
}
