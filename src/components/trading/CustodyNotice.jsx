import { useTranslation } from 'react-i18next';
import { Notice } from '../feedback/Notice';
import { useGetHoldingsQuery } from '../../services/holdingsApi';
import { useGetConfigQuery } from '../../services/configApi';

/** Shows before a first purchase, and also when it is unknown whether this is the first. */
export function CustodyNotice() {
  const { t } = useTranslation();
  const { currentData, isLoading } = useGetHoldingsQuery();
  const legal = useGetConfigQuery(undefined, { refetchOnMountOrArgChange: false }).data?.legal;
  if (isLoading || currentData?.hasTraded) return null;

  const message = [t('trade.custody'), legal && t('support.safeguards', legal)]
    .filter(Boolean)
    .join('\n\n');
  return <Notice message={message} />;
}
