import { createUserError } from './errors.js';

/**
 * Throws unless `user` may start a money action. The account must be open and not frozen, verified
 * unless `isKycRequired` is false, and not an operator's if `isCustomerOnly` is true.
 */
export function assertCanMoveMoney(user, { isKycRequired = true, isCustomerOnly = false } = {}) {
  if (user.closedAt) throw createUserError('account_closed');
  if (user.isFrozen) throw createUserError('account_frozen');
  if (isCustomerOnly && user.role === 'operator') throw createUserError('customers_only');
  if (isKycRequired && user.kycStatus !== 'approved') {
    throw createUserError('kyc_required', { kycStatus: user.kycStatus });
  }
}
