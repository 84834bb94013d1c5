import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '../buttons/TextButton';
import { Skeleton } from '../feedback/Skeleton';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';

/** Replaces a TimeChart of `height` while `query` is loading, has failed or has one point. */
export function ChartPlaceholder({ query: { currentData, error, refetch }, height }) {
  const { t } = useTranslation();
  if (!currentData && !error) {
    return (
      <View style={{ height }}>
        <Skeleton className="flex-1 rounded-card" />
      </View>
    );
  }

  const errorState = error?.code === 'offline' ? 'offline' : 'failed';
  const state = currentData ? 'empty' : errorState;
  return (
    <View className="items-center justify-center gap-1 px-5" style={{ minHeight: height }}>
      {state === 'failed' ? null : (
        <Icon name="analytics-outline" size={28} color="textSecondary" />
      )}
      <Text variant="caption" color="textSecondary" className="text-center">
        {t(`markets.chart.${state}`)}
      </Text>
      {state === 'failed' ? <TextButton label={t('common.retry')} onPress={refetch} /> : null}
    </View>
  );
}
