import { formatAmount, sumAmounts, ZERO } from '../../../utils/amounts.js';
import { formatCsvFile } from '../../../utils/csv.js';
import { WALLET_CURRENCIES } from '../../../utils/currencies.js';
import { getSydneyDate } from '../../../utils/dates.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { listPlatformDayTotals } from '../../core/ledger/balances.js';
import { ACCOUNT_LABELS } from './labels.js';

const ACCOUNT_NAMES = Object.values(PLATFORM_ACCOUNTS).map(({ name }) => name);

const HEADERS = {
  date: 'Date (Sydney)',
  currency: 'Currency',
  label: 'Line',
  amountIn: 'Money in',
  amountOut: 'Money out',
  balance: 'Customer funds',
};

/** Explains the change in customers' funds on a Sydney date, by default today. */
export async function getReconciliation(context, query) {
  const today = getSydneyDate(context.clock.now());
  const { date = today } = query;
  const totals = await listPlatformDayTotals(context, date);

  const currencies = WALLET_CURRENCIES.map((currency) =>
    reconcileCurrency(
      currency,
      totals.filter((total) => total.currency === currency),
    ),
  );
  return { date, today, currencies };
}

export async function exportReconciliation(context, { operatorId, ...query }) {
  const { date, currencies } = await getReconciliation(context, query);
  const records = currencies.flatMap(({ currency, openingBalance, lines, closingBalance }) =>
    [
      { label: 'Opening balance', balance: openingBalance },
      ...lines.map((line) => ({ ...line, label: ACCOUNT_LABELS[line.account] })),
      { label: 'Closing balance', balance: closingBalance },
    ].map((record) => ({ ...record, date, currency })),
  );

  const action = 'report_reconciliation_downloaded';
  await recordAuditEntry(context, { operatorId, action, details: { date } });
  return { fileName: `boab-reconciliation-${date}.csv`, csv: formatCsvFile(HEADERS, records) };
}

// Each currency sums to zero, so customers hold the negative of the platform's total, and a debit of
// a platform account is money in.
function reconcileCurrency(currency, totals) {
  const closingBalance = sumAmounts(totals.map((total) => total.closingBalance.neg()));
  const change = sumAmounts(totals.map(({ debit, credit }) => debit.minus(credit)));
  const lines = totals
    .filter(({ debit, credit }) => debit.plus(credit).gt(ZERO))
    .sort(
      (left, right) => ACCOUNT_NAMES.indexOf(left.account) - ACCOUNT_NAMES.indexOf(right.account),
    )
    .map(({ account, debit, credit }) => ({
      account,
      amountIn: formatAmount(debit, currency),
      amountOut: formatAmount(credit, currency),
    }));

  return {
    currency,
    openingBalance: formatAmount(closingBalance.minus(change), currency),
    lines,
    closingBalance: formatAmount(closingBalance, currency),
  };
}
