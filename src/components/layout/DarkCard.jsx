import { View } from 'react-native';
import { ThemeProvider } from './ThemeProvider';

/** A card that is dark in both themes. `className` lays out its children. */
export function DarkCard({ className, children }) {
  return (
    <View className="rounded-card bg-surfaceDark p-5">
      <ThemeProvider scheme="dark" className={className}>
        {children}
      </ThemeProvider>
    </View>
  );
}
