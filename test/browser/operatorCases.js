import { ACCOUNTS, LONG_NAME, sendToAccount } from './apiSteps';

const MINUTE_MS = 60_000;

async function submitKyc(server, { email, ...identity }) {
  const user = await server.createUser({ email, kycStatus: 'none' });
  const { submission } = await user.post('/kyc', {
    dob: '1988-06-14',
    address: { line1: '7/42 Hopkins Street', suburb: 'Footscray', state: 'VIC', postcode: '3011' },
    docType: 'passport',
    ...identity,
  });
  return submission;
}

/** Fills every operator queue of the stand-in `server` with cases of different ages. */
export async function createOperatorCases(server) {
  const setMinutesAgo = (minutes) => server.setClock(Date.now() - minutes * MINUTE_MS);
  const createCustomer = (handle, legalName, balances) =>
    server.createUser({ handle, legalName, balances, email: `${handle}@example.com` });

  await setMinutesAgo(190);
  const operator = await server.createUser({
    role: 'operator',
    legalName: 'Priya Nair',
    email: 'priya@boab.test',
  });
  const customer = await createCustomer('amina', 'Amina Okello', {
    AUD: '12830.50',
    BTC: '0.01912',
    ETH: '1.2',
  });
  const largeCustomer = await createCustomer('marie.antoinette.nguessan', LONG_NAME, {
    AUD: '1244567.89',
    USDT: '48200.5',
    XRP: '9100',
  });
  await customer.post('/vault/deposits', { asset: 'ETH', amount: '0.88' });
  await sendToAccount(customer, ACCOUNTS.KE, '100');
  await server.runJobs();
  await server.setPayoutOutcome('failed');
  await sendToAccount(customer, ACCOUNTS.SN, '180');
  await server.runJobs();
  await server.setPayoutOutcome('pending');

  const submissions = [
    await submitKyc(server, {
      email: 'mandla@example.com',
      legalName: 'Mandla Phiri',
      docNumber: 'PA4471902',
    }),
  ];
  await setMinutesAgo(42);
  const stuckTransfer = await sendToAccount(customer, ACCOUNTS.GH, '250');
  const licence = { docType: 'licence', docNumber: '048812265' };
  submissions.push(
    await submitKyc(server, { ...licence, email: 'mariam@example.com', legalName: 'Mariam Sow' }),
    await submitKyc(server, { ...licence, email: 'm.sow@example.com', legalName: LONG_NAME }),
  );
  await setMinutesAgo(12);
  const flaggedTransfers = [
    await sendToAccount(customer, ACCOUNTS.KE, '10000'),
    await sendToAccount(largeCustomer, ACCOUNTS.SN, '10000'),
  ];
  await setMinutesAgo(0);
  await server.runJobs();

  return { operator, customer, largeCustomer, submissions, stuckTransfer, flaggedTransfers };
}
