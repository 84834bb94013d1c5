import { publishStartingInterestRates } from '../interestRates.js';
import { TEST_LOGINS } from '../testLogins.js';

export const vaultSteps = [
  { daysAgo: 200, run: ({ context }) => publishStartingInterestRates(context) },
  { daysAgo: 190, hour: 20, run: (seedContext) => buyAndDeposit(seedContext, 'ETH', '4400') },
  { daysAgo: 80, hour: 8, run: (seedContext) => buyAndDeposit(seedContext, 'USDT', '800') },
  { daysAgo: 16, hour: 18, run: (seedContext) => withdrawAsset(seedContext, 'USDT', '75') },
  // The jobs run before each step, so these pay each month's interest on its 1st.
  ...[6, 5, 4, 3, 2, 1, 0].map((monthsAgo) => ({ monthsAgo, run() {} })),
];

async function buyAndDeposit({ signIn, fundWallet }, asset, amountAud) {
  const customer = await signIn(TEST_LOGINS.customer);
  await fundWallet(customer, amountAud);

  const order = { side: 'buy', base: asset, quote: 'AUD', quoteAmount: amountAud };
  const { id: quoteId, baseAmount } = await customer.post('/trades/quotes', order);
  await customer.post('/trades', { quoteId });
  await customer.post('/vault/deposits', { asset, amount: baseAmount });
}

async function withdrawAsset({ signIn }, asset, amount) {
  const customer = await signIn(TEST_LOGINS.customer);
  await customer.post('/vault/withdrawals', { asset, amount });
}
