import { useEffect, useLayoutEffect } from 'react';
import { AppState, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { appBackgrounded, appForegrounded, selectIsLocked } from '../features/appLockSlice';
import { selectIsAppLockEnabled } from '../features/preferencesSlice';
import { selectIsSignedIn } from '../features/sessionSlice';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { LockScreen } from './LockScreen';

function trackBackgroundTime(dispatch) {
  // The `inactive` state is ignored, because iOS enters it for every biometric prompt.
  function reportAppState(state) {
    if (state === 'background') dispatch(appBackgrounded(Date.now()));
    if (state === 'active') dispatch(appForegrounded(Date.now()));
  }

  // A recreated Android activity can become active before its components have mounted.
  reportAppState(AppState.currentState);
  const subscription = AppState.addEventListener('change', reportAppState);
  return () => subscription.remove();
}

/** Covers `children` while locked. They stay mounted, so drafts and opened links survive. */
export function AppLock({ children }) {
  const dispatch = useDispatch();
  const { protectAppSwitcher } = useDeviceServices();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isEnabled = useSelector(selectIsAppLockEnabled);
  const isLocked = useSelector(selectIsLocked);

  useEffect(() => {
    protectAppSwitcher();
  }, [protectAppSwitcher]);

  useLayoutEffect(() => {
    if (!isSignedIn || !isEnabled) return undefined;
    return trackBackgroundTime(dispatch);
  }, [dispatch, isEnabled, isSignedIn]);

  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} className="flex-1">
        {children}
      </View>
      {isLocked ? <LockScreen /> : null}
    </>
  );
}
