import { clsx } from 'clsx';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useHasRoomForIcon } from '../../hooks/useHasRoomForIcon';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';

const MINIMUM_LABEL_WIDTH = 68;

/** Returns the gap and side padding with which a custom row lines up with a ListRow. */
export const useRowSpacingClasses = () => (useIsNarrowScreen() ? 'gap-2.5 px-3' : 'gap-3 px-4');

/**
 * Puts `value` at the right of `label`, or under it when it would leave the label too little room.
 * With large text, it is always under the label, at the left.
 */
function RowLine({ variant, label, labelColor, labelLineLimit, isLabelAmount, value, valueColor }) {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  if (!label && !value) return null;

  const isValueReduced = variant === 'row' && isNarrowScreen && !isLargeText;
  const isLabelFlexible = !isLabelAmount && !isLargeText;
  return (
    <View className={isLargeText ? 'flex-col' : 'flex-row flex-wrap gap-x-2.5'}>
      <Text
        variant={variant}
        color={labelColor}
        numberOfLines={labelLineLimit}
        className="max-w-full grow"
        style={isLabelFlexible ? { width: MINIMUM_LABEL_WIDTH * fontScale } : undefined}
      >
        {label}
      </Text>
      {value ? (
        <Text
          variant={isValueReduced ? 'caption' : variant}
          weight={variant === 'row' ? 'semibold' : 'normal'}
          color={valueColor}
          className={clsx(
            'max-w-full',
            isLabelFlexible && 'ml-auto text-right',
            isValueReduced && 'pt-0.5',
          )}
        >
          {value}
        </Text>
      ) : null}
    </View>
  );
}

/**
 * A row of a list or menu. `leading` and `trailing` are elements at its left and right edges. With
 * `isSubtitleAmount`, `valueCaption` moves under it rather than making the subtitle wrap.
 */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  isSubtitleAmount,
  value,
  valueColor,
  valueCaption,
  valueCaptionColor = 'textSecondary',
  trailing,
  hasChevron,
  onPress,
  ...props
}) {
  const hasRoomForIcon = useHasRoomForIcon();
  const rowClasses = clsx('min-h-16 flex-row items-center py-2.5', useRowSpacingClasses());

  const content = (
    <>
      {hasRoomForIcon ? leading : null}
      <View className="flex-1 gap-0.5">
        <RowLine
          variant="row"
          label={title}
          labelColor={titleColor}
          labelLineLimit={3}
          value={value}
          valueColor={valueColor}
        />
        <RowLine
          variant="caption"
          label={subtitle}
          labelColor={subtitleColor}
          isLabelAmount={isSubtitleAmount}
          value={valueCaption}
          valueColor={valueCaptionColor}
        />
      </View>
      {trailing}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : null}
    </>
  );

  if (!onPress) {
    return (
      <View className={rowClasses} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${rowClasses} active:opacity-60`}
      {...props}
    >
      {content}
    </Pressable>
  );
}
