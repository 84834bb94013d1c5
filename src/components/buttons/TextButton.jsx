import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { Text } from '../text/Text';

/** An inline action such as "See all" or "Change". */
export function TextButton({ label, className, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx('min-h-11 min-w-11 items-center justify-center active:opacity-60', className)}
      {...props}
    >
      <Text variant="row" color="positive">
        {label}
      </Text>
    </Pressable>
  );
}
