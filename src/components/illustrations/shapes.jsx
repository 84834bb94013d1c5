import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

// Every `color` is a token from colors.json. Shapes inherit their outline from Illustration.

export function Box({ color = 'artworkPaper', radius = 8, ...props }) {
  return <Rect rx={radius} fill={useTheme().colors[color]} {...props} />;
}

export function Disc({ color = 'artworkPaper', ...props }) {
  return <Circle fill={useTheme().colors[color]} {...props} />;
}

export function Shape({ color = 'artworkPaper', ...props }) {
  return <Path fill={useTheme().colors[color]} {...props} />;
}

export function Stroke({ color = 'onPrimary', ...props }) {
  return <Path fill="none" stroke={useTheme().colors[color]} {...props} />;
}

/** Stands for lines of text on paper. */
export function TextLines({ d }) {
  return <Stroke d={d} color="artworkShade" strokeWidth={4.5} />;
}

export function Coin({ cx, cy, r = 13 }) {
  return (
    <>
      <Disc cx={cx} cy={cy} r={r} color="artworkAccent" />
      <Circle cx={cx} cy={cy} r={r / 2} fill="none" strokeWidth={2} />
    </>
  );
}

export function AlertBadge({ cx, cy }) {
  return (
    <>
      <Disc cx={cx} cy={cy} r={15} color="artworkAccent" />
      <Stroke d={`M${cx} ${cy - 8}v9m0 7v.1`} strokeWidth={3.5} />
    </>
  );
}

/** A head and shoulders, 32 wide. `x` and `y` locate the middle of its base. */
export function Person({ x, y, color }) {
  return (
    <>
      <Shape d={`M${x - 16} ${y}a16 15 0 0 1 32 0z`} color={color} />
      <Disc cx={x} cy={y - 24} r={9} color={color} />
    </>
  );
}
