import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/text/Text';
import { TextButton } from '../../../components/buttons/TextButton';
import { useSecondsRemaining } from '../../../hooks/useDeadline';
import { useRequestPasswordResetMutation } from '../../../services/passwordsApi';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { showErrorToast, showSuccessToast } from '../../../utils/toasts';

// A new code invalidates the previous one, which needs time to arrive.
const RESEND_DELAY_MS = 30_000;

const getResendDeadline = () => Date.now() + RESEND_DELAY_MS;

export function ResendCode({ email, isCodeOnItsWay }) {
  const { t } = useTranslation();
  const [requestReset] = useRequestPasswordResetMutation();
  const [deadlineMs, setDeadlineMs] = useState(isCodeOnItsWay ? getResendDeadline : 0);
  const seconds = useSecondsRemaining(deadlineMs);

  async function resendCode() {
    setDeadlineMs(getResendDeadline());
    const { error } = await requestReset({ email });
    if (error) {
      setDeadlineMs(0);
      showErrorToast(getErrorMessage(t, error));
    } else {
      showSuccessToast(t('auth.resetPassword.resent'));
    }
  }

  return (
    <View className="mt-auto items-center pt-2">
      <Text variant="caption" color="textSecondary" className="text-center">
        {t('auth.resetPassword.noEmail')}
      </Text>
      {seconds > 0 ? (
        <View className="min-h-11 justify-center">
          <Text isNumeric weight="medium" color="textSecondary">
            {t('auth.resetPassword.resendIn', { seconds })}
          </Text>
        </View>
      ) : (
        <TextButton label={t('auth.resetPassword.resend')} onPress={resendCode} />
      )}
    </View>
  );
}
