import { useTranslation } from 'react-i18next';
import { useDeviceServices } from './useDeviceServices';
import { showErrorToast } from '../utils/toasts';

export function useOpenCheckout() {
  const { t } = useTranslation();
  const { openCheckout } = useDeviceServices();
  return (checkoutUrl) =>
    openCheckout(checkoutUrl).catch(() => showErrorToast(t('funding.checkoutFailed')));
}
