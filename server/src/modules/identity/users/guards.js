import { createUserError } from './errors.js';

/**
 * Throws unless `user` may start a money action. The account must be open, not frozen unless
 * `isFrozenAllowed` is true, verified unless `isKycRequired` is false, and not an operator's if
 * `isCustomerOnly` is true.
 */
export function assertCanMoveMoney(user, options = {}) {
  const { isFrozenAllowed = false, isKycRequired = true, isCustomerOnly = false } = options;
  if (user.closedAt) throw createUserError('account_closed');
  if (user.isFrozen && !isFrozenAllowed) throw createUserError('account_frozen');
  if (isCustomerOnly && user.role === 'operator') throw createUserError('customers_only');
  if (isKycRequired && user.kycStatus !== 'approved') {
    throw createUserError('kyc_required', { kycStatus: user.kycStatus });
  }
}

/** A frozen account may be compromised, so its details cannot change either. */
export function assertCanChangeDetails(user, options) {
  assertCanMoveMoney(user, options);
}

export function isUnderPaymentReview({ clock }, { paymentsReviewedUntil }) {
  return paymentsReviewedUntil !== null && clock.now() < paymentsReviewedUntil;
}
