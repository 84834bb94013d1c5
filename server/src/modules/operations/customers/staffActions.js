import { addHours } from 'date-fns/addHours';
import { createCommonError } from '../../../errors.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { queueEmail } from '../../core/emails/service.js';
import { correctAddress } from '../../identity/details/service.js';
import { assertNoConfirmedMatch } from '../../identity/sanctions/reviewService.js';
import {
  correctEmail,
  resetSecondFactor,
  signOutDevices,
} from '../../identity/security/staffService.js';
import { createUserError } from '../../identity/users/errors.js';
import { setFrozenState, setPaymentReviewEnd, withUserLock } from '../../identity/users/service.js';
import { createCustomerError } from './errors.js';
import { getCustomer } from './service.js';

const PAYMENT_REVIEW_HOURS = 24;

/**
 * The actions by their path. `apply(transaction, user, request)` makes the change and sends its
 * email. An impostor could ask for one with `isRecovery`, so it also starts a payment review.
 */
export const STAFF_ACTIONS = {
  freeze: {
    auditAction: 'account_frozen',
    apply: (transaction, user) => setFrozenState(transaction, { userId: user.id, isFrozen: true }),
  },
  unfreeze: { auditAction: 'account_unfrozen', apply: unfreezeAccount },
  'sign-out': { auditAction: 'account_signed_out', isRecovery: true, apply: signOutAccount },
  'correct-email': {
    auditAction: 'account_email_corrected',
    isRecovery: true,
    apply: correctCustomerEmail,
  },
  'correct-address': {
    auditAction: 'account_address_corrected',
    isRecovery: true,
    apply: correctAddress,
  },
  'reset-second-factor': {
    auditAction: 'account_second_factor_reset',
    isRecovery: true,
    apply: resetCustomerSecondFactor,
  },
};

/** A repeat is audited too, so that a second operator's reason is kept. */
export function runStaffAction(context, { auditAction, isRecovery, apply }, request) {
  const { operatorId, customerId, reason } = request;

  return withUserLock(context, customerId, async (transaction, user) => {
    if (!user) throw createCommonError('not_found');
    if (user.closedAt) throw createUserError('account_closed');

    await apply(transaction, user, request);
    if (isRecovery) {
      const endsAt = addHours(transaction.clock.now(), PAYMENT_REVIEW_HOURS);
      await setPaymentReviewEnd(transaction, { userId: user.id, endsAt });
    }
    await recordAuditEntry(transaction, {
      operatorId,
      action: auditAction,
      customerId: user.id,
      details: { reason: reason?.trim() },
    });
    return getCustomer(transaction, user.id);
  });
}

async function unfreezeAccount(transaction, { id: userId }) {
  await assertNoConfirmedMatch(transaction, userId);
  await setFrozenState(transaction, { userId, isFrozen: false });
}

async function signOutAccount(transaction, { id: userId }) {
  await signOutDevices(transaction, { userId });
  const details = { time: transaction.clock.now() };
  await queueEmail(transaction, { userId, type: 'signed_out_by_staff', details });
}

function correctCustomerEmail(transaction, user, { email }) {
  assertCustomerRole(user);
  return correctEmail(transaction, user, email);
}

function resetCustomerSecondFactor(transaction, user) {
  assertCustomerRole(user);
  return resetSecondFactor(transaction, user.id);
}

// Otherwise, one operator could take over the account of another, and approve their own work.
function assertCustomerRole({ role }) {
  if (role !== 'customer') throw createCustomerError('staff_account');
}
