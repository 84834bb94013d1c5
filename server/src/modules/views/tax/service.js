import { listParcels } from '../../trading/holdings/parcels.js';
import { listHoldingEvents } from '../../trading/holdings/service.js';
import { getFinancialYearTimes } from '../statements/financialYears.js';
import { formatTaxReport } from './responses.js';

export async function getTaxReport(context, { userId, financialYear }) {
  const period = getFinancialYearTimes(financialYear);
  const events = await listHoldingEvents(context, { userId, ...period });
  const parcels = await listParcels(context, { userId, events });

  return formatTaxReport({
    financialYear,
    parcels: parcels.map((parcel) => ({
      ...parcel,
      gainAud: parcel.proceedsAud.minus(parcel.costAud),
      isHeldOver12Months: isHeldOver12Months(parcel),
    })),
    interestEvents: events.filter(({ type }) => type === 'interest'),
  });
}

/** The days of acquisition and disposal do not count, so a sale on the anniversary is too early. */
function isHeldOver12Months({ acquisition, disposal }) {
  if (!acquisition) return false;

  const anniversary = acquisition.date.replace(/^\d{4}/, (year) => Number(year) + 1);
  return disposal.date > anniversary;
}
