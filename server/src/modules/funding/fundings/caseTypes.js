import { createOverpaymentOutcomes } from '../corrections/service.js';
import {
  getOperatorFunding,
  loadUnpaidFundingCorrection,
  resolveAsCredited,
  resolveAsFailed,
} from './review.js';

const FUNDING_CASE = {
  queue: 'stuck_transfers',
  loadSubject: getOperatorFunding,
  outcomes: { credited: resolveAsCredited, failed: resolveAsFailed },
};

export const fundingCaseTypes = {
  unconfirmed_funding: FUNDING_CASE,
  mismatched_funding: FUNDING_CASE,
  late_funding: FUNDING_CASE,
  contradicted_funding: {
    ...FUNDING_CASE,
    outcomes: { handled: null, ...createOverpaymentOutcomes(loadUnpaidFundingCorrection) },
  },
};
