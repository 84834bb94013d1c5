import { createCommonError } from '../../../errors.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { assertNotOwnCase, updateCaseDetails } from '../../core/cases/service.js';
import { findUser } from '../../identity/users/service.js';
import { createDepositError } from './errors.js';
import { selectDeposit } from './repository.js';
import { formatOperatorDeposit } from './responses.js';
import { absorbReversal, changeStatus, creditDeposit, reverseDeposit } from './settlement.js';

const DEPOSIT_CASE = {
  queue: 'bank_deposits',
  loadSubject: async (context, depositId) =>
    formatOperatorDeposit(await selectDeposit(context, depositId)),
};

const returned = createStatusHandler('returned');
const dismissed = createStatusHandler('dismissed');

export const bankDepositCaseTypes = {
  unmatched_deposit: {
    ...DEPOSIT_CASE,
    outcomes: { assigned: assignDeposit, returned, dismissed },
  },
  foreign_deposit: { ...DEPOSIT_CASE, outcomes: { returned, dismissed } },
  reversed_deposit: {
    ...DEPOSIT_CASE,
    outcomes: {
      debited: createReversalHandler(reverseDeposit),
      absorbed: createReversalHandler(absorbReversal),
      handled: dismissed,
    },
  },
  unmatched_reversal: { ...DEPOSIT_CASE, outcomes: { handled: dismissed } },
  unreadable_statement: { queue: 'bank_deposits', outcomes: { handled: null } },
};

function createStatusHandler(status) {
  return async (transaction, { subjectId }) =>
    changeStatus(transaction, await selectDeposit(transaction, subjectId), { status });
}

/** A frozen customer can be chosen: the money is then frozen with the rest of their wallet. */
async function assignDeposit(transaction, staffCase, { operatorId, customerId, reason }) {
  const customer = customerId && (await findUser(transaction, customerId));
  if (!customer) throw createCommonError('invalid_request', { field: 'customerId' });
  assertNotOwnCase(operatorId, customer.id);
  if (customer.closedAt || customer.kycStatus !== 'approved') {
    throw createDepositError('deposit_not_assignable');
  }

  const deposit = await selectDeposit(transaction, staffCase.subjectId);
  await creditDeposit(transaction, deposit, customer.id);
  const assignee = { id: customer.id, legalName: customer.legalName };
  await updateCaseDetails(transaction, staffCase.id, { assignee });
  await recordAuditEntry(transaction, {
    operatorId,
    action: 'deposit_assigned',
    customerId,
    resourceId: deposit.id,
    details: { amountAud: staffCase.details.amountAud, reason },
  });
}

function createReversalHandler(bookReversal) {
  return async (transaction, { subjectId }) => {
    const reversal = await selectDeposit(transaction, subjectId);
    await changeStatus(transaction, reversal, { status: 'returned' });
    await bookReversal(transaction, await selectDeposit(transaction, reversal.originalId));
  };
}
