import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const MINIMUM_LABEL_WIDTH = 80;
const ROW_CLASSES = 'min-h-16 flex-row items-center gap-3 px-4 py-2.5';

/** Puts `value` at the right of `label`, or under it when it would leave the label too little room. */
function RowLine({ variant, label, labelColor, labelLineLimit, value, valueColor }) {
  const { fontScale } = useWindowDimensions();
  if (!label && !value) return null;

  return (
    <View className="flex-row flex-wrap gap-x-2.5">
      <Text
        variant={variant}
        color={labelColor}
        numberOfLines={labelLineLimit}
        className="grow"
        style={{ width: MINIMUM_LABEL_WIDTH * fontScale }}
      >
        {label}
      </Text>
      {value ? (
        <Text variant={variant} color={valueColor} className="ml-auto max-w-full text-right">
          {value}
        </Text>
      ) : null}
    </View>
  );
}

/** A row of a list or menu. `leading` and `trailing` are elements at its left and right edges. */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  value,
  valueColor,
  valueCaption,
  valueCaptionColor = 'textSecondary',
  trailing,
  hasChevron,
  onPress,
  ...props
}) {
  const content = (
    <>
      {leading}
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
      <View className={ROW_CLASSES} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}
      {...props}
    >
      {content}
    </Pressable>
  );
}
