import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { DateTimeRow } from '../../components/rows/DateTimeRow';
import { CopyableDetailRow, DetailRow } from '../../components/rows/DetailRow';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { StatusBadge } from '../../components/feedback/StatusBadge';
import { SupportButton } from '../../components/buttons/SupportButton';
import { getAssetName } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetTradeQuery } from '../../services/tradesApi';
import { ReportProblemLink } from '../../components/help/ReportProblemLink';
import { PriceTerms } from './PriceTerms';
import { TradeAmountRows } from '../../components/trading/TradeAmountRows';

function TradeDetail({ trade }) {
  const { t } = useTranslation();
  const { formatAmount, formatAud } = useFormatters();
  const direction = trade.side === 'buy' ? 'in' : 'out';

  return (
    <>
      <DetailHeader
        icon={<AssetIcon asset={trade.base} size={64} />}
        amount={formatAmount(trade.baseAmount, trade.base)}
        caption={t(`common.activity.trade.${direction}`, { asset: getAssetName(trade.base) })}
        badge={<StatusBadge tone="positive" label={t('trade.detail.completed')} />}
      />
      <Card padding="detailRows">
        <CopyableDetailRow label={t('trade.detail.reference')} value={trade.reference} />
        <TradeAmountRows trade={trade} />
        {trade.quote === 'AUD' ? null : (
          <DetailRow label={t('trade.detail.valueAud')} value={formatAud(trade.valueAud)} />
        )}
        <DateTimeRow label={t('trade.detail.date')} timestamp={trade.createdAt} />
      </Card>
      <PriceTerms terms={trade} />
      <ReportProblemLink resourceType="trade" resource={trade} />
    </>
  );
}

export function TradeDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const tradeQuery = useGetTradeQuery(route.params.tradeId);
  const asset = tradeQuery.currentData?.base;

  const footer = asset ? (
    <Button
      variant="secondary"
      label={t('trade.detail.viewAsset', { asset, assetName: getAssetName(asset) })}
      onPress={() => navigation.navigate('AssetDetail', { asset }, { pop: true })}
    />
  ) : null;

  return (
    <Screen
      title={t('trade.detail.title')}
      refreshQuery={tradeQuery}
      headerAction={<SupportButton reference={tradeQuery.currentData?.reference} />}
      footer={footer}
    >
      <QueryState query={tradeQuery} skeleton={<DetailSkeleton />}>
        {(trade) => <TradeDetail trade={trade} />}
      </QueryState>
    </Screen>
  );
}
