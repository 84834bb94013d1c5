import { createCommonError } from '../../../errors.js';
import { formatAmount } from '../../../utils/amounts.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { listBalances } from '../../core/ledger/balances.js';
import { getContactHistory } from '../../identity/details/service.js';
import { findIdentity, findLatestSubmission } from '../../identity/kyc/service.js';
import { findActiveFactor } from '../../identity/secondFactors/service.js';
import { isUnderPaymentReview } from '../../identity/users/guards.js';
import { formatUser } from '../../identity/users/responses.js';
import { findUser } from '../../identity/users/service.js';
import { getRecentUsage } from '../../sending/transfers/limits.js';
import { listWallets } from '../../views/wallets/service.js';
import { listOpenCustomerCases } from '../cases/service.js';
import { formatVaultBalances } from './responses.js';

export async function getCustomer(context, customerId) {
  const user = await loadCustomer(context, customerId);
  const submission = await findLatestSubmission(context, user.id);
  const wallets = await listWallets(context, user.id);
  const balances = await listBalances(context, user.id);
  const { remainingLimitAud } = await getRecentUsage(context, user.id);
  return {
    id: user.id,
    user: formatUser(user),
    closedAt: user.closedAt,
    kycSubmissionId: submission?.id ?? null,
    wallets: wallets.items,
    vaultBalances: formatVaultBalances(balances),
    remainingLimitAud: formatAmount(remainingLimitAud, 'AUD'),
    hasSecondFactor: Boolean(await findActiveFactor(context, user.id)),
    paymentsReviewedUntil: isUnderPaymentReview(context, user) ? user.paymentsReviewedUntil : null,
    openCases: await listOpenCustomerCases(context, user.id),
  };
}

/** Returns what identifies a caller, and audits the view. */
export async function viewIdentity(context, { operatorId, customerId }) {
  const user = await loadCustomer(context, customerId);
  const identity = await findIdentity(context, user.id);
  const { phone, addressHistory } = await getContactHistory(context, user.id);

  await recordAuditEntry(context, {
    operatorId,
    action: 'kyc_viewed',
    customerId: user.id,
    resourceId: identity?.submissionId,
  });
  return { dob: identity?.dob ?? null, address: identity?.address ?? null, phone, addressHistory };
}

export async function loadCustomer(context, customerId) {
  const user = await findUser(context, customerId);
  if (!user) throw createCommonError('not_found');
  return user;
}
