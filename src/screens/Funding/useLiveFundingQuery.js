import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useGetFundingQuery, useGetFundingState } from '../../services/fundingsApi';

const POLLING_INTERVAL_MS = 2000;

/** Queries a funding, and polls it for as long as it is pending. */
export function useLiveFundingQuery(fundingId) {
  const { currentData: funding } = useGetFundingState(fundingId);
  const isEnabled = funding?.status === 'pending';
  return useGetFundingQuery(fundingId, usePollingOptions(POLLING_INTERVAL_MS, { isEnabled }));
}
