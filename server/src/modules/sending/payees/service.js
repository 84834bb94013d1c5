import { normalizeIdentifier } from '../../../utils/text.js';
import { normalizeHandle } from '../../identity/users/identifiers.js';
import { findUser, findUserByIdentifier } from '../../identity/users/service.js';
import { createPayeeError } from './errors.js';

/** Returns the user whom `senderId` can pay at `identifier`, a typed handle or wallet ID. */
export async function getPayee(context, { senderId, identifier }) {
  const user = await findUserByIdentifier(context, {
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
  if (!canReceiveMoney(await findUser(context, userId))) {
    throw createPayeeError('payee_unavailable');
  }
}
