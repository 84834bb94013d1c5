import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../text/Text';

const SELECTED_APPEARANCES = {
  light: { className: 'bg-contrast', color: 'onContrast' },
  dark: { className: 'bg-surfaceMuted', color: 'text' },
  plain: { className: 'bg-shimmer', color: 'text' },
};

/**
 * Offers one of a few short `options`: `{ value, label }`. `isPlain` removes the track, and
 * `isFitted` gives a longer label more room. With large text, the options wrap.
 */
export function SegmentedControl({ label, options, value, isPlain, isFitted, onChange }) {
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const { scheme } = useTheme();
  const selectedAppearance = SELECTED_APPEARANCES[isPlain ? 'plain' : scheme];
  const trackClass = isPlain ? 'bg-transparent' : 'bg-surface';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-3xl px-1', isLargeText && 'flex-wrap', trackClass)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            className={clsx(
              'py-1 active:opacity-70',
              isFitted || isLargeText ? 'min-w-11 shrink grow' : 'flex-1',
            )}
          >
            <View
              className={clsx(
                'min-h-10 grow justify-center rounded-full px-2',
                isSelected ? selectedAppearance.className : trackClass,
              )}
            >
              <Text
                variant={isFitted && isNarrowScreen ? 'caption' : undefined}
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? selectedAppearance.color : 'textSecondary'}
                maxFontSizeMultiplier={1.4}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
