import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useGetFundingQuery, useFundingState } from '../../services/fundingsApi';

const POLLING_INTERVAL_MS = 2000;

/** Queries a funding, and polls it for as long as it is pending. */
export function useLiveFundingQuery(fundingId) {
  const { currentData: funding } = useFundingState(fundingId);
  const isEnabled = funding?.status === 'pending';
  return useGetFundingQuery(fundingId, usePollingOptions(POLLING_INTERVAL_MS, { isEnabled }));
}
