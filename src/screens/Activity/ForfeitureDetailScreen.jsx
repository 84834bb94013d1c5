import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/AssetIcon';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { DetailRow } from '../../components/DetailRow';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ASSETS } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';

export function ForfeitureDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormatters();
  const { amount, currency, createdAt } = route.params.activity;

  return (
    <Screen title={t('activity.forfeiture.title')}>
      <DetailHeader
        icon={<AssetIcon asset={currency} size={64} />}
        amount={formatAmount(amount, currency)}
        caption={t('activity.forfeiture.caption')}
      />
      <Card padding="detailRows">
        <DetailRow label={t('activity.forfeiture.asset')} value={ASSETS[currency].name} />
        <DetailRow
          label={t('activity.forfeiture.value')}
          value={t('activity.forfeiture.underOneCent')}
        />
        <DetailRow label={t('activity.forfeiture.date')} value={formatDateTime(createdAt)} />
      </Card>
      <Footnote>{t('activity.forfeiture.explanation')}</Footnote>
    </Screen>
  );
}
