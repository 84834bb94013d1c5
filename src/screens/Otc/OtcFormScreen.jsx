import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/layout/QueryScreen';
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

  return (
    <QueryScreen title={t('otc.form.title')} query={query} skeleton={<FormSkeleton />}>
      {(data) => <OtcForm {...data} params={route.params} />}
    </QueryScreen>
  );
}
