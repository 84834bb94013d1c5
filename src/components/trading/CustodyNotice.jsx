import { useTranslation } from 'react-i18next';
import { Notice } from '../feedback/Notice';
import { useGetHoldingsQuery } from '../../services/holdingsApi';

/** Shows before a first purchase, and also when it is unknown whether this is the first. */
export function CustodyNotice() {
  const { t } = useTranslation();
  const { currentData, isLoading } = useGetHoldingsQuery();
  if (isLoading || currentData?.hasTraded) return null;

  return <Notice tone="positive" icon="shield-checkmark-outline" message={t('trade.custody')} />;
}
