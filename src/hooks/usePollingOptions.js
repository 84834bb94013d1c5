import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../features/networkSlice';

/** Returns query options that poll only while the screen is focused, in the foreground and online. */
export function usePollingOptions(intervalMs, { isEnabled = true } = {}) {
  const isFocused = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  return {
    pollingInterval: isEnabled && isFocused && isOnline ? intervalMs : 0,
    skipPollingIfUnfocused: true,
  };
}
