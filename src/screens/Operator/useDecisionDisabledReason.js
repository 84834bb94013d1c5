import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../features/networkSlice';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Returns why the operator cannot decide a case that concerns the users `partyIds`, or null. */
export function useDecisionDisabledReason(partyIds = []) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const operator = useCurrentUser();

  if (partyIds.includes(operator.id)) return t('operator.ownCase');
  return isOnline ? null : t('common.offline');
}
