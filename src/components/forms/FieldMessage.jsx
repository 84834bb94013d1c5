import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';

/** Shows a field's error if it has one, or else its hint. */
export function FieldMessage({ errorMessage, hint }) {
  useAnnouncement(errorMessage);

  if (errorMessage) {
    return (
      <View accessible role="alert" className="flex-row gap-1.5">
        <Icon name="alert-circle" size={17} color="negative" />
        <Text variant="caption" color="negative" className="flex-1">
          {errorMessage}
        </Text>
      </View>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  );
}
