import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../utils/toasts';
import { useDeviceServices } from './useDeviceServices';

export function useCopyText() {
  const { t } = useTranslation();
  const { copyText } = useDeviceServices();

  return async (text) => {
    await copyText(text);
    showSuccessToast(t('common.copied'));
  };
}
