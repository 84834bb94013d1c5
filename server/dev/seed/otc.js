import { CUSTOMERS } from './customers.js';

export const otcSteps = [{ minutesAgo: 12, run: requestPrice }];

async function requestPrice({ signIn }) {
  const customer = await signIn(CUSTOMERS.kofi);
  await customer.post('/otc', { base: 'BTC', side: 'buy', amount: '75000' });
}
