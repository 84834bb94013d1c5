/** Returns the row for the account named `account` in `currency` from `selectBalances`' result. */
export function findBalance(balances, account, currency) {
  return balances.find((balance) => balance.account === account && balance.currency === currency);
}
