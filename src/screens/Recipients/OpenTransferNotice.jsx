import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useGetRecipientTotalQuery } from '../../services/recipientsApi';

/** Warns that an edit does not reach a transfer to `recipientId` that is still in progress. */
export function OpenTransferNotice({ recipientId }) {
  const { t } = useTranslation();
  const { currentData: total } = useGetRecipientTotalQuery(recipientId);
  return <Notice message={total?.hasOpenTransfer ? t('recipients.form.openTransfer') : null} />;
}
