import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { usePressedClasses } from '../../hooks/usePressedClasses';
import { Icon } from '../graphics/Icon';
import { Spinner } from '../feedback/Spinner';
import { Text } from '../text/Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  contrast: { className: 'bg-contrast', color: 'onContrast' },
  // `secondary` sits on the screen background, `muted` on a card or sheet.
  secondary: { className: 'bg-surface', color: 'text' },
  muted: { className: 'bg-surfaceMuted', color: 'text' },
  outline: { className: 'border border-positive', color: 'positive' },
  link: { className: 'bg-transparent', color: 'positive' },
  destructive: { className: 'bg-negativeBackground', color: 'negative' },
  onPrimary: { className: 'bg-onPrimary', color: 'onSurfaceDark', isOnPrimary: true },
  onPrimaryMuted: { className: 'bg-primaryMuted', color: 'onPrimary', isOnPrimary: true },
};

function getDisabledAppearance({ isOnPrimary }) {
  return isOnPrimary
    ? { className: 'bg-primaryMuted opacity-50', color: 'onPrimary' }
    : { className: 'bg-disabled', color: 'onDisabled' };
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isDisabled,
  isLoading,
  className,
  onPress,
  ...props
}) {
  const pressedClasses = usePressedClasses();
  const appearance =
    isDisabled && !isLoading ? getDisabledAppearance(VARIANTS[variant]) : VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={Boolean(isLoading)}
      disabled={Boolean(isDisabled || isLoading)}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-1.5 rounded-full py-2',
        pressedClasses,
        isCompact ? 'min-h-11 px-3' : 'min-h-button px-3.5',
        appearance.className,
        className,
      )}
      {...props}
    >
      {isLoading ? <Spinner color={appearance.color} /> : null}
      {icon && !isLoading ? (
        <Icon name={icon} size={isCompact ? 18 : 20} color={appearance.color} />
      ) : null}
      <Text
        variant={isCompact ? 'row' : 'section'}
        color={appearance.color}
        maxFontSizeMultiplier={1.5}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
