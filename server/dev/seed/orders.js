import { Big } from '../../src/utils/amounts.js';
import { TEST_LOGINS } from '../testLogins.js';
import { runReplayJobs } from './jobs.js';

const BUY = { side: 'buy', type: 'limit' };

/** `priceRatio` is the order's price divided by the market's at the time. */
export const orderSteps = [
  {
    daysAgo: 6,
    run: (seedContext) =>
      placeOrder(seedContext, { ...BUY, base: 'XRP', quoteAmount: '120', priceRatio: '1.01' }),
  },
  {
    minutesAgo: 50,
    run: (seedContext) =>
      placeOrder(seedContext, { ...BUY, base: 'BTC', quoteAmount: '500', priceRatio: '0.95' }),
  },
  {
    minutesAgo: 45,
    run: (seedContext) =>
      placeOrder(seedContext, {
        side: 'sell',
        type: 'stop',
        base: 'XRP',
        baseAmount: '30',
        priceRatio: '0.88',
      }),
  },
];

async function placeOrder({ context, signIn, fundWallet }, { priceRatio, ...order }) {
  const customer = await signIn(TEST_LOGINS.customer);
  if (order.side === 'buy') await fundWallet(customer, order.quoteAmount);

  const { items: prices } = await customer.get('/prices');
  const { aud } = prices.find(({ asset }) => asset === order.base);
  await customer.post('/orders', {
    ...order,
    price: new Big(aud).times(priceRatio).prec(3).toFixed(),
  });
  await runReplayJobs(context);
}
