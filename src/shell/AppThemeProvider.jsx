import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { ThemeProvider } from '../components/layout/ThemeProvider';
import { selectColorScheme } from '../features/preferencesSlice';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useTheme } from '../hooks/useTheme';

/** Keeps the system's pickers, dialogs and window background in the app's theme. */
function SystemAppearance({ colorScheme }) {
  const { setSystemAppearance } = useDeviceServices();
  const backgroundColor = useTheme().colors.background;

  // A layout effect runs before the splash screen hides.
  useLayoutEffect(() => {
    setSystemAppearance({ colorScheme, backgroundColor });
  }, [backgroundColor, colorScheme, setSystemAppearance]);
  return null;
}

/** Applies the theme that the user chose in Settings, or else the phone's. */
export function AppThemeProvider({ children }) {
  const colorScheme = useSelector(selectColorScheme);

  return (
    <ThemeProvider scheme={colorScheme} className="flex-1">
      <SystemAppearance colorScheme={colorScheme} />
      {children}
    </ThemeProvider>
  );
}
