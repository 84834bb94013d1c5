import { createCommonError } from '../../../errors.js';
import { formatAmount, ZERO } from '../../../utils/amounts.js';
import { recordActivities } from '../../core/activity/service.js';
import { PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { chargeUser, creditUser, findDebt, getActivityAmounts } from '../../core/ledger/debts.js';
import { postToLedger } from '../../core/ledger/postings.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { createCorrectionError } from './errors.js';
import { insertCorrection, selectCorrection } from './repository.js';

export { selectResourceCorrection as findCorrection } from './repository.js';

// A correction books money that a provider or the bank moved against what the ledger had recorded.
// Its `fields` are `{ userId, cause, resourceId, reference, amountAud }`, and the user is locked.

const { bank, funding, losses, payout } = PLATFORM_ACCOUNTS;

/** `direction` is out if the customer has too much, and in if they have too little. */
const CAUSES = {
  paid_transfer: { account: payout, direction: 'out' },
  reversed_deposit: { account: bank, direction: 'out' },
  unpaid_funding: { account: funding, direction: 'out' },
  paid_card_refund: { account: funding, direction: 'out' },
  paid_funding: { account: funding, direction: 'in' },
  failed_card_refund: { account: funding, direction: 'in' },
};

export async function getCorrection(context, { userId, correctionId }) {
  const correction = await selectCorrection(context, correctionId);
  if (correction?.userId !== userId || correction.isAbsorbed) throw createCommonError('not_found');

  const { id, cause, reference, amountAud, createdAt } = correction;
  const debt = await findDebt(context, userId);
  return {
    id,
    cause,
    direction: CAUSES[cause].direction,
    reference,
    amountAud: formatAmount(amountAud, 'AUD'),
    owedAud: formatAmount(debt?.amount ?? ZERO, 'AUD'),
    createdAt,
  };
}

/** Corrects the wallet, records the activity and the notification, and returns the wallet's change. */
export async function correctWallet(transaction, fields) {
  const { userId, cause, reference, amountAud } = fields;
  const { direction } = CAUSES[cause];
  const { id: resourceId, activityAmounts } = await postCorrection(transaction, fields);

  await recordActivities(transaction, [
    { userId, type: 'correction', direction, resourceId, reference, ...activityAmounts },
  ]);
  const details = { correctionAud: amountAud, reference, time: transaction.clock.now() };
  const type = direction === 'in' ? 'correction_credited' : 'correction_debited';
  await recordNotifications(transaction, [{ userId, type, resourceId, details }]);
  return activityAmounts.amount;
}

/**
 * Like `correctWallet`, for a caller with an activity and a notification of its own. A credit that
 * reverses a charge has that charge's time as `chargedAt`. Returns `{ id, activityAmounts }`.
 */
export async function postCorrection(transaction, { chargedAt, ...fields }) {
  const { id, userId, cause, amountAud } = await createCorrection(transaction, fields);
  const { account, direction } = CAUSES[cause];
  const posting = { type: 'correction', referenceId: id, userId, amount: amountAud };

  const walletAmount =
    direction === 'in'
      ? await creditUser(transaction, { ...posting, from: account, chargedAt })
      : await chargeUser(transaction, { ...posting, to: account });
  return { id, activityAmounts: getActivityAmounts({ totalAmount: amountAud, walletAmount }) };
}

/** Books the correction against the platform's losses, and leaves the customer's wallet as it is. */
export async function absorbCorrection(transaction, fields) {
  const correction = await createCorrection(transaction, { ...fields, isAbsorbed: true });
  const { account, direction } = CAUSES[correction.cause];
  const [from, to] = direction === 'in' ? [account, losses] : [losses, account];

  const movements = [{ from, to, currency: 'AUD', amount: correction.amountAud }];
  await postToLedger(transaction, [{ type: 'correction', referenceId: correction.id, movements }]);
}

/**
 * Returns the case outcomes for a customer who has received too much. `loadFields(transaction,
 * subjectId)` returns the fields of the correction.
 */
export function createOverpaymentOutcomes(loadFields) {
  const createHandler =
    (bookCorrection) =>
    async (transaction, { subjectId }) =>
      bookCorrection(transaction, await loadFields(transaction, subjectId));
  return { debited: createHandler(correctWallet), absorbed: createHandler(absorbCorrection) };
}

async function createCorrection(transaction, fields) {
  const correction = await insertCorrection(transaction, fields);
  if (!correction) throw createCorrectionError('already_corrected');
  return correction;
}
