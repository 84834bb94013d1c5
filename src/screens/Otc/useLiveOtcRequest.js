import { useIsExpired } from '../../hooks/useDeadline';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useIsScreenSubmitting } from '../../hooks/useSubmit';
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
  // An acceptance in flight may have reached the server before the deadline.
  const isSubmitting = useIsScreenSubmitting();

  if (!isExpired || isSubmitting) return query;
  return {
    ...query,
    currentData: { ...request, status: 'expired', updatedAt: request.quoteExpiresAt },
  };
}
