import { useTranslation } from 'react-i18next';
import { useCurrentUser } from './useCurrentUser';
import { useMoneyDisabledReason } from './useMoneyAction';

/** Returns the reason that the money actions reserved for customers are disabled, or null. */
export function useCustomerDisabledReason() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const moneyDisabledReason = useMoneyDisabledReason();
  return moneyDisabledReason ?? (role === 'operator' ? t('errors.customers_only') : null);
}
