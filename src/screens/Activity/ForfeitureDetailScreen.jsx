import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { Card } from '../../components/layout/Card';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { DateTimeRow } from '../../components/rows/DateTimeRow';
import { DetailRow } from '../../components/rows/DetailRow';
import { Footnote } from '../../components/text/Footnote';
import { Screen } from '../../components/layout/Screen';
import { getAssetName } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';

export function ForfeitureDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { amount, currency, createdAt } = route.params.activity;

  return (
    <Screen title={t('activity.forfeiture.title')}>
      <DetailHeader
        icon={<AssetIcon asset={currency} size={64} />}
        amount={formatAmount(amount, currency)}
        caption={t('activity.forfeiture.caption')}
      />
      <Card padding="detailRows">
        <DetailRow label={t('activity.forfeiture.asset')} value={getAssetName(currency)} />
        <DetailRow
          label={t('activity.forfeiture.value')}
          value={t('activity.forfeiture.underOneCent')}
        />
        <DateTimeRow label={t('activity.forfeiture.date')} timestamp={createdAt} />
      </Card>
      <Footnote>{t('activity.forfeiture.explanation')}</Footnote>
    </Screen>
  );
}
