import { importStatements } from '../../src/modules/funding/bankDeposits/statements.js';

export async function getPaymentReference(user) {
  return (await user.get('/deposit-details').expect(200)).body.paymentReference;
}

/** Reports a payment from `user` with their reference, unless `fields` differ, and imports it. */
export async function reportBankEntry({ context }, user, fields) {
  context.gateways.bank.addEntry({
    amountAud: '100',
    payerName: user.legalName,
    paymentReference: fields?.paymentReference ?? (await getPaymentReference(user)),
    ...fields,
  });
  await importStatements(context);
}

/** Deposits AUD 100, and returns the deposit. */
export async function createBankDeposit(server, user, fields) {
  await reportBankEntry(server, user, fields);
  const [{ resourceId }] = (await user.get('/activity').expect(200)).body.items;
  return (await user.get(`/bank-deposits/${resourceId}`).expect(200)).body;
}

/** Returns the open cases of the bank deposit queue, oldest first, each with its subject. */
export async function listDepositCases(operator) {
  const query = { queue: 'bank_deposits', limit: 100 };
  const { body } = await operator.get('/operator/cases').query(query).expect(200);
  const responses = await Promise.all(
    body.items.map(({ id }) => operator.get(`/operator/cases/${id}`)),
  );
  return responses.map((response) => response.body);
}
