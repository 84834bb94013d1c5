import { clsx } from 'clsx';
import { TextInput } from 'react-native';
import { useTheme } from '../hooks/useTheme';

/** A TextInput in the theme's colours, without a frame. */
export function Input({ color = 'text', className, style, ...props }) {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.positive}
      selectionColor={colors.primaryMuted}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      className={clsx('min-w-0', className)}
      style={{ color: colors[color], ...style }}
      {...props}
    />
  );
}
