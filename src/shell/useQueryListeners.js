import { addListener } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { selectIsOnline } from '../features/networkSlice';

function subscribeToAppEvents(dispatch, { onFocus, onFocusLost, onOnline }) {
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    dispatch(state === 'active' ? onFocus() : onFocusLost());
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
