import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { preferencesChanged, selectIsAppLockEnabled } from '../../features/preferencesSlice';
import { useAuthentication } from '../../hooks/useAuthentication';
import { showErrorToast } from '../../utils/toasts';
import { SwitchRow } from './SwitchRow';

export function BiometricLockRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const authenticate = useAuthentication();
  const isOn = useSelector(selectIsAppLockEnabled);

  async function changeLock(isAppLockEnabled) {
    const promptMessage = isAppLockEnabled ? t('settings.lock.turnOn') : t('settings.lock.turnOff');
    const result = await authenticate(promptMessage);
    // The lock has no effect on a phone without a passcode, so there it can only be turned off.
    const isAllowed = result === 'succeeded' || (result === 'noPasscode' && !isAppLockEnabled);

    if (isAllowed) dispatch(preferencesChanged({ isAppLockEnabled }));
    else if (result === 'noPasscode') showErrorToast(t('errors.device_passcode_not_set'));
    else if (result === 'failed') showErrorToast(t('errors.device_authentication_failed'));
  }

  return (
    <SwitchRow
      icon="finger-print-outline"
      title={t('settings.lock.title')}
      subtitle={t('settings.lock.message')}
      isOn={isOn}
      onChange={changeLock}
    />
  );
}
