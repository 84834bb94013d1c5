import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from './useTheme';

/** Returns a pull-to-refresh element for `query`. Polling does not show its spinner. */
export function useRefreshControl(query) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!query) return undefined;

  async function refreshQuery() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQuery}
      tintColor={colors.textSecondary}
      colors={[colors.positive]}
      progressBackgroundColor={colors.surface}
    />
  );
}
