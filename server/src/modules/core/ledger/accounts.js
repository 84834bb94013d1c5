/** Platform accounts have entries but no balance row, so postings never wait on a shared lock. */
export const PLATFORM_ACCOUNTS = {
  /** Money collected from, and refunded to, cards. */
  funding: { userId: null, name: 'funding' },
  /** Money deposited into the platform's bank account. */
  bank: { userId: null, name: 'bank' },
  /** AUD paid to recipients through the payout provider. */
  payout: { userId: null, name: 'payout' },
  /** The negative of what customers owe. */
  receivable: { userId: null, name: 'receivable' },
  /** Debts written off, and corrections that no customer pays for. */
  losses: { userId: null, name: 'losses' },
  fees: { userId: null, name: 'fees' },
  /** The counterparty of every trade. */
  exchange: { userId: null, name: 'exchange' },
  interest: { userId: null, name: 'interest' },
  /** Holdings under one cent, given up to close an account. */
  forfeiture: { userId: null, name: 'forfeiture' },
};

export function getAvailableAccount(userId) {
  return { userId, name: 'available' };
}

export function getLockedAccount(userId) {
  return { userId, name: 'locked' };
}

export function getVaultAccount(userId) {
  return { userId, name: 'vault' };
}
