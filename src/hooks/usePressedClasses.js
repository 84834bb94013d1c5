import { useReducedMotion } from 'react-native-reanimated';

/** Returns the classes that dim a pressed button, and shrink it unless Reduce Motion is on. */
export function usePressedClasses() {
  return useReducedMotion() ? 'active:opacity-70' : 'active:scale-pressed active:opacity-70';
}
