import { View } from 'react-native';
import { Illustration } from '../graphics/Illustration';
import { Text } from '../text/Text';

/** Fills the free space with an illustration and a sentence. `children` holds an optional Button. */
export function EmptyState({
  icon,
  tone,
  badges,
  illustration = <Illustration icon={icon} tone={tone} badges={badges} />,
  title,
  message,
  children,
}) {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-6">
      {illustration}
      <Text role="heading" variant="heading" className="mt-4 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="text-center">
        {message}
      </Text>
      {children ? <View className="mt-3 min-w-52 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
