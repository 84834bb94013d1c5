import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useListOperatorTransfersInfiniteQuery } from '../../../services/operatorApi';
import { POLLING_INTERVAL_MS } from '../polling';
import { QueueScreen } from '../QueueScreen';
import { FlaggedTransferRow } from './TransferRows';

const renderTransfer = (transfer) => <FlaggedTransferRow transfer={transfer} />;

export function FlaggedTransfersScreen() {
  const transfersQuery = useListOperatorTransfersInfiniteQuery(
    { status: 'flagged' },
    usePollingOptions(POLLING_INTERVAL_MS),
  );

  return (
    <QueueScreen
      name="flagged_transfers"
      query={transfersQuery}
      renderItem={renderTransfer}
      emptyKey="operator.transfers.empty.flagged"
    />
  );
}
