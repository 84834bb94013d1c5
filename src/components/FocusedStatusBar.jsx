import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTheme } from '../hooks/useTheme';

/** Sets the status bar's text colour while its screen is focused. It follows the theme by default. */
export function FocusedStatusBar({ style }) {
  const { scheme } = useTheme();
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar style={style ?? (scheme === 'dark' ? 'light' : 'dark')} /> : null;
}
