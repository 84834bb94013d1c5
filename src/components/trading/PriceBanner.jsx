import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Notice } from '../feedback/Notice';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import { selectIsOnline } from '../../features/networkSlice';
import { useFormatters } from '../../hooks/useFormatters';
import { usePausedAssets, usePriceFreshness } from '../../hooks/usePrices';
import { usePricesState } from '../../services/pricesApi';

const BANNER_CLASSES = 'px-5 pb-3';

/** States when the prices of `assets` were last updated, while offline or once one is stale or paused. */
export function PriceBanner({ assets }) {
  const { t } = useTranslation();
  const { formatTime, formatDayAndMonth } = useFormatters();
  const isOnline = useSelector(selectIsOnline);
  const { fetchedAt, isStale, wasReceivedStale } = usePriceFreshness(assets);
  const { isFetching, error } = usePricesState();
  const pausedAssets = usePausedAssets(assets);

  // The cache is stale after any absence, and a banner during its refresh would only flicker.
  const isRefreshExpected = isFetching && !error && !wasReceivedStale;
  const isCurrent = isOnline && pausedAssets.length === 0 && (!isStale || isRefreshExpected);
  if (isCurrent || !fetchedAt) return <ConnectionBanner className={BANNER_CLASSES} />;

  const onlineStatus =
    pausedAssets.length > 0
      ? t('markets.pausedAssets', { assets: pausedAssets.join(', ') })
      : t('markets.pricesDelayed');
  const status = isOnline ? onlineStatus : t('common.offline');
  const lastUpdated = t(isToday(fetchedAt) ? 'markets.lastUpdated' : 'markets.lastUpdatedOnDate', {
    time: formatTime(fetchedAt),
    date: formatDayAndMonth(fetchedAt),
  });
  return (
    <View className={BANNER_CLASSES}>
      <Notice
        icon={isOnline ? 'time-outline' : 'cloud-offline-outline'}
        message={`${status} · ${lastUpdated}`}
      />
    </View>
  );
}
