import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { CopyableDetailRow, DetailRow } from '../../components/rows/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';

export function FundingSummary({ funding, children }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();

  return (
    <Card padding="detailRows">
      <DetailRow label={t('funding.amount')} value={formatAud(funding.amountAud)} />
      <DetailRow label={t('funding.method')} value={t('funding.card')} />
      <DetailRow label={t('funding.fee')} value={t('funding.noFee')} />
      <CopyableDetailRow label={t('funding.reference')} value={funding.reference} />
      {children}
    </Card>
  );
}
