import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useGetTransferQuery, useTransferState } from '../../../services/transfersApi';
import { isSettled } from '../transferStatus';

const PAYOUT_POLLING_INTERVAL_MS = 2000;
const REVIEW_POLLING_INTERVAL_MS = 10_000;

/** Loads the transfer `transferId`, and polls until it is settled. */
export function useLiveTransferQuery(transferId) {
  const { currentData: transfer } = useTransferState(transferId);
  const intervalMs =
    transfer?.status === 'flagged' ? REVIEW_POLLING_INTERVAL_MS : PAYOUT_POLLING_INTERVAL_MS;
  const isEnabled = transfer !== undefined && !isSettled(transfer);
  return useGetTransferQuery(transferId, usePollingOptions(intervalMs, { isEnabled }));
}
