import { normalizeIdentifier } from '../../../utils/text.js';
import { normalizeHandle } from '../../identity/users/identifiers.js';
import { findUser, findUserByIdentifier } from '../../identity/users/service.js';
import { createPayeeError } from './errors.js';

const USER_ID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/** Returns the user whom `senderId` can pay at `identifier`, a handle, wallet ID or user ID. */
export async function getPayee(context, { senderId, identifier }) {
  const user = await findIdentifiedUser(context, identifier);
  if (user?.id === senderId) throw createPayeeError('payee_is_sender');
  if (!user || !canReceiveMoney(user)) throw createPayeeError('payee_not_found');
  return user;
}

function findIdentifiedUser(context, identifier) {
  if (USER_ID_PATTERN.test(identifier)) return findUser(context, identifier);
  return findUserByIdentifier(context, {
    handle: normalizeHandle(identifier),
    walletId: normalizeIdentifier(identifier),
  });
}

export function canReceiveMoney(user) {
  return user.kycStatus === 'approved' && !user.closedAt;
}

export async function assertPayeeAvailable(context, userId) {
  if (!canReceiveMoney(await findUser(context, userId))) {
    throw createPayeeError('payee_unavailable');
  }
}
