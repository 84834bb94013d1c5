import { toSinglePage } from '../../../db/paging.js';
import { formatAmount, sumField } from '../../../utils/amounts.js';
import { getFinancialYearDates } from '../statements/financialYears.js';

export function formatTaxReport({ financialYear, parcels, interestEvents }) {
  const formatTotal = (rows, key) => formatAmount(sumField(rows, key), 'AUD');
  const shortTermParcels = parcels.filter((parcel) => !parcel.isHeldOver12Months);
  const longTermParcels = parcels.filter((parcel) => parcel.isHeldOver12Months);
  return {
    financialYear,
    ...getFinancialYearDates(financialYear),
    ...toSinglePage(parcels.map(formatParcel)),
    interestPayments: interestEvents.map(formatInterest),
    proceedsAud: formatTotal(parcels, 'proceedsAud'),
    costAud: formatTotal(parcels, 'costAud'),
    gainAud: formatTotal(parcels, 'gainAud'),
    shortTermGainAud: formatTotal(shortTermParcels, 'gainAud'),
    longTermGainAud: formatTotal(longTermParcels, 'gainAud'),
    interestIncomeAud: formatTotal(interestEvents, 'valueAud'),
  };
}

function formatParcel({ disposal, acquisition, amount, isHeldOver12Months, ...parcel }, index) {
  const { type, resourceId, asset } = disposal;
  return {
    id: String(index + 1),
    type,
    resourceId,
    asset,
    amount: formatAmount(amount, asset),
    acquiredDate: acquisition?.date ?? null,
    disposedDate: disposal.date,
    costAud: formatAmount(parcel.costAud, 'AUD'),
    proceedsAud: formatAmount(parcel.proceedsAud, 'AUD'),
    gainAud: formatAmount(parcel.gainAud, 'AUD'),
    isHeldOver12Months,
  };
}

function formatInterest({ resourceId, asset, amount, valueAud, date }) {
  return {
    id: resourceId,
    asset,
    amount: formatAmount(amount, asset),
    valueAud: formatAmount(valueAud, 'AUD'),
    paidDate: date,
  };
}
