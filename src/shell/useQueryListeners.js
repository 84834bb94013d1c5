import { addListener } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { selectIsOnline } from '../features/networkSlice';

function subscribeToAppEvents(dispatch, { onFocus, onFocusLost, onOnline }) {
  // The `inactive` state is ignored, so that an iOS biometric prompt refetches nothing.
  let isInBackground = AppState.currentState === 'background';
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') dispatch(onFocusLost());
    if (state === 'active' && isInBackground) dispatch(onFocus());
    if (state !== 'inactive') isInBackground = state === 'background';
  });
  const removeReconnectListener = dispatch(
    addListener({
      predicate: (_action, state, previousState) =>
        selectIsOnline(state) && !selectIsOnline(previousState),
      effect: () => void dispatch(onOnline()),
    }),
  );

  return () => {
    appStateSubscription.remove();
    removeReconnectListener();
  };
}

/** Makes RTK Query stop polling in the background, and refetch on return and on reconnection. */
export function useQueryListeners() {
  const dispatch = useDispatch();
  useEffect(() => setupListeners(dispatch, subscribeToAppEvents), [dispatch]);
}
