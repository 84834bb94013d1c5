/**
 * Groups `blockers` into steps `{ action, blockers }`, one per action, in the server's order.
 *
 * @param {import('../../services/closureApi').ClosureBlocker[]} blockers
 */
export function groupBlockers(blockers) {
  const actions = [...new Set(blockers.map((blocker) => blocker.action))];
  return actions.map((action) => ({
    action,
    blockers: blockers.filter((blocker) => blocker.action === action),
  }));
}
