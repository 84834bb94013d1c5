import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SegmentedControl } from '../../components/buttons/SegmentedControl';
import { ChartPlaceholder } from '../../components/charts/ChartPlaceholder';
import { TimeChart } from '../../components/charts/TimeChart';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Icon } from '../../components/graphics/Icon';
import { DarkCard } from '../../components/layout/DarkCard';
import { Divider } from '../../components/layout/Divider';
import { AmountText } from '../../components/text/AmountText';
import { Statistic } from '../../components/text/Statistic';
import { Text } from '../../components/text/Text';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { usePortfolioState } from '../../services/holdingsApi';
import { getChangeColor } from '../../utils/priceChange';
import { ChangeLine, useRangePeriod } from './ChangeLine';
import { listAccountValues } from './listAccountValues';

const RANGES = ['1D', '1W', '1M', '1Y', 'ALL'];
const CHART_HEIGHT = 104;

/** The value above its chart. While the chart is scrubbed, it shows that point's value and gain. */
function PortfolioHistory({ query }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const [scrubbedPoint, setScrubbedPoint] = useState(null);

  // While another range loads, the last one keeps its own period.
  const { range, points, measuredSince } = query.data;
  const { valueAud, gainAud, gainPct } = scrubbedPoint ?? points.at(-1);
  const period = useRangePeriod(range, measuredSince);

  return (
    <>
      <AmountText
        isFractionMuted
        isNumeric
        text={formatBalance(valueAud, 'AUD')}
        trigger={points.at(-1).valueAud}
      />
      <ChangeLine
        amountText={formatBalance(gainAud, 'AUD', { isSigned: true })}
        changePct={gainPct}
        period={scrubbedPoint ? formatRelativeDateTime(scrubbedPoint.time) : period}
      />
      {query.currentData?.points.length > 1 ? (
        <View className="-mx-5">
          <TimeChart
            key={range}
            points={points.map((point) => ({ ...point, value: point.valueAud }))}
            height={CHART_HEIGHT}
            color={getChangeColor(points.at(-1).gainAud)}
            label={t('markets.portfolio.chartLabel', {
              period,
              opening: formatBalance(points[0].valueAud, 'AUD'),
              closing: formatBalance(points.at(-1).valueAud, 'AUD'),
            })}
            onScrub={setScrubbedPoint}
          />
        </View>
      ) : (
        <ChartPlaceholder query={query} height={CHART_HEIGHT} />
      )}
    </>
  );
}

function PortfolioTotals({ portfolio }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatBalance = useBalanceFormatter();
  const { totalReturnAud } = portfolio;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Portfolio')}
      className="mt-2 gap-2.5 active:opacity-60"
    >
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {listAccountValues(portfolio).map(([account, valueAud]) => (
          <Statistic
            key={account}
            label={t(`markets.accounts.${account}`)}
            value={formatBalance(valueAud, 'AUD')}
            className="grow"
          />
        ))}
      </View>
      <Divider />
      <View className="flex-row items-center gap-1">
        <Text variant="caption" color="textSecondary" className="flex-1">
          {t('markets.returns.total')}
        </Text>
        <Text variant="row" color={getChangeColor(totalReturnAud)}>
          {formatBalance(totalReturnAud, 'AUD', { isSigned: true })}
        </Text>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
    </Pressable>
  );
}

function PortfolioSummary({ range, onRangeChange, onRetry }) {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormatter();
  const { data: portfolio, currentData, error } = usePortfolioState(range);

  if (!portfolio && error) {
    return <Text>{t(`markets.portfolio.${error.code === 'offline' ? 'offline' : 'failed'}`)}</Text>;
  }
  if (!portfolio) {
    return (
      <View className="gap-4 py-2">
        <Skeleton className="h-8 w-44 rounded-full" />
        <Skeleton className="h-3.5 w-36 rounded-full" />
        <Skeleton className="h-44 rounded-card" />
      </View>
    );
  }
  if (!portfolio.hasHeldAssets) {
    return (
      <>
        <AmountText isFractionMuted text={formatBalance(portfolio.valueAud, 'AUD')} />
        <Text color="textSecondary">{t('markets.portfolio.empty')}</Text>
      </>
    );
  }

  return (
    <>
      <PortfolioHistory query={{ data: portfolio, currentData, error, refetch: onRetry }} />
      <View className="-mx-3 mt-1">
        <SegmentedControl
          isPlain
          label={t('markets.chart.range')}
          options={RANGES.map((value) => ({ value, label: t(`markets.ranges.${value}`) }))}
          value={range}
          onChange={onRangeChange}
        />
      </View>
      <PortfolioTotals portfolio={portfolio} />
    </>
  );
}

/** The screen subscribes to the portfolio of `range`, so that a poll re-renders only this card. */
export function PortfolioCard(props) {
  const { t } = useTranslation();
  return (
    <DarkCard className="gap-0.5">
      <Text variant="caption" color="textSecondary">
        {t('markets.portfolio.title')}
      </Text>
      <PortfolioSummary {...props} />
    </DarkCard>
  );
}
