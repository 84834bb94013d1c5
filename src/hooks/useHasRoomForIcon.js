import { useWindowDimensions } from 'react-native';

// The window's width in points, divided by the font scale.
const MINIMUM_SCALED_WIDTH = 180;

/** Is false where a decorative icon beside text would make its words and amounts break. */
export function useHasRoomForIcon() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MINIMUM_SCALED_WIDTH;
}
