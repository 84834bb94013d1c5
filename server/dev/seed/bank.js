import { TEST_LOGINS } from '../testLogins.js';
import { CUSTOMERS } from './customers.js';
import { runReplayJobs } from './jobs.js';

const { amina, kofi } = CUSTOMERS;

export const bankSteps = [
  { daysAgo: 15, hour: 9, run: createDepositStep(amina, 'A OTIENO', '800') },
  { daysAgo: 12, hour: 16, run: withdrawAndRelease },
  // Someone else paid it, so it waits in the operator's queue.
  { minutesAgo: 35, run: createDepositStep(kofi, 'MENSAH LOGISTICS PTY LTD', '2400') },
];

function createDepositStep(customer, payerName, amountAud) {
  return async ({ context, signIn }) => {
    const { paymentReference } = await (await signIn(customer)).get('/deposit-details');
    context.gateways.bank.addEntry({ amountAud, payerName, paymentReference });
    await runReplayJobs(context);
  };
}

async function withdrawAndRelease({ context, signIn }) {
  const request = { bsb: '062-000', accountNumber: '20000002', amountAud: '300' };
  const withdrawal = await (await signIn(amina)).post('/withdrawals', request);

  await (await signIn(TEST_LOGINS.operator)).post(`/operator/transfers/${withdrawal.id}/release`);
  await runReplayJobs(context);
  context.clock.advanceBy({ seconds: 40 });
  await runReplayJobs(context);
}
