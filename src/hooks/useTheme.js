import { createContext, use } from 'react';
import palettes from '../constants/colors.json';

export const ColorSchemeContext = createContext('light');

/** Returns the colour tokens for props that take no class name, such as SVG strokes. */
export function useTheme() {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}
