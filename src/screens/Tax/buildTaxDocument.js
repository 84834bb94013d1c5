import { getCalendarYears } from '../../utils/financialYears';

export const TOTAL_KEYS = [
  'proceedsAud',
  'costAud',
  'shortTermGainAud',
  'longTermGainAud',
  'interestIncomeAud',
];

const DISPOSAL_COLUMNS = ['amount', 'acquired', 'disposed', 'cost', 'proceeds', 'gain', 'longTerm'];
const INTEREST_COLUMNS = ['amount', 'paid', 'income'];

export const getGainLabelKey = ({ gainAud }) =>
  Number(gainAud) < 0 ? 'tax.netLoss' : 'tax.netGain';

function toDisposalCells(
  disposal,
  { t, formatters: { formatAmount, formatAud, formatMediumDate } },
) {
  return [
    formatAmount(disposal.amount, disposal.asset),
    disposal.acquiredDate ? formatMediumDate(disposal.acquiredDate) : t('tax.noAcquisition'),
    formatMediumDate(disposal.disposedDate),
    formatAud(disposal.costAud),
    formatAud(disposal.proceedsAud),
    formatAud(disposal.gainAud),
    t(disposal.isHeldOver12Months ? 'tax.yes' : 'tax.no'),
  ];
}

function toInterestCells({ asset, amount, paidDate, valueAud }, { formatters }) {
  const { formatAmount, formatAud, formatMediumDate } = formatters;
  return [formatAmount(amount, asset), formatMediumDate(paidDate), formatAud(valueAud)];
}

/**
 * Returns the plain text of a tax report, for renderDocumentHtml.
 *
 * @param {import('../../services/taxApi').TaxReport} report
 * @param {{ t: Function, formatters: object, user: object }} context
 */
export function buildTaxDocument(report, context) {
  const {
    t,
    formatters: { formatAud, formatDate },
    user,
  } = context;
  const translateColumns = (keys) => keys.map((key) => t(`tax.columns.${key}`));
  const dates = { startDate: formatDate(report.startDate), endDate: formatDate(report.endDate) };

  const summaryRows = [
    { label: t('tax.customer'), value: user.legalName ?? user.email },
    { label: t('tax.financialYear'), value: t('activity.statements.period', dates) },
    { label: t('tax.preparedOn'), value: formatDate(new Date().toISOString()) },
    ...TOTAL_KEYS.map((key) => ({ label: t(`tax.totals.${key}`), value: formatAud(report[key]) })),
  ];
  const tables = [
    {
      title: t('tax.disposals'),
      columns: translateColumns(DISPOSAL_COLUMNS),
      rows: report.items.map((disposal) => toDisposalCells(disposal, context)),
    },
    {
      title: t('tax.interestIncome'),
      columns: translateColumns(INTEREST_COLUMNS),
      rows: report.interestPayments.map((payment) => toInterestCells(payment, context)),
    },
  ];

  return {
    title: t('tax.title'),
    reference: t('activity.statements.year', getCalendarYears(report.financialYear)),
    amount: formatAud(report.gainAud),
    caption: t(getGainLabelKey(report)),
    sections: [{ title: t('tax.summary'), rows: summaryRows }],
    tables: tables.filter(({ rows }) => rows.length > 0),
    footer: `${t('tax.method')}\n${t('tax.disclaimer')}`,
  };
}
