export async function getWallet(user, currency) {
  const { body } = await user.get('/wallets').expect(200);
  return body.items.find((wallet) => wallet.currency === currency);
}

export async function getAvailableBalance(user, currency) {
  return (await getWallet(user, currency)).available;
}
