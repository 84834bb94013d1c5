import { formatAmount } from '../../../utils/amounts.js';

const APR_DECIMALS = 2;

export function formatPosition({
  id,
  userId,
  asset,
  balance,
  accruedInterest,
  aprPct,
  ...position
}) {
  return {
    id,
    userId,
    asset,
    balance: formatAmount(balance, asset),
    accruedThisMonth: formatAmount(accruedInterest, asset),
    accruedThisMonthAud: formatAmount(position.accruedAud, 'AUD'),
    aprPct: aprPct.toFixed(APR_DECIMALS),
    valueAud: formatAmount(position.valueAud, 'AUD'),
    walletAmount: formatAmount(position.walletAmount, asset),
    walletYearlyInterestAud: formatAmount(position.walletYearlyInterestAud, 'AUD'),
  };
}

export function formatMove({ id, userId, type, createdAt, ...move }) {
  return { id, userId, type, ...formatValuedAmount(move), createdAt };
}

export function formatPayment({ id, userId, periodMonth, paidAt, ...payment }) {
  return { id, userId, ...formatValuedAmount(payment), periodMonth, paidAt };
}

export function formatRate({ asset, aprPct, effectiveFrom }) {
  return { asset, aprPct: aprPct.toFixed(APR_DECIMALS), effectiveFrom };
}

function formatValuedAmount({ asset, amount, valueAud }) {
  return { asset, amount: formatAmount(amount, asset), valueAud: formatAmount(valueAud, 'AUD') };
}
