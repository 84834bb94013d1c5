import { useFirstPagePollingOptions } from '../../../hooks/useFirstPagePollingOptions';
import {
  useListOperatorTransfersInfiniteQuery,
  useOperatorTransfersState,
} from '../../../services/operatorApi';
import { POLLING_INTERVAL_MS } from '../polling';
import { QueueScreen } from '../QueueScreen';
import { QueuedTransferRow } from './TransferRows';

const renderTransfer = (transfer) => <QueuedTransferRow transfer={transfer} />;

function TransferQueueScreen({ status, emptyIcon }) {
  const pollingOptions = useFirstPagePollingOptions(
    POLLING_INTERVAL_MS,
    useOperatorTransfersState({ status }),
  );
  const transfersQuery = useListOperatorTransfersInfiniteQuery({ status }, pollingOptions);

  return (
    <QueueScreen
      name={`${status}_transfers`}
      query={transfersQuery}
      renderItem={renderTransfer}
      emptyIcon={emptyIcon}
      emptyKey={`operator.transfers.empty.${status}`}
    />
  );
}

export function FlaggedTransfersScreen() {
  return <TransferQueueScreen status="flagged" emptyIcon="flag" />;
}

export function StuckTransfersScreen() {
  return <TransferQueueScreen status="stuck" emptyIcon="checkmark-done" />;
}
