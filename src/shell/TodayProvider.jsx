import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { TodayContext } from '../hooks/useFormatters';

function subscribeToDayChange(onChange) {
  let timer;
  function checkDay() {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(checkDay, startOfTomorrow() - Date.now());
  }

  checkDay();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', checkDay);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Re-renders "Today" and "Yesterday" at midnight. */
export function TodayProvider({ children }) {
  const todayMs = useSyncExternalStore(subscribeToDayChange, () => startOfToday().getTime());
  return <TodayContext value={todayMs}>{children}</TodayContext>;
}
