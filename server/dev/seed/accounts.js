import { grantOperatorRole } from '../../src/modules/identity/users/service.js';
import { TEST_LOGINS } from '../testLogins.js';
import { CUSTOMERS } from './customers.js';

export const accountSteps = [
  { daysAgo: 430, run: createOperator },
  { daysAgo: 98, run: (seedContext) => createApprovedCustomer(seedContext, CUSTOMERS.kofi) },
  { daysAgo: 425, run: (seedContext) => createApprovedCustomer(seedContext, CUSTOMERS.amina) },
  { minutesAgo: 190, run: (seedContext) => createPendingCustomer(seedContext, CUSTOMERS.fatou) },
  { minutesAgo: 35, run: (seedContext) => createPendingCustomer(seedContext, CUSTOMERS.chanda) },
  { minutesAgo: 5, run: ({ signUp }) => signUp(TEST_LOGINS.newCustomer) },
];

async function createOperator({ context, signUp }) {
  await signUp(TEST_LOGINS.operator);
  await grantOperatorRole(context, TEST_LOGINS.operator.email);
}

async function createPendingCustomer({ signUp }, { email, handle, identity }) {
  const customer = await signUp({ email });
  await customer.patch('/me', { handle });
  const { submission } = await customer.post('/kyc', identity);
  return submission;
}

async function createApprovedCustomer(seedContext, customer) {
  const submission = await createPendingCustomer(seedContext, customer);
  const operator = await seedContext.signIn(TEST_LOGINS.operator);
  await operator.post(`/operator/kyc/${submission.id}/approve`);
}
