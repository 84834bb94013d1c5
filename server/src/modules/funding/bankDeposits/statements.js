import { withTransaction } from '../../../db/transaction.js';
import { Big, sumAmounts, ZERO } from '../../../utils/amounts.js';
import { getSecondsSince } from '../../../utils/dates.js';
import { insertWithUniqueReference } from '../../../utils/references.js';
import { openCase } from '../../core/cases/service.js';
import { depositLifecycle } from './lifecycle.js';
import { settleReceivedDeposits } from './matching.js';
import { insertDeposit, lockImports, selectDepositsByBankReference } from './repository.js';
import { withdrawFromReview } from './settlement.js';

// An unreadable file that has changed within this time may still be being written.
const UPLOAD_TIMEOUT_SECONDS = 60;

/** Records the payments of every new statement, then credits each or gives it to staff. */
export async function importStatements(context) {
  const { bank } = context.gateways;
  if (!bank) return;

  for await (const statement of bank.readStatements()) {
    await importStatement(context, statement).catch((error) =>
      context.logger.error({ err: error, file: statement.name }, 'Failed to import a statement'),
    );
  }
  await settleReceivedDeposits(context);
}

async function importStatement(context, statement) {
  const { id, name, modifiedAt, entries, failureReason } = statement;
  if (failureReason) {
    if (getSecondsSince(modifiedAt, context.clock.now()) < UPLOAD_TIMEOUT_SECONDS) return;
    const details = { fileName: name, failureReason };
    await openCase(context, { type: 'unreadable_statement', subjectId: id, details });
  }

  // A debit that reverses nothing is the platform's own payment.
  for (const entry of entries.filter(({ isCredit, isReversal }) => isCredit || isReversal)) {
    await withTransaction(context, (transaction) => recordEntry(transaction, entry));
  }
  await context.gateways.bank.archiveStatement(statement);
}

/** Inserts the payments of `entry` that no earlier report had, whatever its level of detail was. */
async function recordEntry(transaction, entry) {
  await lockImports(transaction);
  const deposits = toDeposits(entry);
  const knownDeposits = await listKnownDeposits(transaction, entry, deposits);
  if (isFullyRecorded(entry, knownDeposits)) return;

  const isConflicting = knownDeposits.some((known) => !includesPayment(deposits, known));
  const reviewReason = isConflicting ? 'conflicting_report' : findEntryProblem(entry);
  for (const deposit of deposits.filter((item) => !includesPayment(knownDeposits, item))) {
    await insertWithUniqueReference((reference) =>
      insertDeposit(transaction, { ...deposit, reference, reviewReason }),
    );
  }
}

function toDeposits({ bankReference: entryReference, currency, isCredit, payments }) {
  const references = payments.map(({ bankReference }) => bankReference);
  const hasOwnReferences =
    !references.includes(null) && new Set(references).size === payments.length;
  const getReference = (index) => {
    if (hasOwnReferences) return references[index];
    return payments.length === 1 ? entryReference : `${entryReference}/${index + 1}`;
  };

  return payments
    .map((payment, index) => ({
      ...payment,
      entryReference,
      bankReference: getReference(index),
      isReversal: !isCredit,
      amount: new Big(payment.amount),
      currency,
    }))
    .filter(({ amount }) => amount.gt(ZERO));
}

/** An undecided deposit without a payer is superseded by a report of its entry that names the payers. */
async function listKnownDeposits(transaction, entry, deposits) {
  const references = [entry, ...deposits].map(({ bankReference }) => bankReference);
  const knownDeposits = await selectDepositsByBankReference(transaction, {
    references,
    isReversal: !entry.isCredit,
  });

  const [summary] = knownDeposits;
  const isSuperseded =
    knownDeposits.length === 1 &&
    summary.payerName === null &&
    summary.amount.eq(entry.amount) &&
    depositLifecycle.canTransition(summary.status, 'superseded') &&
    deposits.some(({ payerName }) => payerName);
  if (!isSuperseded) return knownDeposits;

  await withdrawFromReview(transaction, summary, 'superseded');
  return [];
}

function isFullyRecorded({ amount, currency }, knownDeposits) {
  const amounts = knownDeposits
    .filter((known) => known.currency === currency && known.reviewReason !== 'conflicting_report')
    .map((known) => known.amount);
  return sumAmounts(amounts).eq(amount);
}

function includesPayment(deposits, { bankReference, amount, currency }) {
  return deposits.some(
    (deposit) =>
      deposit.bankReference === bankReference &&
      deposit.currency === currency &&
      deposit.amount.eq(amount),
  );
}

function findEntryProblem({ isCredit, isReversal, isReferenceDerived }) {
  if (isCredit && isReversal) return 'reversed_debit';
  return isReferenceDerived ? 'no_bank_reference' : null;
}
