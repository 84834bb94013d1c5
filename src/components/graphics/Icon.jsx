import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/useTheme';

/** A decorative Ionicon. `color` is a token from colors.json. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
