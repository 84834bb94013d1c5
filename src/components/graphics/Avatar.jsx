import { clsx } from 'clsx';
import { View } from 'react-native';
import { getInitials } from '../../utils/names';
import { Flag } from './Flag';
import { Text } from '../text/Text';

const VARIANTS = {
  muted: { className: 'bg-surfaceMuted', color: 'text' },
  surface: { className: 'bg-surface', color: 'text' },
  onPrimary: { className: 'bg-onPrimary', color: 'primary' },
};

/** A person's initials, with an optional flag. Use `surface` directly on the screen background. */
export function Avatar({ name, countryCode, variant = 'muted', size = 40 }) {
  const { className, color } = VARIANTS[variant];
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-full', className)}
      style={{ width: size, height: size }}
    >
      <Text
        weight="semibold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.34), lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
      {countryCode ? (
        <View className="absolute -bottom-1 -right-1">
          <Flag countryCode={countryCode} size={Math.round(size * 0.38)} />
        </View>
      ) : null}
    </View>
  );
}
