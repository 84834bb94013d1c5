import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { useFormatters } from '../../../hooks/useFormatters';

export function ChargebackCaseDetails({ staffCase: { subject } }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const { amountAud, owedAud, status, reason, reference, disputeRef } = subject;

  return (
    <>
      <SectionHeader title={t('cases.dispute.title')} />
      <Card padding="detailRows">
        <DetailRow label={t('funding.amount')} value={formatAud(amountAud)} />
        <DetailRow label={t('cases.dispute.owed')} value={formatAud(owedAud)} />
        <DetailRow label={t('cases.card.status')} value={t(`cases.dispute.statuses.${status}`)} />
        {reason ? <DetailRow label={t('cases.dispute.reason')} value={reason} /> : null}
        <CopyableDetailRow label={t('funding.reference')} value={reference} />
        <CopyableDetailRow label={t('cases.card.processorRef')} value={disputeRef} />
      </Card>
    </>
  );
}
