import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../features/networkSlice';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { revokeEndedSessions } from '../services/signOut';

/** Completes a sign-out that did not reach the server, whenever the app is active and online. */
export function useSessionRevocation() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isOnline && isAppActive) dispatch(revokeEndedSessions());
  }, [dispatch, isAppActive, isOnline]);
}
