import { useIsExpired } from '../../hooks/useDeadline';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useGetOtcRequestQuery, useOtcRequestState } from '../../services/otcApi';
import { isRequestOpen } from './otcStatus';

const POLLING_INTERVAL_MS = 3000;

/** Queries a request, polls it while it is open, and expires its quote without a round trip. */
export function useLiveOtcRequest(otcRequestId) {
  const { currentData: request } = useOtcRequestState(otcRequestId);
  const isEnabled = request !== undefined && isRequestOpen(request);
  const query = useGetOtcRequestQuery(
    otcRequestId,
    usePollingOptions(POLLING_INTERVAL_MS, { isEnabled }),
  );
  const isExpired = useIsExpired(request?.deadlineMs);

  if (!isExpired) return query;
  return {
    ...query,
    currentData: { ...request, status: 'expired', updatedAt: request.quoteExpiresAt },
  };
}
