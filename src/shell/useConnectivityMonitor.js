import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { connectivityChanged, selectIsOnline } from '../features/networkSlice';
import { useAppConfig } from '../hooks/useAppConfig';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useHealthSubscription } from '../services/healthApi';

const RECONNECT_INTERVAL_MS = 3000;

/** Follows the phone's connection, and polls the API while offline so that the app recovers. */
export function useConnectivityMonitor() {
  const dispatch = useDispatch();
  const { apiUrl } = useAppConfig();
  const { subscribeToNetwork } = useDeviceServices();
  const isOnline = useSelector(selectIsOnline);

  useEffect(
    () =>
      subscribeToNetwork({
        reachabilityUrl: `${apiUrl}/health`,
        onChange: (isReachable) => dispatch(connectivityChanged(isReachable)),
      }),
    [apiUrl, dispatch, subscribeToNetwork],
  );

  useHealthSubscription(undefined, {
    skip: isOnline,
    pollingInterval: RECONNECT_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
}
