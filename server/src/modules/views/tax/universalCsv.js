import { formatAmount, ZERO } from '../../../utils/amounts.js';
import { listHoldingEvents } from '../../trading/holdings/service.js';
import { getFinancialYearTimes } from '../statements/financialYears.js';

// The fee columns stay empty: the spread is part of the price, and would otherwise count twice.
const COLUMNS = [
  'Date',
  'Sent Amount',
  'Sent Currency',
  'Received Amount',
  'Received Currency',
  'Fee Amount',
  'Fee Currency',
  'Net Worth Amount',
  'Net Worth Currency',
  'Label',
  'Description',
  'TxHash',
];

const FIELDS_BY_TYPE = {
  purchase: { Description: 'Buy' },
  sale: { Description: 'Sell' },
  swap: { Description: 'Swap' },
  interest: { Description: 'Vault interest', Label: 'lending interest' },
  forfeiture: { Description: 'Small balance given up', Label: 'lost' },
};

/** Returns a year's trades and interest in the layout that crypto tax services import, for sendCsv. */
export async function createUniversalCsv(context, { userId, financialYear }) {
  const events = await listHoldingEvents(context, {
    userId,
    ...getFinancialYearTimes(financialYear),
  });

  // The two events of a swap share a resource, and each fills one side of its record.
  const recordsByResource = new Map();
  for (const event of events) {
    const record = { ...recordsByResource.get(event.resourceId), ...toRecord(event) };
    recordsByResource.set(event.resourceId, record);
  }

  return {
    fileName: `boab-transactions-${financialYear - 1}-${financialYear}.csv`,
    columns: COLUMNS,
    batches: [[...recordsByResource.values()]],
    // An importer would read the mark as part of the first header.
    bom: false,
  };
}

function toRecord({ type, asset, amount, valueAud, occurredAt }) {
  return {
    Date: occurredAt.toISOString().slice(0, 'YYYY-MM-DD HH:mm:ss'.length).replace('T', ' '),
    ...toAmountFields(amount.gt(ZERO) ? 'Received' : 'Sent', amount.abs(), asset),
    ...(type === 'purchase' && toAmountFields('Sent', valueAud, 'AUD')),
    ...(type === 'sale' && toAmountFields('Received', valueAud, 'AUD')),
    ...toAmountFields('Net Worth', valueAud, 'AUD'),
    ...FIELDS_BY_TYPE[type],
  };
}

function toAmountFields(prefix, amount, currency) {
  return { [`${prefix} Amount`]: formatAmount(amount, currency), [`${prefix} Currency`]: currency };
}
