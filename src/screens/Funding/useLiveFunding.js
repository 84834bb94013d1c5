import { usePollingOptions } from '../../hooks/usePollingOptions';
import { fundingsApi, useGetFundingQuery } from '../../services/fundingsApi';

const POLLING_INTERVAL_MS = 2000;

/** Queries a funding, and polls it for as long as it is pending. */
export function useLiveFunding(fundingId) {
  const { data: funding } = fundingsApi.endpoints.getFunding.useQueryState(fundingId);
  const isEnabled = funding?.status === 'pending';
  return useGetFundingQuery(fundingId, usePollingOptions(POLLING_INTERVAL_MS, { isEnabled }));
}
