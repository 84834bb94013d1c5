import { useEffect } from 'react';
import { AppState, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { appLocked, selectIsLocked } from '../features/appLockSlice';
import { selectIsAppLockEnabled } from '../features/preferencesSlice';
import { selectIsSignedIn } from '../features/sessionSlice';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { LockScreen } from './LockScreen';

const LOCK_TIMEOUT_MS = 5 * 60 * 1000;

/** Calls `onTimeout` when the app returns after LOCK_TIMEOUT_MS or more in the background. */
function subscribeToLockTimeout(onTimeout) {
  let backgroundedAtMs = null;

  // The `inactive` state is ignored, because iOS enters it for every biometric prompt.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') backgroundedAtMs ??= Date.now();
    if (state !== 'active' || backgroundedAtMs === null) return;

    const elapsedMs = Date.now() - backgroundedAtMs;
    backgroundedAtMs = null;
    // A negative duration means that the clock was set back, which must not avoid the lock.
    if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) onTimeout();
  });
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

  useEffect(() => {
    if (!isSignedIn || !isEnabled) return undefined;
    return subscribeToLockTimeout(() => dispatch(appLocked()));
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
