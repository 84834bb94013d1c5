import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChartPlaceholder } from '../../components/charts/ChartPlaceholder';
import { TimeChart } from '../../components/charts/TimeChart';
import { Notice } from '../../components/feedback/Notice';
import { Flag } from '../../components/graphics/Flag';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/rows/DetailRow';
import { AmountText } from '../../components/text/AmountText';
import { Text } from '../../components/text/Text';
import { useAlertFormatters } from '../../hooks/useAlertFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { parseCalendarDate } from '../../utils/calendarDate';
import { calculateChange, getChangeColor } from '../../utils/priceChange';
import { getRateRange } from '../../utils/rateTrend';

const CHART_HEIGHT = 190;

const toChartPoint = ({ date, rate }) => ({
  time: parseCalendarDate(date).toISOString(),
  value: rate,
});

function RateHeadline({ countryCode, text, openingPoint, point, isCurrent }) {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatPercent } = useFormatters();
  const { changePct } = calculateChange(openingPoint.value, point.value);

  return (
    <View>
      <View className="flex-row items-center gap-2.5">
        <Flag countryCode={countryCode} size={26} />
        <Text variant="caption" color="textSecondary" className="flex-1">
          {t(isCurrent ? 'rates.headline.now' : 'rates.headline.past', {
            country: t(`common.countries.${countryCode}`),
            date: formatDayAndMonth(point.time),
          })}
        </Text>
      </View>
      <AmountText isNumeric size={38} text={text} />
      <Text variant="caption" color="textSecondary">
        <Text variant="caption" weight="semibold" color={getChangeColor(changePct)}>
          {formatPercent(changePct, { isSigned: true })}
        </Text>
        {` ${t('rates.since', { date: formatDayAndMonth(openingPoint.time) })}`}
      </Text>
    </View>
  );
}

/** The latest rate above its chart. While the chart is scrubbed, it shows that day's rate. */
export function RateHistory({
  rates: { countryCode, payoutCurrency, rate, history },
  alerts,
  query,
}) {
  const { t } = useTranslation();
  const { formatLevel } = useAlertFormatters({ countryCode, currency: payoutCurrency });
  const [scrubbedPoint, setScrubbedPoint] = useState(null);
  const notice = rate ? null : <Notice message={t('rates.unavailable', { payoutCurrency })} />;
  if (history.length === 0) return notice;

  const points = history.map(toChartPoint);
  const point = scrubbedPoint ?? points.at(-1);
  const { low, high } = getRateRange(history);

  return (
    <>
      {notice}
      <RateHeadline
        countryCode={countryCode}
        text={formatLevel(point.value)}
        openingPoint={points[0]}
        point={point}
        isCurrent={Boolean(rate) && !scrubbedPoint}
      />
      {points.length > 1 ? (
        <TimeChart
          hasAxes
          points={points}
          height={CHART_HEIGHT}
          color={getChangeColor(calculateChange(points[0].value, points.at(-1).value).changePct)}
          label={t('rates.chartLabel', { low: formatLevel(low), high: formatLevel(high) })}
          markers={alerts.map(({ id, target }) => ({
            id,
            value: target,
            label: t('rates.marker', { level: formatLevel(target) }),
            color: 'warning',
          }))}
          onScrub={setScrubbedPoint}
        />
      ) : (
        <ChartPlaceholder query={query} height={CHART_HEIGHT} />
      )}
      <Card padding="detailRows">
        <DetailRow label={t('rates.high')} value={formatLevel(high)} />
        <DetailRow label={t('rates.low')} value={formatLevel(low)} />
      </Card>
    </>
  );
}
