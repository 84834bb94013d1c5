import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { DetailRowsSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { useGetConfigQuery } from '../../services/configApi';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';
import { combineQueries } from '../../utils/combineQueries';
import { OtcForm } from './OtcForm';

function FormSkeleton() {
  return (
    <>
      <Skeleton className="h-12 rounded-full" />
      <Skeleton className="mt-6 h-14 rounded-2xl" />
      <Skeleton className="h-32 rounded-card" />
      <DetailRowsSkeleton rowCount={2} />
    </>
  );
}

export function OtcFormScreen({ route }) {
  const { t } = useTranslation();
  const query = combineQueries({
    config: useGetConfigQuery(),
    balances: useGetAvailableBalancesQuery(),
  });

  if (query.currentData)
    return <OtcForm {...query.currentData} refreshQuery={query} params={route.params} />;
  return (
    <Screen title={t('otc.form.title')}>
      <QueryState query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
