import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToClock(onTick) {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Re-renders once a second, so call it in the component that displays the number. */
export function useSecondsRemaining(deadlineMs) {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
}

/** Re-renders only when the result changes. A missing `deadlineMs` is not expired. */
export function useIsExpired(deadlineMs) {
  return useSyncExternalStore(subscribeToClock, () => Date.now() >= (deadlineMs ?? Infinity));
}
