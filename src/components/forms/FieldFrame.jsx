import { clsx } from 'clsx';
import { View } from 'react-native';
import { FieldMessage } from './FieldMessage';
import { Text } from '../text/Text';

function getBorderClass({ errorMessage, isFocused }) {
  if (errorMessage) return 'border-negative';
  return isFocused ? 'border-positive' : 'border-border';
}

/** The label, box and message that every form field shares. */
export function FieldFrame({ label, hint, errorMessage, isFocused, className, children }) {
  return (
    <View className={clsx('gap-1.5 pb-1', className)}>
      <Text variant="caption" weight="medium">
        {label}
      </Text>
      <View
        className={clsx(
          'flex-row items-center rounded-2xl border bg-surface',
          getBorderClass({ errorMessage, isFocused }),
        )}
      >
        {children}
      </View>
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </View>
  );
}
