import { View } from 'react-native';
import { Avatar } from '../../components/graphics/Avatar';
import { Text } from '../../components/text/Text';

/** The top of a screen about one person. `children` holds StatusBadges. */
export function ProfileHeader({ name, caption, children }) {
  return (
    <View className="items-center pb-1.5">
      <Avatar variant="surface" name={name} size={64} />
      <Text role="heading" variant="heading" className="mt-2.5 max-w-full text-center">
        {name}
      </Text>
      <Text color="textSecondary" className="max-w-full text-center">
        {caption}
      </Text>
      <View className="mt-2.5 max-w-full flex-row flex-wrap justify-center gap-2">{children}</View>
    </View>
  );
}
