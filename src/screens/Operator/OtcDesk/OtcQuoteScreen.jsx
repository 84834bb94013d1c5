import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { usePricePolling } from '../../../hooks/usePrices';
import { useGetConfigQuery } from '../../../services/configApi';
import { combineQueries } from '../../../utils/combineQueries';
import { OtcQuoteForm } from './OtcQuoteForm';

export function OtcQuoteScreen({ route }) {
  const { t } = useTranslation();
  const query = combineQueries({ config: useGetConfigQuery(), prices: usePricePolling() });

  return (
    <QueryScreen title={t('otc.desk.quoteTitle')} query={query} skeleton={<DetailSkeleton />}>
      {({ config }) => <OtcQuoteForm request={route.params.request} rules={config.otc} />}
    </QueryScreen>
  );
}
