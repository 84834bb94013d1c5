import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { Text } from '../text/Text';

/** A preset or filter on the screen background. With `isSelected` defined, it is a radio button. */
export function Chip({ label, isSelected, className, onPress }) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-14 items-center justify-center rounded-full px-3 active:opacity-70',
        isSelected ? 'bg-contrast' : 'bg-surface',
        className,
      )}
    >
      <Text variant="row" color={isSelected ? 'onContrast' : 'text'} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Pressable>
  );
}
