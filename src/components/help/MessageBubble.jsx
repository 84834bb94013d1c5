import { clsx } from 'clsx';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { Text } from '../text/Text';

/** A message of a case. `isOwn` marks one from the reader's side. */
export function MessageBubble({ message: { text, createdAt }, authorName, isOwn }) {
  const { formatRelativeDateTime } = useFormatters();
  return (
    <View
      accessible
      className={clsx('max-w-[88%] gap-1', isOwn ? 'items-end self-end' : 'items-start self-start')}
    >
      <View
        className={clsx(
          'max-w-full rounded-card px-4 py-3',
          isOwn ? 'rounded-br-md bg-primary' : 'rounded-bl-md bg-surface',
        )}
      >
        <Text selectable color={isOwn ? 'onPrimary' : 'text'}>
          {text}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" className="max-w-full px-1">
        {`${authorName} · ${formatRelativeDateTime(createdAt)}`}
      </Text>
    </View>
  );
}
