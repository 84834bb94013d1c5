import { fundByCard } from './apiSteps';

const DEPOSIT_TIME = '2026-06-01T02:00:00.000Z';
const CLOSING_TIME = '2026-06-11T02:00:00.000Z';

/** Creates a customer who holds `balances`, and 0.1 ETH in the vault with unpaid interest. */
export async function createSaver(server, balances) {
  await server.setClock(DEPOSIT_TIME);
  const user = await server.createUser({ balances: { ...balances, ETH: '0.1' } });
  await user.post('/vault/deposits', { asset: 'ETH', amount: '0.1' });
  await server.setClock(CLOSING_TIME);
  await server.runJobs();
  return user;
}

/** Creates a rejected customer who has funded the wallet with AUD 250 by card. */
export async function createRejectedCardholder(server) {
  const user = await server.createUser({ kycStatus: 'rejected' });
  await fundByCard(user, '250');
  await server.runJobs();
  return user;
}
