import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { usePressedClasses } from '../../hooks/usePressedClasses';
import { Icon } from '../graphics/Icon';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'text' },
  muted: { className: 'bg-surfaceMuted', color: 'text' },
  plain: { className: 'bg-transparent', color: 'textSecondary' },
  onPrimary: { className: 'bg-primaryMuted', color: 'onPrimary' },
};

export function IconButton({ icon, label, variant = 'surface', isDisabled, className, onPress }) {
  const pressedClasses = usePressedClasses();
  const appearance = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        pressedClasses,
        appearance.className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={22} color={appearance.color} />
    </Pressable>
  );
}
