import { vars } from 'nativewind';
import { useColorScheme, View } from 'react-native';
import palettes from '../../constants/colors.json';
import { ColorSchemeContext } from '../../hooks/useTheme';

const CSS_VARIABLES = { light: vars(palettes.light), dark: vars(palettes.dark) };

/** Applies the system's palette to its children, or the palette that `scheme` names. */
export function ThemeProvider({ scheme, className, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const activeScheme = scheme ?? systemScheme;

  return (
    <ColorSchemeContext value={activeScheme}>
      <View style={CSS_VARIABLES[activeScheme]} className={className}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
