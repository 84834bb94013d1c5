import { useTranslation } from 'react-i18next';
import { useDeviceServices } from './useDeviceServices';

/** Returns `authenticate(promptMessage)`, which shows the system prompt in the app's language. */
export function useAuthentication() {
  const { t } = useTranslation();
  const { authenticate } = useDeviceServices();
  return (promptMessage) => authenticate({ promptMessage, cancelLabel: t('common.cancel') });
}
