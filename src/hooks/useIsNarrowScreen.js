import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 360;

export const useIsNarrowScreen = () => useWindowDimensions().width < NARROW_SCREEN_WIDTH;
