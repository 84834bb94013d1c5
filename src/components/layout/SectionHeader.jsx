import { View } from 'react-native';
import { Text } from '../text/Text';

/** `children` is an optional TextButton or caption at the right edge. */
export function SectionHeader({ title, children }) {
  return (
    <View className="-mb-2.5 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="section" className="shrink py-2.5">
        {title}
      </Text>
      {children}
    </View>
  );
}
