import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/buttons/SegmentedControl';
import { ChartPlaceholder } from '../../components/charts/ChartPlaceholder';
import { TimeChart } from '../../components/charts/TimeChart';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { AmountText } from '../../components/text/AmountText';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice } from '../../hooks/usePrices';
import { calculateChange, getChangeColor } from '../../utils/priceChange';
import { ChangeLine, useRangePeriod } from './ChangeLine';
import { usePriceHistory } from './usePriceHistory';
import { usePriceMarkers } from './usePriceMarkers';

const RANGES = ['1D', '1W', '1M', '1Y'];
const CHART_HEIGHT = 190;
// With the extremes above the chart and the time axis under it.
const PLACEHOLDER_HEIGHT = CHART_HEIGHT + 44;
const SIGNS = { '-1': '−', 0: '', 1: '+' };

function PriceHeadline({ asset, aud, latestAud, openingAud, timestamp, period }) {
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
      <AmountText
        isFractionMuted
        isNumeric
        size={38}
        text={formatMarketPrice(aud)}
        trigger={latestAud}
      />
      <ChangeLine amountText={amountText} changePct={changePct} period={period} />
    </View>
  );
}

function Extreme({ label, aud }) {
  const { formatMarketPrice } = useFormatters();
  return (
    <Text variant="caption" color="textSecondary">
      {`${label} `}
      <Text variant="caption" weight="semibold" isNumeric>
        {formatMarketPrice(aud)}
      </Text>
    </Text>
  );
}

/** The price of `asset` above its chart. While the chart is scrubbed, it shows that point's price. */
export function PriceHistory({ asset }) {
  const { t } = useTranslation();
  const { formatMarketPrice, formatRelativeDateTime } = useFormatters();
  const [range, setRange] = useState(RANGES[0]);
  const [scrubbedPoint, setScrubbedPoint] = useState(null);
  const { aud, sparkline } = usePrice(asset);
  const { query, points, hasChart, lowAud, highAud } = usePriceHistory(asset, range);
  const markers = usePriceMarkers(asset);

  const openingAud = hasChart ? points[0].value : sparkline[0];
  const period = useRangePeriod(
    hasChart ? range : RANGES[0],
    hasChart ? query.currentData.measuredSince : null,
  );

  return (
    <>
      <PriceHeadline
        asset={asset}
        aud={scrubbedPoint?.value ?? aud}
        latestAud={aud}
        openingAud={openingAud}
        timestamp={scrubbedPoint && formatRelativeDateTime(scrubbedPoint.time)}
        period={scrubbedPoint ? '' : period}
      />
      {hasChart ? (
        <View className="gap-1">
          <View className="flex-row flex-wrap gap-x-4">
            <Extreme label={t('markets.chart.low')} aud={lowAud} />
            <Extreme label={t('markets.chart.high')} aud={highAud} />
          </View>
          <TimeChart
            key={range}
            hasAxes
            points={points}
            markers={markers}
            height={CHART_HEIGHT}
            color={getChangeColor(calculateChange(openingAud, aud).changeAud)}
            label={t('markets.chart.label', {
              period,
              opening: formatMarketPrice(openingAud),
              closing: formatMarketPrice(aud),
            })}
            onScrub={setScrubbedPoint}
          />
        </View>
      ) : (
        <ChartPlaceholder query={query} height={PLACEHOLDER_HEIGHT} />
      )}
      <SegmentedControl
        label={t('markets.chart.range')}
        options={RANGES.map((value) => ({ value, label: t(`markets.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
    </>
  );
}
