import { ZERO } from '../../../utils/amounts.js';
import { getSydneyDate } from '../../../utils/dates.js';
import { recordActivities } from '../../core/activity/service.js';
import { getVaultAccount, PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { postToLedger } from '../../core/ledger/postings.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { withUserLocks } from '../../identity/users/service.js';
import { recordHoldingEvents } from '../../trading/holdings/service.js';
import { getPricesAud } from '../../trading/prices/service.js';
import { getValueAud } from '../../trading/prices/valuation.js';
import { accruePosition, getMonth, getPayableInterest, listClosedDays } from './accrual.js';
import { deleteAccruals, selectDueUserIds, updateAccruals } from './positionRepository.js';
import { listDuePositions, listVaultPositions } from './positions.js';
import { selectRatesFrom } from './rateRepository.js';
import { insertPayments } from './repository.js';

const POSITIONS_PER_BATCH = 200;

/**
 * Accrues and pays everything that is due, in one transaction per `positionLimit` positions. A user
 * whose settlement fails is logged and skipped until the next run.
 */
export async function settleAllDueInterest(context, { positionLimit = POSITIONS_PER_BATCH } = {}) {
  const today = getSydneyDate(context.clock.now());
  const skippedUserIds = [];

  while (true) {
    const userIds = await selectDueUserIds(context, { today, skippedUserIds, positionLimit });
    if (userIds.length === 0) return;

    skippedUserIds.push(...(await settleBatch(context, { userIds, today })));
  }
}

/**
 * Accrues the dates before `today` for `userIds`, whose locks the caller holds, and pays the months
 * that have ended. It runs before every vault move, so the current balance is the closing balance
 * of each date that has yet to accrue.
 */
export async function settleDueInterest(context, { userIds, today }) {
  const duePositions = await listDuePositions(context, { userIds, today });
  if (duePositions.length === 0) return;

  const firstDate = duePositions[0].nextAccrualDate;
  const days = listClosedDays(firstDate, today);
  const rates = await selectRatesFrom(context, firstDate);
  const positions = duePositions.map((position) => accruePosition(position, { days, rates }));

  const accruals = positions.map((position) => toAccrual(position, today));
  const payments = positions.flatMap((position) => position.payments);
  await updateAccruals(context, accruals);
  await payInterest(context, payments);
}

/** Returns `{ asset, amount }` for each asset in which the user has interest to be paid. */
export async function listUnpaidInterest(context, userId) {
  const positions = await listVaultPositions(context, userId);
  return positions
    .map((position) => ({ asset: position.asset, amount: getPayableInterest(position) }))
    .filter(({ amount }) => amount.gt(ZERO));
}

/** Pays the interest accrued before `today` and ends accrual. The caller holds the user's lock. */
export async function settleFinalInterest(context, { userId, today }) {
  await settleDueInterest(context, { userIds: [userId], today });
  const unpaidInterest = await listUnpaidInterest(context, userId);
  await payInterest(
    context,
    unpaidInterest.map((interest) => ({ ...interest, userId, periodMonth: getMonth(today) })),
  );
  await deleteAccruals(context, userId);
}

/** Retries a failed batch one user at a time, and returns the IDs of the users that still fail. */
async function settleBatch(context, { userIds, today }) {
  try {
    await withUserLocks(context, userIds, (transaction) =>
      settleDueInterest(transaction, { userIds, today }),
    );
    return [];
  } catch (error) {
    if (userIds.length === 1) {
      context.logger.error({ err: error, userId: userIds[0] }, 'Failed to settle interest');
      return userIds;
    }

    const failedUserIds = [];
    for (const userId of userIds) {
      failedUserIds.push(...(await settleBatch(context, { userIds: [userId], today })));
    }
    return failedUserIds;
  }
}

function toAccrual(position, today) {
  const { userId, asset, balance, accruedInterest } = position;
  const isActive = balance.gt(ZERO) || getPayableInterest(position).gt(ZERO);
  return { userId, asset, accruedInterest, nextAccrualDate: isActive ? today : null };
}

async function payInterest(context, duePayments) {
  if (duePayments.length === 0) return;

  const pricesAud = await getPricesAud(context);
  const payments = await insertPayments(
    context,
    duePayments.map((payment) => ({
      ...payment,
      valueAud: getValueAud(pricesAud, { currency: payment.asset, amount: payment.amount }),
    })),
  );
  await postToLedger(context, payments.map(toPosting));
  await recordHoldingEvents(context, payments.map(toHoldingEvent));
  await recordActivities(context, payments.map(toActivity));
  await recordNotifications(context, payments.map(toNotification));
}

function toPosting({ id, userId, asset, amount }) {
  const accounts = { from: PLATFORM_ACCOUNTS.interest, to: getVaultAccount(userId) };
  return {
    type: 'interest',
    referenceId: id,
    movements: [{ ...accounts, currency: asset, amount }],
  };
}

function toHoldingEvent({ id, userId, asset, amount, valueAud }) {
  return { userId, asset, type: 'interest', resourceId: id, amount, valueAud };
}

function toActivity({ id, userId, asset, amount, valueAud }) {
  return {
    userId,
    type: 'interest',
    direction: 'in',
    resourceId: id,
    amount,
    currency: asset,
    valueAud,
  };
}

function toNotification({ id, userId }) {
  return { userId, type: 'interest_paid', resourceId: id };
}
