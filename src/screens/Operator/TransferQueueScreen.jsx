import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/ListScreen';
import { useFirstPagePollingOptions } from '../../hooks/useFirstPagePollingOptions';
import {
  useListOperatorTransfersInfiniteQuery,
  useOperatorTransfersState,
} from '../../services/operatorApi';
import { EmptyList } from './EmptyList';
import { POLLING_INTERVAL_MS } from './polling';
import { QueuedTransferRow } from './TransferRows';

const renderTransfer = (transfer) => <QueuedTransferRow transfer={transfer} />;

function TransferQueueScreen({ status, emptyIcon }) {
  const { t } = useTranslation();
  const pollingOptions = useFirstPagePollingOptions(
    POLLING_INTERVAL_MS,
    useOperatorTransfersState({ status }),
  );
  const transfersQuery = useListOperatorTransfersInfiniteQuery({ status }, pollingOptions);

  return (
    <ListScreen
      title={t(`operator.queues.${status}_transfers`)}
      query={transfersQuery}
      renderItem={renderTransfer}
      emptyState={
        <EmptyList
          icon={emptyIcon}
          textKey={`operator.transfers.empty.${status}`}
          query={transfersQuery}
        />
      }
    />
  );
}

export function FlaggedTransfersScreen() {
  return <TransferQueueScreen status="flagged" emptyIcon="flag" />;
}

export function StuckTransfersScreen() {
  return <TransferQueueScreen status="stuck" emptyIcon="checkmark-done" />;
}
