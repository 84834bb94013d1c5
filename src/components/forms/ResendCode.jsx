import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSecondsRemaining } from '../../hooks/useDeadline';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import { TextButton } from '../buttons/TextButton';
import { Text } from '../text/Text';

// A new code invalidates the previous one, which needs time to arrive.
const RESEND_DELAY_MS = 30_000;

const getResendDeadline = () => Date.now() + RESEND_DELAY_MS;

/** Offers to email another code with the mutation `sendCode()`. */
export function ResendCode({ sendCode, isCodeSent }) {
  const { t } = useTranslation();
  const [deadlineMs, setDeadlineMs] = useState(isCodeSent ? getResendDeadline : 0);
  const seconds = useSecondsRemaining(deadlineMs);

  async function resendCode() {
    setDeadlineMs(getResendDeadline());
    const { error } = await sendCode();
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
          <Text isNumeric weight="medium" color="textSecondary" className="text-center">
            {t('auth.resetPassword.resendIn', { seconds })}
          </Text>
        </View>
      ) : (
        <TextButton label={t('auth.resetPassword.resend')} onPress={resendCode} />
      )}
    </View>
  );
}
