import { bankDepositCaseTypes } from '../../funding/bankDeposits/caseTypes.js';
import { chargebackCaseTypes } from '../../funding/chargebacks/caseTypes.js';
import { fundingCaseTypes } from '../../funding/fundings/caseTypes.js';
import { refundCaseTypes } from '../../funding/refunds/caseTypes.js';
import { debtCaseTypes } from '../../funding/repayments/caseTypes.js';
import { detailsCaseTypes } from '../../identity/details/caseTypes.js';
import { kycCaseTypes } from '../../identity/kyc/caseTypes.js';
import { currencyRateCaseTypes } from '../../sending/currencyRates/caseTypes.js';
import { transferCaseTypes } from '../../sending/transfers/caseTypes.js';
import { helpCaseTypes } from '../../support/help/caseTypes.js';
import { otcCaseTypes } from '../../trading/otc/caseTypes.js';
import { monitoringCaseTypes } from '../monitoring/caseTypes.js';
import { sanctionsCaseTypes } from '../screenings/caseTypes.js';

/** README.md describes an entry. The console shows the queues in the order of their first type. */
export const CASE_TYPES = {
  ...kycCaseTypes,
  ...transferCaseTypes,
  ...fundingCaseTypes,
  ...refundCaseTypes,
  ...currencyRateCaseTypes,
  ...otcCaseTypes,
  ...helpCaseTypes,
  ...detailsCaseTypes,
  ...sanctionsCaseTypes,
  ...chargebackCaseTypes,
  ...debtCaseTypes,
  ...bankDepositCaseTypes,
  ...monitoringCaseTypes,
};

export const QUEUE_NAMES = [...new Set(Object.values(CASE_TYPES).map(({ queue }) => queue))];

export function listQueueTypes(queueName) {
  return Object.keys(CASE_TYPES).filter((type) => CASE_TYPES[type].queue === queueName);
}
