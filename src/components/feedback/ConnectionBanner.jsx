import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../features/networkSlice';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { Notice } from './Notice';

/** An `offline` error is ignored, because reconnecting has already started a refetch. */
function hasStaleData({ currentData, error } = {}) {
  return currentData !== undefined && error !== undefined && error.code !== 'offline';
}

/** Says that the phone is offline, or that the data of `query` remains from before a failure. */
export function ConnectionBanner({ query, className }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const screenQuery = useScreenQuery(query);
  if (isOnline && !hasStaleData(screenQuery)) return null;

  return (
    <View className={className}>
      {isOnline ? (
        <Notice icon="refresh" message={t('common.refreshFailed')} onPress={screenQuery.refetch} />
      ) : (
        <Notice icon="cloud-offline-outline" message={t('common.offline')} />
      )}
    </View>
  );
}
