import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { usePressedClasses } from '../../hooks/usePressedClasses';
import { Text } from '../text/Text';

/** A preset or filter. With `isSelected` defined, it is a radio button. */
export function Chip({ label, isSelected, isOnCard, className, onPress }) {
  const pressedClasses = usePressedClasses();
  const backgroundClass = isOnCard ? 'bg-surfaceMuted' : 'bg-surface';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-14 items-center justify-center rounded-full px-3',
        pressedClasses,
        isSelected ? 'bg-contrast' : backgroundClass,
        className,
      )}
    >
      <Text variant="row" color={isSelected ? 'onContrast' : 'text'} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Pressable>
  );
}
