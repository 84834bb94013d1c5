import { listPlatformBalances } from '../../src/modules/core/ledger/balances.js';
import { ZERO } from '../../src/utils/amounts.js';

async function readAudBalances(context) {
  const balances = await listPlatformBalances(context);
  const audBalances = balances.filter(({ currency }) => currency === 'AUD');
  return new Map(audBalances.map(({ account, amount }) => [account, amount]));
}

/** Calls `action`, and returns the AUD by which it changed each platform account that it changed. */
export async function measurePlatformChanges({ context }, action) {
  const previousBalances = await readAudBalances(context);
  await action();

  const changes = [...(await readAudBalances(context))]
    .map(([account, amount]) => [account, amount.minus(previousBalances.get(account) ?? ZERO)])
    .filter(([, change]) => !change.eq(ZERO));
  return Object.fromEntries(changes.map(([account, change]) => [account, change.toFixed()]));
}
