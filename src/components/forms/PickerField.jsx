import { Keyboard, Pressable } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';

/** A field whose value the user chooses in a sheet or a system picker. */
export function PickerField({
  label,
  text,
  placeholder,
  leading,
  icon = 'chevron-down',
  onPress,
  ...frameProps
}) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} {...frameProps}>
      <Pressable
        role="button"
        aria-label={text ? `${label}, ${text}` : label}
        onPress={handlePress}
        className="min-h-[52px] flex-1 flex-row items-center gap-2.5 px-4 py-2 active:opacity-60"
      >
        {leading}
        <Text
          variant="section"
          weight="medium"
          color={text ? 'text' : 'textSecondary'}
          className="flex-1"
        >
          {text || placeholder}
        </Text>
        <Icon name={icon} size={18} color="textSecondary" />
      </Pressable>
    </FieldFrame>
  );
}
