import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useReplaceRecoveryCodesMutation } from '../../../services/securityApi';
import { isResponseLost } from '../../../utils/lostResponses';
import { EMPTY_REAUTHENTICATION, ReauthenticationForm } from './ReauthenticationForm';
import { RecoveryCodeList } from './RecoveryCodeList';

export function RecoveryCodesScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: EMPTY_REAUTHENTICATION });
  const [replaceRecoveryCodes, { data }] = useReplaceRecoveryCodesMutation();
  // The server stores only hashes, so the codes of a lost response cannot be fetched again.
  const [hasLostResponse, setHasLostResponse] = useState(false);

  async function sendRequest(fields) {
    const outcome = await replaceRecoveryCodes(fields);
    if (outcome.error && isResponseLost(outcome.error)) setHasLostResponse(true);
    return outcome;
  }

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
      sendRequest={sendRequest}
    >
      <Notice message={hasLostResponse ? t('security.recoveryCodes.unknownOutcome') : null} />
    </ReauthenticationForm>
  );
}
