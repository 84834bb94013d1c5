/** The StatusBadge props of each account status. */
export const ACCOUNT_STATUS_BADGES = {
  closed: { tone: 'negative' },
  frozen: { tone: 'negative', icon: 'snow' },
  none: { tone: 'warning', icon: 'help-circle' },
  pending: { tone: 'warning' },
  approved: { tone: 'positive', icon: 'shield-checkmark' },
  rejected: { tone: 'negative' },
};

/** Lists the statuses of an account, the most restrictive first. */
export function listAccountStatuses({ closedAt, isFrozen, kycStatus }) {
  return [closedAt && 'closed', isFrozen && 'frozen', kycStatus].filter(Boolean);
}
