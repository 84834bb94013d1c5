import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { DateTimeRow } from '../../components/rows/DateTimeRow';
import { DetailRow } from '../../components/rows/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';

/** @param {{ move: import('../../services/vaultApi').VaultMove }} props */
export function VaultMoveSummary({ move: { type, valueAud, createdAt } }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const [source, destination] = type === 'deposit' ? ['wallet', 'vault'] : ['vault', 'wallet'];

  return (
    <Card padding="detailRows">
      <DetailRow label={t('vault.details.from')} value={t(`vault.accounts.${source}`)} />
      <DetailRow label={t('vault.details.to')} value={t(`vault.accounts.${destination}`)} />
      <DateTimeRow label={t('vault.details.date')} timestamp={createdAt} />
      <DetailRow label={t('vault.details.value')} value={formatAud(valueAud)} />
    </Card>
  );
}
