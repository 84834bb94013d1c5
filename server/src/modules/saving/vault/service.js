import { randomUUID } from 'node:crypto';
import { readPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { parseAmount, ZERO } from '../../../utils/amounts.js';
import { getSydneyDate } from '../../../utils/dates.js';
import { recordActivities } from '../../core/activity/service.js';
import { getAvailableAccount, getVaultAccount } from '../../core/ledger/accounts.js';
import { postToLedger } from '../../core/ledger/postings.js';
import { runMoneyAction } from '../../identity/moneyActions/service.js';
import { getPricesAud } from '../../trading/prices/service.js';
import { getValueAud } from '../../trading/prices/valuation.js';
import { settleDueInterest, settleFinalInterest } from './interestService.js';
import { startAccrual } from './positionRepository.js';
import { listVaultPositions } from './positions.js';
import { insertMove, selectMove, selectPayment, selectPayments } from './repository.js';
import { formatMove, formatPayment } from './responses.js';

export function depositToVault(context, attempt, { asset, amount }) {
  return runMoneyAction(context, { ...attempt, isCustomerOnly: true }, (transaction, user) =>
    createVaultMove(transaction, { userId: user.id, type: 'deposit', asset, amount }),
  );
}

/** Open to operators, so that a customer who joins the staff can empty their vault. */
export function withdrawFromVault(context, attempt, { asset, amount }) {
  return runMoneyAction(context, attempt, (transaction, user) =>
    createVaultMove(transaction, { userId: user.id, type: 'withdrawal', asset, amount }),
  );
}

/** Pays accrued interest early and withdraws every balance. The caller holds the user's lock. */
export async function emptyVault(context, userId) {
  await settleFinalInterest(context, { userId, today: getSydneyDate(context.clock.now()) });

  const positions = await listVaultPositions(context, userId);
  for (const { asset, balance } of positions.filter((position) => position.balance.gt(ZERO))) {
    await executeMove(context, { userId, type: 'withdrawal', asset, amount: balance });
  }
}

export async function getVaultMove(context, { userId, moveId }) {
  const move = await selectMove(context, { userId, moveId });
  if (!move) throw createCommonError('not_found');
  return formatMove(move);
}

export async function getInterestPayment(context, { userId, paymentId }) {
  const payment = await selectPayment(context, { userId, paymentId });
  if (!payment) throw createCommonError('not_found');
  return formatPayment(payment);
}

export function listInterestPayments(context, { userId, cursor, limit }) {
  return readPage(
    { cursor, limit },
    (range) => selectPayments(context, { userId, ...range }),
    formatPayment,
  );
}

async function createVaultMove(context, { userId, type, asset, amount: amountText }) {
  const amount = parseAmount(amountText, { currency: asset, field: 'amount' });
  if (amount.eq(ZERO)) throw createCommonError('invalid_request', { field: 'amount' });

  const today = getSydneyDate(context.clock.now());
  await settleDueInterest(context, { userIds: [userId], today });
  await startAccrual(context, { userId, asset, today });
  return formatMove(await executeMove(context, { userId, type, asset, amount }));
}

async function executeMove(context, { userId, type, asset, amount }) {
  const id = randomUUID();
  const [wallet, vault] = [getAvailableAccount(userId), getVaultAccount(userId)];
  const { direction, ...accounts } =
    type === 'deposit'
      ? { direction: 'in', from: wallet, to: vault }
      : { direction: 'out', from: vault, to: wallet };
  const funds = { currency: asset, amount };
  const valueAud = getValueAud(await getPricesAud(context), funds);

  await postToLedger(context, [
    { type: `vault_${type}`, referenceId: id, movements: [{ ...accounts, ...funds }] },
  ]);
  await recordActivities(context, [
    { userId, type: 'vault', direction, resourceId: id, ...funds, valueAud },
  ]);
  return insertMove(context, { id, userId, type, asset, amount, valueAud });
}
