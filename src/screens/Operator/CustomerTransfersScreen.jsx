import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/ListScreen';
import { useListOperatorTransfersInfiniteQuery } from '../../services/operatorApi';
import { EmptyList } from './EmptyList';
import { SentTransferRow } from './TransferRows';

const renderTransfer = (transfer) => <SentTransferRow transfer={transfer} />;

export function CustomerTransfersScreen({ route }) {
  const { t } = useTranslation();
  const transfersQuery = useListOperatorTransfersInfiniteQuery({ userId: route.params.customerId });

  return (
    <ListScreen
      title={t('operator.customer.transfers')}
      query={transfersQuery}
      renderItem={renderTransfer}
      emptyState={
        <EmptyList
          icon="paper-plane"
          textKey="operator.transfers.empty.sent"
          query={transfersQuery}
        />
      }
    />
  );
}
