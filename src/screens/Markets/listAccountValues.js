/** Lists the `[account, valueAud]` of each part of a portfolio. Sell orders count only if any is open. */
export function listAccountValues({ walletValueAud, vaultValueAud, orderValueAud }) {
  const values = { wallet: walletValueAud, vault: vaultValueAud };
  return Object.entries(Number(orderValueAud) > 0 ? { ...values, orders: orderValueAud } : values);
}
