import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { usePricePolling } from '../../../hooks/usePrices';
import { useGetConfigQuery } from '../../../services/configApi';
import { combineQueries } from '../../../utils/combineQueries';
import { OtcQuoteForm } from './OtcQuoteForm';

export function OtcQuoteScreen({ route }) {
  const { t } = useTranslation();
  const query = combineQueries({ config: useGetConfigQuery(), prices: usePricePolling() });
  const rules = query.currentData?.config.otc;

  if (rules) return <OtcQuoteForm request={route.params.request} rules={rules} />;
  return (
    <Screen title={t('otc.desk.quoteTitle')}>
      <QueryState query={query} skeleton={<DetailSkeleton />} />
    </Screen>
  );
}
