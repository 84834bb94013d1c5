import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReplaceRecoveryCodesMutation } from '../../../services/securityApi';
import { EMPTY_REAUTHENTICATION, ReauthenticationForm } from './ReauthenticationForm';
import { RecoveryCodeList } from './RecoveryCodeList';

export function RecoveryCodesScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: EMPTY_REAUTHENTICATION });
  const [replaceRecoveryCodes, { data }] = useReplaceRecoveryCodesMutation();

  if (data)
    return (
      <RecoveryCodeList heading={t('security.recoveryCodes.newTitle')} codes={data.recoveryCodes} />
    );

  return (
    <ReauthenticationForm
      form={form}
      title={t('security.recoveryCodes.title')}
      icon="key-outline"
      message={t('security.recoveryCodes.replaceMessage')}
      submitLabel={t('security.recoveryCodes.replace')}
      sendRequest={replaceRecoveryCodes}
    />
  );
}
