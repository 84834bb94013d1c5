import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const INACTIVE_STATES = ['background', 'inactive'];

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Is false in the background, and on iOS also at launch, in the app switcher and under a prompt. */
export function useIsAppActive() {
  return useSyncExternalStore(
    subscribeToAppState,
    () => !INACTIVE_STATES.includes(AppState.currentState),
  );
}
