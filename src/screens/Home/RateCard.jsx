import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Sparkline } from '../../components/charts/Sparkline';
import { Flag } from '../../components/graphics/Flag';
import { IconCircle } from '../../components/graphics/IconCircle';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/rows/ListRow';
import { ScheduleRow } from '../../components/schedules/ScheduleRow';
import { DEFAULT_COUNTRY_CODE } from '../../constants/currencies';
import { selectEstimate } from '../../features/estimateSlice';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useTransferFormatters } from '../../hooks/useTransferFormatters';
import { useGetRatesQuery } from '../../services/estimatesApi';
import { calculateChange, getChangeColor } from '../../utils/priceChange';
import { countDaysAsBestRate } from '../../utils/rateTrend';

// Over a weekend, any rise would be the best rate in three days.
const MINIMUM_BEST_DAY_COUNT = 5;

function RateRow({ countryCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRate } = useTransferFormatters();
  const isSpaceLimited = [useIsNarrowScreen(), useIsLargeText()].includes(true);
  const query = useGetRatesQuery(countryCode);
  useRefetchOnFocus(query);

  const rates = query.currentData;
  const hasTrend = Boolean(rates?.rate) && rates.history.length > 1;
  const dayCount = hasTrend ? countDaysAsBestRate(rates.history) : 0;
  const isBest = dayCount >= MINIMUM_BEST_DAY_COUNT;
  const sparkline = hasTrend && !isSpaceLimited && (
    <Sparkline
      prices={rates.history.map(({ rate }) => rate)}
      color={
        isBest
          ? 'positive'
          : getChangeColor(calculateChange(rates.history[0].rate, rates.rate).changePct)
      }
      height={28}
    />
  );

  return (
    <ListRow
      leading={<Flag countryCode={countryCode} size={40} />}
      title={
        rates?.rate
          ? formatRate(rates)
          : t('alerts.subjects.rate', { country: t(`common.countries.${countryCode}`) })
      }
      subtitle={isBest ? t('rates.bestIn', { dayCount }) : t('rates.homeHint')}
      subtitleColor={isBest ? 'positive' : 'textSecondary'}
      trailing={sparkline || null}
      hasChevron={!sparkline}
      onPress={() => navigation.navigate('Rate', { countryCode })}
    />
  );
}

/** The rate of the user's usual corridor, above their next schedule. */
export function RateCard({ home: { usualCountryCode, nextSchedule } }) {
  const navigation = useNavigation();
  const estimate = useSelector(selectEstimate);

  return (
    <Card padding="listRows">
      <RateRow countryCode={usualCountryCode ?? estimate.countryCode ?? DEFAULT_COUNTRY_CODE} />
      {nextSchedule ? (
        <ScheduleRow
          schedule={nextSchedule}
          leading={<IconCircle icon="calendar-outline" />}
          onPress={() => navigation.navigate('Schedules')}
        />
      ) : null}
    </Card>
  );
}
