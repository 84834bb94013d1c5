import Svg, { Path } from 'react-native-svg';
import { LOGO_PATH, LOGO_VIEW_BOX } from '../../constants/logo';
import { useTheme } from '../../hooks/useTheme';

export function Logo({ size, color = 'primary' }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={LOGO_VIEW_BOX}>
      <Path d={LOGO_PATH} fill={colors[color]} />
    </Svg>
  );
}
