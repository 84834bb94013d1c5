import { createCommonError } from '../../../errors.js';
import { formatAmount } from '../../../utils/amounts.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { listBalances } from '../../core/ledger/balances.js';
import { findLatestSubmission } from '../../identity/kyc/service.js';
import { assertNoConfirmedMatch } from '../../identity/sanctions/reviewService.js';
import { createUserError } from '../../identity/users/errors.js';
import { formatUser } from '../../identity/users/responses.js';
import { findUser, setFrozenState, withUserLock } from '../../identity/users/service.js';
import { getRecentUsage } from '../../sending/transfers/limits.js';
import { listWallets } from '../../views/wallets/service.js';
import { createCustomerError } from './errors.js';
import { formatVaultBalances } from './responses.js';

export async function getCustomer(context, customerId) {
  const user = await findUser(context, customerId);
  if (!user) throw createCommonError('not_found');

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
  };
}

export function freezeCustomer(context, request) {
  return changeFrozenState(context, { ...request, isFrozen: true, action: 'account_frozen' });
}

export function unfreezeCustomer(context, request) {
  return changeFrozenState(context, { ...request, isFrozen: false, action: 'account_unfrozen' });
}

/** A repeat succeeds and is audited too, so that a second operator's reason is kept. */
function changeFrozenState(context, { operatorId, customerId, reason, isFrozen, action }) {
  return withUserLock(context, customerId, async (transaction, user) => {
    if (!user) throw createCommonError('not_found');
    if (user.id === operatorId) throw createCustomerError('own_account');
    if (user.closedAt) throw createUserError('account_closed');
    if (!isFrozen) await assertNoConfirmedMatch(transaction, user.id);

    await setFrozenState(transaction, { userId: user.id, isFrozen });
    const details = { reason: reason?.trim() };
    await recordAuditEntry(transaction, { operatorId, action, customerId: user.id, details });
    return getCustomer(transaction, user.id);
  });
}
