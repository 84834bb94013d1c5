import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../utils/getErrorMessage';
import { renderDocumentHtml } from '../utils/renderDocumentHtml';
import { showErrorToast } from '../utils/toasts';
import { useDeviceServices } from './useDeviceServices';

/** Shares a file through the phone's share sheet, and shows `failureMessage` if the phone cannot. */
export function useFileSharing(failureMessage) {
  const { t, i18n } = useTranslation();
  const { sharePdf, shareCsv } = useDeviceServices();
  const [isSharing, setIsSharing] = useState(false);

  async function runSharing(share) {
    setIsSharing(true);
    await share().catch(() => showErrorToast(failureMessage));
    setIsSharing(false);
  }

  return {
    isSharing,
    /** `document` is the argument of renderDocumentHtml. */
    shareDocument: (fileName, document) =>
      runSharing(() => sharePdf({ fileName, html: renderDocumentHtml(document, i18n.language) })),
    /** `download` is the promise of a mutation that resolves to CSV text. */
    shareDownload: (fileName, download) =>
      runSharing(async () => {
        const { data: content, error } = await download;
        if (error) showErrorToast(getErrorMessage(t, error));
        else await shareCsv({ fileName, content });
      }),
  };
}
