import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { useUpdateMeMutation } from '../../services/usersApi';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { showErrorToast } from '../../utils/toasts';
import { SwitchRow } from './SwitchRow';

/** Is on only when both the account's preference and the system permission allow notifications. */
export function NotificationsRow() {
  const { t } = useTranslation();
  const { isPushEnabled } = useCurrentUser();
  const { openSystemSettings } = useDeviceServices();
  const { permission, enablePush } = usePushRegistration();
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isDenied = permission === 'denied';
  const isPreferred = isLoading ? originalArgs.isPushEnabled : isPushEnabled;

  async function changeNotifications(isOn) {
    const { error } = await updateMe({ isPushEnabled: isOn });
    if (error) showErrorToast(getErrorMessage(t, error));
    else if (isDenied) setIsSheetVisible(true);
    else if (permission === 'undetermined') await enablePush();
  }

  function openSettings() {
    setIsSheetVisible(false);
    openSystemSettings();
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title={t('settings.notifications.title')}
        subtitle={
          isDenied ? t('settings.notifications.blocked') : t('settings.notifications.message')
        }
        subtitleColor={isDenied ? 'warning' : 'textSecondary'}
        isOn={isPreferred && permission === 'granted'}
        disabled={isLoading}
        onChange={changeNotifications}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('settings.notifications.allowTitle')}
        message={t('settings.notifications.allowMessage')}
        confirmLabel={t('settings.notifications.openSettings')}
        onConfirm={openSettings}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
