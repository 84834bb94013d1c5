import { randomUUID } from 'node:crypto';
import { formatAmount, ZERO } from '../../../utils/amounts.js';
import { deleteOpenAlerts } from '../../automation/alerts/service.js';
import { endSchedulesAtClosure } from '../../automation/schedules/service.js';
import { recordActivities } from '../../core/activity/service.js';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { getBalance } from '../../core/ledger/balances.js';
import { postToLedger } from '../../core/ledger/postings.js';
import { refundToCards } from '../../funding/refunds/service.js';
import { withdrawVerification } from '../../identity/kyc/service.js';
import { runMoneyAction } from '../../identity/moneyActions/service.js';
import { endUserSessions } from '../../identity/sessions/service.js';
import { assertCanMoveMoney } from '../../identity/users/guards.js';
import { closeUser, withUserLock } from '../../identity/users/service.js';
import { emptyVault } from '../../saving/vault/service.js';
import { createWithdrawal, normalizeOwnBankAccount } from '../../sending/withdrawals/service.js';
import { recordHoldingEvents } from '../../trading/holdings/service.js';
import { listBlockers } from './blockers.js';
import { createBlockedError, createClosureError } from './errors.js';
import { formatBlocker } from './responses.js';

export function getClosure(context, userId) {
  return withUserLock(context, userId, describeClosure);
}

/** A transfer to this user takes the same lock, so it either blocks the closure or is refused. */
export async function closeAccount(context, userId) {
  await withUserLock(context, userId, async (transaction, user) => {
    assertNoBlockers(await listBlockers(transaction, user));
    await closeUser(transaction, userId);
    await withdrawVerification(transaction, user);
    await endSchedulesAtClosure(transaction, userId);
    await deleteOpenAlerts(transaction, userId);
    // A push token is deleted with its session.
    await endUserSessions(transaction, { userId, reason: 'account_closed' });
  });
}

/** Sends the whole AUD balance to the user's bank account, once it is the only blocker. */
export function withdrawClosingBalance(context, attempt, { amountAud, ...bankAccount }) {
  return runMoneyAction(
    context,
    { ...attempt, isKycRequired: false },
    async (transaction, user) => {
      const blockers = await listBlockers(transaction, user);
      const audBlocker = blockers.find(({ type }) => type === 'aud_balance');
      // A customer who can neither be verified nor refunded has no other way to get their money.
      const isLastResort = user.kycStatus === 'rejected' && audBlocker?.action === 'retry_refund';
      assertCanMoveMoney(user, { isKycRequired: !isLastResort });

      const account = normalizeOwnBankAccount(bankAccount);
      assertNoBlockers(blockers.filter((blocker) => blocker !== audBlocker));
      if (!audBlocker) throw createClosureError('no_aud_balance');
      assertConfirmedAmount(audBlocker.amount, amountAud);

      return createWithdrawal(transaction, user, {
        account,
        sendAud: audBlocker.amount,
        isClosing: true,
      });
    },
  );
}

/** Returns the AUD balance of an unverified user to the cards that paid it in. */
export function refundClosingBalance(context, attempt, { amountAud: confirmedAud } = {}) {
  return runClosureStep(context, attempt, async (transaction, { id: userId, kycStatus }) => {
    if (kycStatus === 'approved') throw createClosureError('closing_withdrawal_required');

    const amountAud = await getBalance(transaction, getAvailableAccount(userId), 'AUD');
    if (amountAud.eq(ZERO)) throw createClosureError('no_aud_balance');
    assertConfirmedAmount(amountAud, confirmedAud);
    await refundToCards(transaction, { userId, amountAud });
  });
}

export function closeVault(context, attempt) {
  return runClosureStep(context, attempt, (transaction, user) => emptyVault(transaction, user.id));
}

/** Forfeits every holding that is worth under one cent at the latest price. */
export function forfeitHoldings(context, attempt) {
  return runClosureStep(context, attempt, async (transaction, user) => {
    const blockers = await listBlockers(transaction, user);
    const holdings = blockers.filter(({ action }) => action === 'forfeit');
    if (holdings.length === 0) throw createClosureError('nothing_to_forfeit');

    for (const holding of holdings) await forfeitHolding(transaction, user.id, holding);
  });
}

/** Runs `clearBlockers(transaction, user)` as a money action that returns the remaining blockers. */
function runClosureStep(context, attempt, clearBlockers) {
  return runMoneyAction(
    context,
    { ...attempt, isKycRequired: false },
    async (transaction, user) => {
      await clearBlockers(transaction, user);
      return describeClosure(transaction, user);
    },
  );
}

async function describeClosure(transaction, user) {
  const blockers = await listBlockers(transaction, user);
  return { canClose: blockers.length === 0, blockers: blockers.map(formatBlocker) };
}

async function forfeitHolding(context, userId, { currency, amount, valueAud }) {
  const id = randomUUID();
  const accounts = { from: getAvailableAccount(userId), to: PLATFORM_ACCOUNTS.forfeiture };
  await postToLedger(context, [
    { type: 'forfeiture', referenceId: id, movements: [{ ...accounts, currency, amount }] },
  ]);
  await recordHoldingEvents(context, [
    { userId, asset: currency, type: 'forfeiture', resourceId: id, amount: amount.neg(), valueAud },
  ]);
  await recordActivities(context, [
    { userId, type: 'forfeiture', direction: 'out', resourceId: id, currency, amount, valueAud },
  ]);
}

function assertNoBlockers(blockers) {
  if (blockers.length > 0) throw createBlockedError(blockers.map(formatBlocker));
}

function assertConfirmedAmount(balanceAud, confirmedAud) {
  if (confirmedAud === undefined || balanceAud.eq(confirmedAud)) return;
  throw createClosureError('balance_changed', { balanceAud: formatAmount(balanceAud, 'AUD') });
}
