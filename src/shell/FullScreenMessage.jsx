import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The layout of a screen that shows outside the navigator. */
export function FullScreenMessage({ footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow px-5">{children}</ScrollView>
      <View className="gap-2.5 px-5 pb-4 pt-3">{footer}</View>
    </View>
  );
}
