import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSetUpSecondFactorMutation } from '../../../services/securityApi';
import { AuthenticatorForm } from './AuthenticatorForm';
import { EMPTY_REAUTHENTICATION, ReauthenticationForm } from './ReauthenticationForm';
import { RecoveryCodeList } from './RecoveryCodeList';

/** The three steps share one screen, so that no secret enters the navigation state. */
export function TwoStepSetupScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: EMPTY_REAUTHENTICATION });
  const [setUpSecondFactor] = useSetUpSecondFactorMutation();
  const [setup, setSetup] = useState(null);
  const [isEnabled, setIsEnabled] = useState(false);

  if (isEnabled) {
    return <RecoveryCodeList heading={t('security.twoStep.onTitle')} codes={setup.recoveryCodes} />;
  }
  if (setup) return <AuthenticatorForm setup={setup} onEnabled={() => setIsEnabled(true)} />;

  return (
    <ReauthenticationForm
      form={form}
      title={t('security.twoStep.title')}
      icon="shield-checkmark-outline"
      message={t('security.setup.message')}
      submitLabel={t('common.continue')}
      sendRequest={setUpSecondFactor}
      submitOptions={{ onSuccess: setSetup }}
    />
  );
}
