export {
  getBalance,
  insertBalances as createBalances,
  selectAccountBalances as listAccountBalances,
  selectBalances as listBalances,
  selectPlatformBalances as listPlatformBalances,
  selectPlatformDay as listPlatformDayTotals,
} from './repository.js';

/** Returns the row for the account named `account` in `currency` from `listBalances`' result. */
export function findBalance(balances, account, currency) {
  return balances.find((balance) => balance.account === account && balance.currency === currency);
}
