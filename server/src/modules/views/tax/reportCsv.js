import { translateColumns } from '../../../utils/csv.js';
import { getTaxReport } from './service.js';

const COLUMN_LABELS = {
  date: { en: 'Date', fr: 'Date' },
  type: { en: 'Type', fr: 'Type' },
  asset: { en: 'Asset', fr: 'Actif' },
  amount: { en: 'Amount', fr: 'Quantité' },
  acquiredDate: { en: 'Date acquired', fr: 'Date d’acquisition' },
  costAud: { en: 'Cost (AUD)', fr: 'Coût (AUD)' },
  proceedsAud: { en: 'Proceeds (AUD)', fr: 'Produit (AUD)' },
  gainAud: { en: 'Gain or loss (AUD)', fr: 'Gain ou perte (AUD)' },
  isHeldOver12Months: { en: 'Held over 12 months', fr: 'Détenu plus de 12 mois' },
  incomeAud: { en: 'Interest income (AUD)', fr: 'Revenu d’intérêts (AUD)' },
};

const TYPE_LABELS = {
  sale: { en: 'Sale', fr: 'Vente' },
  swap: { en: 'Swap', fr: 'Échange' },
  forfeiture: { en: 'Small balance given up', fr: 'Reliquat abandonné' },
  interest: { en: 'Interest', fr: 'Intérêts' },
};

const BOOLEAN_LABELS = { true: { en: 'Yes', fr: 'Oui' }, false: { en: 'No', fr: 'Non' } };

/** Returns the disposals and then the interest payments of a tax report, for sendCsv. */
export async function createReportCsv(context, { userId, financialYear, language }) {
  const { items, interestPayments } = await getTaxReport(context, { userId, financialYear });
  return {
    fileName: `boab-tax-report-${financialYear - 1}-${financialYear}.csv`,
    columns: translateColumns(COLUMN_LABELS, language),
    batches: [
      items.map((disposal) => toDisposalRecord(disposal, language)),
      interestPayments.map((payment) => toInterestRecord(payment, language)),
    ],
    // The file has no text from users, and escaping would turn a loss such as -3.00 into text.
    escape_formulas: false,
  };
}

function toDisposalRecord(disposal, language) {
  return {
    ...disposal,
    date: disposal.disposedDate,
    type: TYPE_LABELS[disposal.type][language],
    isHeldOver12Months: BOOLEAN_LABELS[disposal.isHeldOver12Months][language],
  };
}

function toInterestRecord({ paidDate, asset, amount, valueAud }, language) {
  return {
    date: paidDate,
    type: TYPE_LABELS.interest[language],
    asset,
    amount,
    incomeAud: valueAud,
  };
}
