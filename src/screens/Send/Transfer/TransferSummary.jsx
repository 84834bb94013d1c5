import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { TracingRows } from '../../../components/rows/TracingRows';
import { useTransferFormatters } from '../../../hooks/useTransferFormatters';
import { isLocalPayout } from '../../../utils/isLocalPayout';
import { PaymentRows } from '../PaymentRows';
import { getTextContext, isPaidFor } from '../transferStatus';

export function TransferSummary({ transfer }) {
  const { t } = useTranslation();
  const { formatAud, formatRate, getAccountRow } = useTransferFormatters();
  const { reference, paymentReference, sender, recipient, sendAud, feeAud } = transfer;

  return (
    <Card padding="detailRows">
      <CopyableDetailRow label={t('send.labels.reference')} value={reference} />
      {paymentReference ? (
        <DetailRow label={t('send.paymentReference.label')} value={paymentReference} />
      ) : null}
      {sender ? null : (
        <>
          <DetailRow
            label={t(isPaidFor(transfer) ? 'send.labels.youSent' : 'send.labels.amount', {
              context: getTextContext(transfer),
            })}
            value={formatAud(sendAud)}
          />
          <DetailRow
            label={t('send.labels.fee')}
            value={Number(feeAud) === 0 ? t('funding.noFee') : formatAud(feeAud)}
          />
          <PaymentRows payment={transfer} />
        </>
      )}
      {isLocalPayout(transfer) ? null : (
        <DetailRow label={t('send.labels.rate')} value={formatRate(transfer)} />
      )}
      <DetailRow {...getAccountRow(sender ?? recipient)} />
      <TracingRows providerReference={transfer.payoutRef} createdAt={transfer.createdAt} />
    </Card>
  );
}
