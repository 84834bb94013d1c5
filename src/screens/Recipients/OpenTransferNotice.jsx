import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useListTransfersInfiniteQuery } from '../../services/transfersApi';

const OPEN_STATUSES = ['processing', 'flagged'];

/** Warns that an edit does not reach a transfer to `recipientId` that is still in progress. */
export function OpenTransferNotice({ recipientId }) {
  const { t } = useTranslation();
  const { currentData } = useListTransfersInfiniteQuery({ direction: 'out' });
  const hasOpenTransfer = currentData?.pages[0].items.some(
    (transfer) => transfer.recipientId === recipientId && OPEN_STATUSES.includes(transfer.status),
  );
  return <Notice message={hasOpenTransfer ? t('recipients.form.openTransfer') : null} />;
}
