import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useUpdateMeMutation } from '../../services/usersApi';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { showErrorToast } from '../../utils/toasts';
import { SwitchRow } from './SwitchRow';

export function EmailsRow() {
  const { t } = useTranslation();
  // A user that an earlier release stored has no `isEmailEnabled`.
  const { isEmailEnabled = true } = useCurrentUser();
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();

  async function changeEmails(isOn) {
    const { error } = await updateMe({ isEmailEnabled: isOn });
    if (error) showErrorToast(getErrorMessage(t, error));
  }

  return (
    <SwitchRow
      icon="mail-outline"
      title={t('settings.emails.title')}
      subtitle={t('settings.emails.message')}
      isOn={isLoading ? originalArgs.isEmailEnabled : isEmailEnabled}
      disabled={isLoading}
      onChange={changeEmails}
    />
  );
}
