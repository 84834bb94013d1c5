import { useTranslation } from 'react-i18next';
import { ShareRow } from '../../../components/rows/ShareRow';
import { useFileSharing } from '../../../hooks/useFileSharing';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDownloadTransferReportMutation } from '../../../services/reportsApi';
import { getCustomerName } from '../getCustomerName';
import { TransferRow } from '../Transfers/TransferRows';

export function UnreportedTransferRow({ transfer }) {
  const { t } = useTranslation();
  const { customer, recipient, isOverdue } = transfer;
  const isIncomplete = !recipient.town || !recipient.purpose;

  return (
    <TransferRow
      transfer={transfer}
      name={getCustomerName(customer)}
      subtitle={
        isIncomplete ? t('reports.transfers.incomplete') : `${recipient.name}, ${recipient.town}`
      }
      subtitleColor={isIncomplete ? 'warning' : 'textSecondary'}
      valueCaption={isOverdue ? t('cases.statuses.overdue') : null}
      valueCaptionColor="negative"
    />
  );
}

export function ReportRow({ report }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [downloadReport] = useDownloadTransferReportMutation();
  const { isSharing, shareDownload } = useFileSharing(t('reports.shareFailed'));
  const { id, number, transferCount: count, totalAud, operatorEmail, createdAt } = report;
  const author = t('operator.audit.author', { time: formatTime(createdAt), operatorEmail });

  return (
    <ShareRow
      icon="document-text-outline"
      title={number}
      subtitle={`${t('reports.transfers.summary', { count, totalAud })}\n${author}`}
      isSharing={isSharing}
      onPress={() => shareDownload(`boab-transfers-${number}.csv`, downloadReport(id))}
    />
  );
}
