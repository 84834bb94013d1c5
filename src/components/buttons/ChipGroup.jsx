import { clsx } from 'clsx';
import { Pressable, ScrollView, View } from 'react-native';
import { usePressedClasses } from '../../hooks/usePressedClasses';
import { Text } from '../text/Text';

function Chip({ label, isRadio, isSelected, className, onPress }) {
  const pressedClasses = usePressedClasses();
  return (
    <Pressable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? isSelected : undefined}
      onPress={onPress}
      className={clsx(
        'min-h-11 min-w-14 max-w-full items-center justify-center rounded-full px-3',
        pressedClasses,
        className,
      )}
    >
      <Text variant="row" color={isSelected ? 'onContrast' : 'text'} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Pressable>
  );
}

/**
 * Offers `options`, each `{ value, label }`, as chips that share the width and wrap.
 *
 * @param {object} props
 * @param {string} [props.label] Makes it a radio group in which `value` is selected. Without it,
 *   each chip is a preset.
 * @param {boolean} [props.isOnCard] Set it inside a Card or a Sheet.
 * @param {boolean} [props.isScrollable] Keeps one row, which scrolls to the screen's edges.
 */
export function ChipGroup({ label, options, value, isOnCard, isScrollable, onSelect }) {
  const isRadio = Boolean(label);
  const backgroundClass = isOnCard ? 'bg-surfaceMuted' : 'bg-surface';

  const chips = (
    <View
      role={isRadio ? 'radiogroup' : undefined}
      aria-label={label}
      className={clsx('flex-row gap-2', isScrollable ? 'px-5' : 'flex-wrap')}
    >
      {options.map((option) => {
        const isSelected = isRadio && option.value === value;
        return (
          <Chip
            key={option.label}
            label={option.label}
            isRadio={isRadio}
            isSelected={isSelected}
            onPress={() => !isSelected && onSelect(option.value)}
            className={clsx(isSelected ? 'bg-contrast' : backgroundClass, !isScrollable && 'grow')}
          />
        );
      })}
    </View>
  );

  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
