import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppConfig } from '../../../hooks/useAppConfig';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useTransferFormatters } from '../../../hooks/useTransferFormatters';
import { showErrorToast } from '../../../utils/toasts';
import { buildReceipt } from './buildReceipt';
import { renderReceiptHtml } from './renderReceiptHtml';

export function useReceiptSharing(transfer) {
  const { t, i18n } = useTranslation();
  const { sharePdf } = useDeviceServices();
  const user = useCurrentUser();
  const appConfig = useAppConfig();
  const formatters = useTransferFormatters();
  const [isSharing, setIsSharing] = useState(false);

  async function shareReceipt() {
    const receipt = buildReceipt(transfer, { t, formatters, user, appConfig });
    const html = renderReceiptHtml(receipt, i18n.language);
    const fileName = t('send.receipt.fileName', { reference: transfer.reference });

    setIsSharing(true);
    await sharePdf({ fileName, html }).catch(() => showErrorToast(t('send.detail.shareFailed')));
    setIsSharing(false);
  }

  return { shareReceipt, isSharing };
}
