import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

// The width of one tabular digit of Inter Bold, as a fraction of the font size.
const DIGIT_WIDTH_RATIO = 0.66;
const LINE_HEIGHT_RATIO = 1.25;
const MAXIMUM_FONT_SCALE = 1.4;
const MINIMUM_FONT_SIZE = 14;

/**
 * Sizes a one-line amount so that it fits its container at any system font scale.
 * Put `onLayout` on the container, and turn `allowFontScaling` off on the text.
 */
export function useFittedFont(text, baseFontSize) {
  const { fontScale } = useWindowDimensions();
  const [containerWidth, setContainerWidth] = useState(null);

  const preferredSize = baseFontSize * Math.min(fontScale, MAXIMUM_FONT_SCALE);
  const fittingSize = (containerWidth || Infinity) / (text.length * DIGIT_WIDTH_RATIO);
  return {
    fontSize: Math.max(MINIMUM_FONT_SIZE, Math.floor(Math.min(preferredSize, fittingSize))),
    lineHeight: Math.ceil(preferredSize * LINE_HEIGHT_RATIO),
    onLayout: (event) => setContainerWidth(event.nativeEvent.layout.width),
  };
}
