import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { CopyableDetailRow } from '../../components/rows/DetailRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useListTransfersInfiniteQuery } from '../../services/transfersApi';
import { groupDigits } from '../../utils/groupDigits';
import { createPaymentLink } from '../../utils/paymentLinks';
import { PaymentCodeCard } from './PaymentCodeCard';
import { ReceivedTransferRow } from './ReceivedTransferRow';

const POLLING_INTERVAL_MS = 5000;
const RECEIVED_FILTER = { direction: 'in' };

const renderTransfer = (transfer) => <ReceivedTransferRow transfer={transfer} />;

export function ReceiveScreen() {
  const { t } = useTranslation();
  const { shareText } = useDeviceServices();
  const user = useCurrentUser();
  const { legalName, handle } = user;
  const query = useListTransfersInfiniteQuery(
    RECEIVED_FILTER,
    usePollingOptions(POLLING_INTERVAL_MS),
  );
  const walletId = groupDigits(user.walletId);
  const link = createPaymentLink(user.walletId);

  return (
    <ListScreen
      isInline
      title={t('receive.title')}
      query={query}
      renderItem={renderTransfer}
      skeleton={<ListSkeleton rowCount={2} />}
      header={
        <>
          <PaymentCodeCard name={legalName} link={link} />
          <Card padding="detailRows">
            <CopyableDetailRow label={t('receive.handle')} value={`@${handle}`} />
            <CopyableDetailRow label={t('receive.walletId')} value={walletId} />
          </Card>
          <SectionHeader title={t('receive.received')} />
        </>
      }
      emptyState={
        <Card padding="detailRows">
          <EmptyState
            isCompact
            illustration="wallet"
            title={t('receive.emptyTitle')}
            message={t('receive.emptyMessage')}
          />
        </Card>
      }
      footer={
        <Button
          icon="share-outline"
          label={t('receive.share')}
          onPress={() => shareText(t('receive.shareMessage', { handle, walletId, link }))}
        />
      }
    />
  );
}
