import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/layout/ListScreen';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useListOperatorTransfersInfiniteQuery } from '../../../services/operatorApi';
import { EmptyList } from '../EmptyList';
import { POLLING_INTERVAL_MS } from '../polling';
import { CustomerTransferRow } from '../Transfers/TransferRows';

export function CustomerTransfersScreen({ route }) {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const transfersQuery = useListOperatorTransfersInfiniteQuery(
    { userId: customerId },
    usePollingOptions(POLLING_INTERVAL_MS),
  );
  const renderTransfer = useCallback(
    (transfer) => (
      <CustomerTransferRow transfer={transfer} isReceived={transfer.toUserId === customerId} />
    ),
    [customerId],
  );

  return (
    <ListScreen
      title={t('operator.customer.transfers')}
      query={transfersQuery}
      renderItem={renderTransfer}
      emptyState={
        <EmptyList
          icon="paper-plane"
          textKey="operator.transfers.empty.customer"
          query={transfersQuery}
        />
      }
    />
  );
}
