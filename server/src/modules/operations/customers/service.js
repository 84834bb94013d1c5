import { toSinglePage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { selectBalances } from '../../core/ledger/repository.js';
import { formatAmount } from '../../../utils/amounts.js';
import { insertAuditEntry } from '../../core/audit/repository.js';
import { selectLatestSubmission } from '../../identity/kyc/repository.js';
import { getRecentUsage } from '../../sending/transfers/limits.js';
import { formatOperatorTransfer } from '../../sending/transfers/responses.js';
import { createUserError } from '../../identity/users/errors.js';
import { selectUser } from '../../identity/users/repository.js';
import { formatUser } from '../../identity/users/responses.js';
import { withUserLock } from '../../identity/users/service.js';
import { listWallets } from '../../views/wallets/service.js';
import { createCustomerError } from './errors.js';
import { selectMatchingUsers, selectTransferByReference, updateFrozenState } from './repository.js';
import { formatCustomerMatch, formatVaultBalances } from './responses.js';
import { parseSearchTerms } from './searchTerms.js';

export async function searchCustomers(context, query) {
  const terms = parseSearchTerms(query);
  const users = await selectMatchingUsers(context, terms);
  const transfer = await selectTransferByReference(context, terms.reference);

  return {
    ...toSinglePage(users.map(formatCustomerMatch)),
    transfer: transfer && formatOperatorTransfer(transfer, context.clock.now()),
  };
}

export async function getCustomer(context, customerId) {
  const user = await selectUser(context, customerId);
  if (!user) throw createCommonError('not_found');

  const submission = await selectLatestSubmission(context, user.id);
  const wallets = await listWallets(context, user.id);
  const balances = await selectBalances(context, user.id);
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
  return setFrozenState(context, { ...request, isFrozen: true, action: 'account_frozen' });
}

export function unfreezeCustomer(context, request) {
  return setFrozenState(context, { ...request, isFrozen: false, action: 'account_unfrozen' });
}

/** A repeat succeeds and is audited too, so that a second operator's reason is kept. */
function setFrozenState(context, { operatorId, customerId, reason, isFrozen, action }) {
  return withUserLock(context, customerId, async (transaction, user) => {
    if (!user) throw createCommonError('not_found');
    if (user.id === operatorId) throw createCustomerError('own_account');
    if (user.closedAt) throw createUserError('account_closed');

    await updateFrozenState(transaction, { userId: user.id, isFrozen });
    const details = { reason: reason?.trim() };
    await insertAuditEntry(transaction, { operatorId, action, customerId: user.id, details });
    return getCustomer(transaction, user.id);
  });
}
