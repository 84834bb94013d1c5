import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useListOperatorTransfersInfiniteQuery } from '../../../services/operatorApi';
import { POLLING_INTERVAL_MS } from '../polling';
import { QueueScreen } from '../QueueScreen';
import { QueuedTransferRow } from './TransferRows';

const renderTransfer = (transfer) => <QueuedTransferRow transfer={transfer} />;

function TransferQueueScreen({ status, emptyIcon }) {
  const pollingOptions = usePollingOptions(POLLING_INTERVAL_MS);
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
