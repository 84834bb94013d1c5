import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** A TextInput in the theme's colours, without a frame. */
export function Input({ color = 'text', className, style, ...props }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.positive}
      selectionColor={colors.primaryMuted}
      keyboardAppearance={scheme}
      // iOS number pads have no return key; this adds one above them.
      inputAccessoryViewButtonLabel={t(
        props.returnKeyType === 'next' ? 'common.next' : 'common.done',
      )}
      maxFontSizeMultiplier={2}
      className={clsx('min-w-0', className)}
      // Android's font padding would clip large digits in a field of fixed height.
      style={{ color: colors[color], includeFontPadding: false, ...style }}
      {...props}
    />
  );
}
