import { useTranslation } from 'react-i18next';
import { useAppConfig } from '../../../hooks/useAppConfig';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFileSharing } from '../../../hooks/useFileSharing';
import { useTransferFormatters } from '../../../hooks/useTransferFormatters';
import { buildReceipt } from './buildReceipt';

export function useReceiptSharing(transfer) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const appConfig = useAppConfig();
  const formatters = useTransferFormatters();
  const { isSharing, shareDocument } = useFileSharing(t('send.detail.shareFailed'));

  function shareReceipt() {
    const receipt = buildReceipt(transfer, { t, formatters, user, appConfig });
    const fileName = t('send.receipt.fileName', { reference: transfer.reference });
    return shareDocument(fileName, receipt);
  }

  return { shareReceipt, isSharing };
}
