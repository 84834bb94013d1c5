import { createCommonError } from '../../../errors.js';
import { assertCanMoveMoney } from '../../identity/users/guards.js';
import { createDepositError } from './errors.js';
import { getPaymentReference } from './paymentReferences.js';
import { selectDeposit } from './repository.js';
import { formatDeposit } from './responses.js';

/** A customer whose deposit would not be credited gets no details to pay into. */
export async function getDepositDetails({ gateways }, user) {
  if (!gateways.bank) throw createDepositError('bank_deposits_unavailable');
  assertCanMoveMoney(user);

  const accountDetails = await gateways.bank.getAccountDetails();
  return { ...accountDetails, paymentReference: getPaymentReference(user) };
}

export async function getDeposit(context, { userId, depositId }) {
  const deposit = await selectDeposit(context, depositId);
  if (deposit?.userId !== userId) throw createCommonError('not_found');
  return formatDeposit(deposit);
}
