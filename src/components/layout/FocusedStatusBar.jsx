import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useSelector } from 'react-redux';
import { selectIsLocked } from '../../features/appLockSlice';
import { useTheme } from '../../hooks/useTheme';

/** Sets the status bar's text colour while its screen is focused. It follows the theme by default. */
export function FocusedStatusBar({ style }) {
  const { scheme } = useTheme();
  const isFocused = useIsFocused();
  // The StatusBar that mounts last applies, which would override that of the lock screen.
  const isLocked = useSelector(selectIsLocked);

  if (!isFocused || isLocked) return null;
  return <StatusBar style={style ?? (scheme === 'dark' ? 'light' : 'dark')} />;
}
