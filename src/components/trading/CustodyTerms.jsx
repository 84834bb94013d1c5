import { useTranslation } from 'react-i18next';
import { useGetConfigQuery } from '../../services/configApi';
import { useGetHoldingsQuery } from '../../services/holdingsApi';
import { Notice } from '../feedback/Notice';
import { Footnote } from '../text/Footnote';

/**
 * Puts the custody condition above the fields in `children`, and the safeguards below them, before a
 * first purchase. It also does so when it is unknown whether this is the first.
 */
export function CustodyTerms({ side, children }) {
  const { t } = useTranslation();
  const { currentData, isLoading } = useGetHoldingsQuery();
  const legal = useGetConfigQuery(undefined, { refetchOnMountOrArgChange: false }).data?.legal;
  const isFirstPurchase = side === 'buy' && !isLoading && !currentData?.hasTraded;

  return (
    <>
      {isFirstPurchase ? <Notice message={t('trade.custody')} /> : null}
      {children}
      {isFirstPurchase && legal ? <Footnote>{t('support.safeguards', legal)}</Footnote> : null}
    </>
  );
}
