import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/AssetIcon';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { DetailRow } from '../../components/DetailRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { DetailSkeleton } from '../../components/Skeleton';
import { StatusBadge } from '../../components/StatusBadge';
import { SupportButton } from '../../components/SupportButton';
import { ASSETS } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetTradeQuery } from '../../services/tradesApi';
import { PriceTerms } from './PriceTerms';
import { TradeAmountRows } from './TradeAmountRows';

function TradeDetail({ trade }) {
  const { t } = useTranslation();
  const { formatAmount, formatAud, formatDateTime } = useFormatters();
  const direction = trade.side === 'buy' ? 'in' : 'out';

  return (
    <>
      <DetailHeader
        icon={<AssetIcon asset={trade.base} size={64} />}
        amount={formatAmount(trade.baseAmount, trade.base)}
        caption={t(`common.activity.trade.${direction}`, { asset: ASSETS[trade.base].name })}
        badge={<StatusBadge tone="positive" label={t('trade.detail.completed')} />}
      />
      <Card padding="detailRows">
        <TradeAmountRows trade={trade} />
        {trade.quote === 'AUD' ? null : (
          <DetailRow label={t('trade.detail.valueAud')} value={formatAud(trade.valueAud)} />
        )}
        <DetailRow label={t('trade.detail.date')} value={formatDateTime(trade.createdAt)} />
      </Card>
      <PriceTerms terms={trade} />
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
      label={t('trade.detail.viewAsset', { asset, assetName: ASSETS[asset].name })}
      onPress={() => navigation.navigate('AssetDetail', { asset }, { pop: true })}
    />
  ) : null;

  return (
    <Screen title={t('trade.detail.title')} headerAction={<SupportButton />} footer={footer}>
      <QueryState query={tradeQuery} skeleton={<DetailSkeleton />}>
        {(trade) => <TradeDetail trade={trade} />}
      </QueryState>
    </Screen>
  );
}
