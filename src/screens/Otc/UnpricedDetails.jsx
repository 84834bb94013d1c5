import { addHours } from 'date-fns/addHours';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/rows/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetConfigQuery } from '../../services/configApi';
import { ReferencePriceRow } from './ReferencePriceRow';

export function UnpricedDetails({ request }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const { data: config } = useGetConfigQuery();
  if (!config) return null;

  const expiresAt = addHours(request.createdAt, config.otc.requestTtlHours).toISOString();
  return (
    <Card padding="detailRows">
      <ReferencePriceRow pair={request} />
      <DetailRow label={t('otc.detail.openUntil')} value={formatRelativeDateTime(expiresAt)} />
    </Card>
  );
}
