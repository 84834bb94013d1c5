import { View } from 'react-native';
import { Illustration } from '../illustrations/Illustration';
import { Text } from '../text/Text';

const COMPACT_ILLUSTRATION_WIDTH = 140;

/**
 * Fills the free space with the Illustration that `illustration` names, or the element `graphic`,
 * and a sentence. `children` holds an optional Button. Set `isCompact` inside a card.
 */
export function EmptyState({ illustration, graphic, isCompact, title, message, children }) {
  const width = isCompact ? COMPACT_ILLUSTRATION_WIDTH : undefined;

  return (
    <View className="grow items-center justify-center gap-2 px-2 py-6">
      {graphic ?? <Illustration name={illustration} width={width} />}
      <Text role="heading" variant={isCompact ? 'section' : 'heading'} className="mt-3 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="text-center">
        {message}
      </Text>
      {children ? <View className="mt-3 min-w-52 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
