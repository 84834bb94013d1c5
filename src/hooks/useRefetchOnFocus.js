import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Refetches `query` when the user returns to a screen that stayed mounted, such as a tab. */
export function useRefetchOnFocus({ refetch }, { isEnabled = true } = {}) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation.addListener('focus', () => refetch());
  }, [isEnabled, navigation, refetch]);
}
