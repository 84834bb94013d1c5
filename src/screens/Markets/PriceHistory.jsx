import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/text/AmountText';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { Card } from '../../components/layout/Card';
import { IconCircle } from '../../components/graphics/IconCircle';
import { SegmentedControl } from '../../components/buttons/SegmentedControl';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Text } from '../../components/text/Text';
import { TextButton } from '../../components/buttons/TextButton';
import { useFormatters } from '../../hooks/useFormatters';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { usePrice, usePriceFreshness } from '../../hooks/usePrices';
import { useGetPriceHistoryQuery } from '../../services/pricesApi';
import { ChangeLine } from './ChangeLine';
import { calculateChange, getChangeColor } from '../../utils/priceChange';
import { PriceChart } from './PriceChart';

const RANGES = ['1D', '1W', '1M'];
const HISTORY_POLLING_INTERVAL_MS = 60_000;
const SIGNS = { '-1': '−', 0: '', 1: '+' };

function PriceHeadline({ asset, aud, openingAud, timestamp, period }) {
  const { formatAud, formatMarketPrice } = useFormatters();
  const { changeAud, changePct } = calculateChange(openingAud, aud);
  const magnitude = changeAud.abs();
  const isUnderOneDollar = magnitude.gt(0) && magnitude.lt(1);
  const formatMagnitude = isUnderOneDollar ? formatMarketPrice : formatAud;
  const amountText = SIGNS[changeAud.cmp(0)] + formatMagnitude(magnitude);

  return (
    <View>
      <View className="flex-row items-center gap-2.5">
        <AssetIcon asset={asset} size={26} />
        <Text variant="caption" color="textSecondary">
          {timestamp ?? `${asset} / AUD`}
        </Text>
      </View>
      <AmountText isFractionMuted isNumeric size={38} text={formatMarketPrice(aud)} />
      <ChangeLine amountText={amountText} changePct={changePct} period={period} />
    </View>
  );
}

function ChartPlaceholder({ historyQuery: { currentData, error, refetch } }) {
  const { t } = useTranslation();
  if (!currentData && !error) return <Skeleton className="mx-5 flex-1 rounded-card" />;

  const errorState = error?.code === 'offline' ? 'offline' : 'failed';
  const state = currentData ? 'empty' : errorState;
  return (
    <Card className="mx-5 grow items-center justify-center gap-2">
      <IconCircle icon="analytics-outline" />
      <Text color="textSecondary" className="text-center">
        {t(`markets.chart.${state}`)}
      </Text>
      {state === 'failed' ? <TextButton label={t('common.retry')} onPress={refetch} /> : null}
    </Card>
  );
}

/** The price of `asset` above its chart. While the chart is scrubbed, it shows that point's price. */
export function PriceHistory({ asset }) {
  const { t } = useTranslation();
  const { formatMarketPrice, formatRelativeDateTime } = useFormatters();
  const [range, setRange] = useState(RANGES[0]);
  const [scrubbedPoint, setScrubbedPoint] = useState(null);
  const { aud, sparkline } = usePrice(asset);
  const { fetchedAt } = usePriceFreshness([asset]);
  const historyQuery = useGetPriceHistoryQuery(
    { asset, range },
    usePollingOptions(HISTORY_POLLING_INTERVAL_MS),
  );

  const history = historyQuery.currentData?.items ?? [];
  const points = [...history.filter((point) => point.fetchedAt < fetchedAt), { aud, fetchedAt }];
  const hasChart = points.length > 1;
  const openingAud = hasChart ? points[0].aud : sparkline[0];
  const period = t(`markets.periods.${hasChart ? range : RANGES[0]}`);

  return (
    <>
      <PriceHeadline
        asset={asset}
        aud={scrubbedPoint?.aud ?? aud}
        openingAud={openingAud}
        timestamp={scrubbedPoint && formatRelativeDateTime(scrubbedPoint.fetchedAt)}
        period={scrubbedPoint ? '' : period}
      />
      <View className="-mx-5 min-h-[216px]">
        {hasChart ? (
          <PriceChart
            points={points}
            scrubbedPoint={scrubbedPoint}
            color={getChangeColor(calculateChange(openingAud, aud).changeAud)}
            label={t('markets.chart.label', {
              period,
              opening: formatMarketPrice(openingAud),
              closing: formatMarketPrice(aud),
            })}
            onScrub={setScrubbedPoint}
          />
        ) : (
          <ChartPlaceholder historyQuery={historyQuery} />
        )}
      </View>
      <SegmentedControl
        label={t('markets.chart.range')}
        options={RANGES.map((value) => ({ value, label: t(`markets.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
    </>
  );
}
