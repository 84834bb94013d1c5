import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Refetches `query` when the user returns to a screen that stayed mounted, such as a tab. */
export function useRefetchOnFocus({ refetch }) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);
}
