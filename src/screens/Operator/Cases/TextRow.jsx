import { View } from 'react-native';
import { Text } from '../../../components/text/Text';

/** A DetailRow for free text, which goes under its label. Renders nothing without `text`. */
export function TextRow({ label, text }) {
  if (!text) return null;
  return (
    <View className="gap-0.5 py-[7px]">
      <Text color="textSecondary">{label}</Text>
      <Text selectable>{text}</Text>
    </View>
  );
}
