import { View } from 'react-native';
import { StatusBadge } from '../feedback/StatusBadge';
import { IconCircle } from '../graphics/IconCircle';
import { Text } from '../text/Text';

/** The top of a case, for its customer and for staff. `badge` holds StatusBadge's props. */
export function CaseHeader({ icon, title, badge }) {
  return (
    <View className="items-center gap-2 pb-1.5">
      <IconCircle icon={icon} tone={badge.tone} size={64} />
      <Text role="heading" variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      <StatusBadge {...badge} />
    </View>
  );
}
