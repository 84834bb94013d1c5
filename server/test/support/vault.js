export async function depositToVault(user, amount, asset = 'ETH') {
  return (await user.post('/vault/deposits', { asset, amount }).expect(201)).body;
}

export async function withdrawFromVault(user, amount, asset = 'ETH') {
  return (await user.post('/vault/withdrawals', { asset, amount }).expect(201)).body;
}

export async function getVaultPosition(user, asset = 'ETH') {
  const { body } = await user.get('/vault').expect(200);
  return body.items.find((position) => position.asset === asset);
}
