import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components/feedback/QueryState';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Footnote } from '../../../components/text/Footnote';
import { useListOperatorTransfersInfiniteQuery } from '../../../services/operatorApi';
import { EvidenceTransferRow } from './TransferRows';

const PAGE_SIZE = 6;

function TransferList({ transfers }) {
  const { t } = useTranslation();
  if (transfers.length === 0) return <Footnote>{t('operator.transfers.recent.none')}</Footnote>;

  return (
    <Card padding="listRows">
      {transfers.map((transfer) => (
        <EvidenceTransferRow key={transfer.id} transfer={transfer} />
      ))}
    </Card>
  );
}

/** The latest transfers from the sender of `transfer`, without that one. */
export function RecentTransfers({ transfer: { id, userId } }) {
  const { t } = useTranslation();
  const query = useListOperatorTransfersInfiniteQuery({ senderId: userId, limit: PAGE_SIZE });

  return (
    <>
      <SectionHeader title={t('operator.transfers.recent.title')} />
      <QueryState isInline query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({ pages }) => (
          <TransferList transfers={pages[0].items.filter((item) => item.id !== id)} />
        )}
      </QueryState>
    </>
  );
}
