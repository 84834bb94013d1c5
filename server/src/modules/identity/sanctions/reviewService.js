import { recordAuditEntry } from '../../core/audit/service.js';
import { setFrozenState } from '../users/service.js';
import { createSanctionsError } from './errors.js';
import { matchLifecycle } from './lifecycle.js';
import { selectMatch, selectUnresolvedMatches, updateMatchStatus } from './repository.js';
import { openMatchCase } from './service.js';

export { selectMatch as findMatch } from './repository.js';

/** Gives the match of a case the status `outcome`, and returns the match. */
export async function decideMatch(transaction, { subjectId: matchId }, { outcome: status }) {
  const match = await selectMatch(transaction, matchId);
  matchLifecycle.assertTransition(match.status, status);
  await updateMatchStatus(transaction, { matchId, status });
  return match;
}

/** Freezes the account, and opens the case that stays open until a permit or a delisting. */
export async function confirmMatch(transaction, staffCase, decision) {
  const match = await decideMatch(transaction, staffCase, decision);
  const { customerId } = match;
  const { operatorId, reason } = decision;

  await setFrozenState(transaction, { userId: customerId, isFrozen: true });
  await recordAuditEntry(transaction, {
    operatorId,
    action: 'account_frozen',
    customerId,
    details: { reason },
  });
  await openMatchCase(transaction, 'frozen_assets', match);
}

export async function assertNoConfirmedMatch(context, customerId) {
  const matches = await selectUnresolvedMatches(context, [customerId]);
  if (matches.some(({ status }) => status === 'confirmed')) {
    throw createSanctionsError('frozen_for_sanctions');
  }
}
