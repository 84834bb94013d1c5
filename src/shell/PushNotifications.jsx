import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../features/networkSlice';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { api } from '../services/api';
import { useGetPushPermissionQuery, useRegisterPushTokenMutation } from '../services/pushApi';
import { getNotificationRoute } from '../utils/getNotificationRoute';

/** Sends the token at each start and sign-in, because it can change and belongs to one session. */
function usePushTokenSync() {
  const { language } = useTranslation().i18n;
  const { data: permission } = useGetPushPermissionQuery();
  const isOnline = useSelector(selectIsOnline);
  const [registerPushToken] = useRegisterPushTokenMutation();

  useEffect(() => {
    if (permission === 'granted' && isOnline) registerPushToken(language);
  }, [isOnline, language, permission, registerPushToken]);
}

/** While the app is locked, a tapped item opens under the lock screen. */
function usePushListeners() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { notifications } = useDeviceServices();

  useEffect(() => {
    const refetchAccount = () =>
      dispatch(api.util.invalidateTags(['Ledger', 'User', 'Notifications']));

    return notifications.subscribe({
      onReceive: refetchAccount,
      onTap: (data) => navigation.dispatch(StackActions.push(...getNotificationRoute(data))),
    });
  }, [dispatch, navigation, notifications]);
}

export function PushNotifications() {
  usePushTokenSync();
  usePushListeners();
  return null;
}
