import { toSinglePage } from '../../../db/paging.js';
import { formatAmount, sumField } from '../../../utils/amounts.js';
import { ASSETS } from '../../../utils/currencies.js';
import { getSydneyDate } from '../../../utils/dates.js';
import { getPricesAud } from '../../trading/prices/service.js';
import { getValueAud } from '../../trading/prices/valuation.js';
import { getAprPct, getNextPaymentDate } from './accrual.js';
import { listVaultPositions } from './positions.js';
import { selectRatesFrom } from './rateRepository.js';
import { selectPayments } from './repository.js';
import { formatPosition } from './responses.js';

const INTEREST_MONTH_COUNT = 12;

export async function getVault(context, userId) {
  const today = getSydneyDate(context.clock.now());
  const rates = await selectRatesFrom(context, today);
  const pricesAud = await getPricesAud(context);
  const positions = (await listVaultPositions(context, userId)).map((position) => {
    const aprPct = getAprPct(rates, { asset: position.asset, date: today });
    return addValues(position, { aprPct, pricesAud });
  });

  return {
    ...toSinglePage(positions.map(formatPosition)),
    totalValueAud: formatAmount(sumField(positions, 'valueAud'), 'AUD'),
    accruedThisMonthAud: formatAmount(sumField(positions, 'accruedAud'), 'AUD'),
    nextPaymentDate: getNextPaymentDate(today),
    monthlyInterest: await listMonthlyInterest(context, userId),
  };
}

function addValues(position, { aprPct, pricesAud }) {
  const toAud = (amount) => getValueAud(pricesAud, { currency: position.asset, amount });
  return {
    ...position,
    aprPct,
    valueAud: toAud(position.balance),
    accruedAud: toAud(position.accruedInterest),
    walletYearlyInterestAud: toAud(position.walletAmount.times(aprPct).div('100')),
  };
}

async function listMonthlyInterest(context, userId) {
  // A month has one payment per asset, so this many rows cover the months in full.
  const rowLimit = INTEREST_MONTH_COUNT * ASSETS.length;
  const beforeSequence = Number.MAX_SAFE_INTEGER;
  const payments = await selectPayments(context, { userId, beforeSequence, rowLimit });

  const months = [...new Set(payments.map(({ periodMonth }) => periodMonth))].sort().reverse();
  return months.slice(0, INTEREST_MONTH_COUNT).map((month) => {
    const monthPayments = payments.filter(({ periodMonth }) => periodMonth === month);
    return { month, valueAud: formatAmount(sumField(monthPayments, 'valueAud'), 'AUD') };
  });
}
