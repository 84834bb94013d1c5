import { View } from 'react-native';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';

/** States, above a primary button, why it is disabled. Renders nothing without a `message`. */
export function FooterHint({
  message,
  color = 'textSecondary',
  icon = 'information-circle-outline',
}) {
  if (!message) return null;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-1.5"
    >
      <Icon name={icon} size={17} color={color} />
      <Text variant="caption" weight="medium" color={color} className="shrink">
        {message}
      </Text>
    </View>
  );
}
