import { ZERO } from '../../../utils/amounts.js';
import { ASSETS } from '../../../utils/currencies.js';
import { findBalance, listBalances } from '../../core/ledger/balances.js';
import { findDebt } from '../../core/ledger/debts.js';
import { listHolds } from '../../core/ledger/holds.js';
import { listActiveChargebacks } from '../../funding/chargebacks/service.js';
import { listFundings } from '../../funding/fundings/service.js';
import { listRefunds, planRefunds } from '../../funding/refunds/service.js';
import { listUnpaidInterest } from '../../saving/vault/interestService.js';
import { findFailedClosingWithdrawal, listOpenTransfers } from '../../sending/transfers/service.js';
import { listOrderFunds } from '../../trading/orders/service.js';
import { listOpenOtcRequests } from '../../trading/otc/service.js';
import { getPricesAud } from '../../trading/prices/service.js';
import { getValueAud } from '../../trading/prices/valuation.js';

/**
 * Returns what blocks closing the account of `user`, in the order to clear it. Each blocker has the
 * fields of the contract's ClosureBlocker, with Big amounts. The caller holds the user's lock, so
 * that no money moves between the reads.
 */
export async function listBlockers(context, user) {
  const pricesAud = await getPricesAud(context);
  const balances = await listBalances(context, user.id);

  const blockers = [
    ...(await listDebtBlockers(context, user.id)),
    ...(user.isFrozen ? [{ type: 'frozen_account', action: 'contact_support' }] : []),
    ...(await listOrderBlockers(context, user.id)),
    ...(await listOtcBlockers(context, user.id)),
    ...(await listVaultBlockers(context, user.id, balances)),
    ...listAssetBlockers(user, balances, pricesAud),
    ...(await listPaymentBlockers(context, user.id)),
  ];
  blockers.push(...(await listLatePaymentBlockers(context, user.id, blockers)));

  const [audFunds] = listFunds(balances, 'available', ['AUD']);
  if (audFunds) {
    const action = await chooseAudAction(context, user, { ...audFunds, blockers });
    const failedWithdrawal = await findFailedClosingWithdrawal(context, user.id);
    blockers.push({ type: 'aud_balance', action, ...audFunds, resourceId: failedWithdrawal?.id });
  }
  return blockers.map((blocker) => ({ ...blocker, valueAud: findValueAud(pricesAud, blocker) }));
}

async function listOrderBlockers(context, userId) {
  return (await listOrderFunds(context, userId)).map(({ orderId, ...funds }) => ({
    type: 'open_order',
    action: 'cancel_order',
    resourceId: orderId,
    ...funds,
  }));
}

async function listDebtBlockers(context, userId) {
  const debt = await findDebt(context, userId);
  if (!debt) return [];
  const { amount, referenceType: resourceType, referenceId: resourceId } = debt;
  return [
    { type: 'amount_owed', action: 'repay', currency: 'AUD', amount, resourceType, resourceId },
  ];
}

async function listOtcBlockers(context, userId) {
  return (await listOpenOtcRequests(context, userId)).map((request) => ({
    type: 'open_otc_request',
    action: 'decline_otc',
    currency: request.baseAmount ? request.base : request.quote,
    amount: request.baseAmount ?? request.quoteAmount,
    resourceId: request.id,
  }));
}

async function listVaultBlockers(context, userId, balances) {
  const vaultFunds = listFunds(balances, 'vault', ASSETS);
  const interest = await listUnpaidInterest(context, userId);
  return [
    ...vaultFunds.map((funds) => ({ type: 'vault_balance', ...funds })),
    ...interest.map(({ asset, amount }) => ({ type: 'unpaid_interest', currency: asset, amount })),
  ].map((blocker) => ({ ...blocker, action: 'close_vault' }));
}

function listAssetBlockers(user, balances, pricesAud) {
  return listFunds(balances, 'available', ASSETS).map((funds) => ({
    type: 'asset_balance',
    action: chooseAssetAction(user, findValueAud(pricesAud, funds)),
    ...funds,
  }));
}

async function listPaymentBlockers(context, userId) {
  const transfers = await listOpenTransfers(context, userId);
  const fundings = await listFundings(context, { userId, status: 'pending' });
  const refunds = await listRefunds(context, { userId, status: 'pending' });
  const chargebacks = (await listActiveChargebacks(context, userId)).filter(
    ({ status }) => status === 'open',
  );
  const createBlocker = (type, resourceId, amount) => ({
    type,
    action: 'wait',
    currency: 'AUD',
    amount,
    resourceId,
  });

  return [
    ...transfers.map(({ id, sendAud }) => createBlocker('open_transfer', id, sendAud)),
    ...fundings.map(({ id, amountAud }) => createBlocker('pending_funding', id, amountAud)),
    ...refunds.map(({ id, amountAud }) => createBlocker('pending_refund', id, amountAud)),
    ...chargebacks.map(({ id, amountAud }) => createBlocker('open_chargeback', id, amountAud)),
  ];
}

/** The card payment of a transfer that has ended is held until a job returns it to the wallet. */
async function listLatePaymentBlockers(context, userId, otherBlockers) {
  const listedIds = otherBlockers.map(({ resourceId }) => resourceId);
  return (await listHolds(context, userId))
    .filter(({ referenceId }) => !listedIds.includes(referenceId))
    .map(({ referenceId, ...funds }) => ({
      type: 'open_transfer',
      action: 'wait',
      resourceId: referenceId,
      ...funds,
    }));
}

/** Returns `{ currency, amount }` of each positive balance of `account`, ordered as `currencies`. */
function listFunds(balances, account, currencies) {
  return currencies
    .map((currency) => findBalance(balances, account, currency))
    .filter(({ amount }) => amount.gt(ZERO))
    .map(({ currency, amount }) => ({ currency, amount }));
}

/** Returns undefined without a price: an unknown value must not pass as under one cent. */
function findValueAud(pricesAud, funds) {
  return pricesAud[funds.currency] && getValueAud(pricesAud, funds);
}

function chooseAssetAction({ role, kycStatus }, valueAud) {
  if (valueAud?.eq(ZERO)) return 'forfeit';
  return role === 'customer' && kycStatus === 'approved' ? 'sell' : 'contact_support';
}

async function chooseAudAction(context, { id: userId, kycStatus }, { amount, blockers }) {
  if (kycStatus === 'approved') return blockers.length === 0 ? 'withdraw' : 'withdraw_last';

  const plannedRefunds = await planRefunds(context, { userId, amountAud: amount });
  if (plannedRefunds.length === 0) return 'contact_support';

  return plannedRefunds.every(({ wasDeclined }) => wasDeclined) ? 'retry_refund' : 'refund';
}
