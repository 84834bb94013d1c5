import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { DetailRowsSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { useGetVaultQuery } from '../../services/vaultApi';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';
import { combineQueries } from '../../utils/combineQueries';
import { VaultMoveForm } from './VaultMoveForm';

function FormSkeleton() {
  return (
    <>
      <Skeleton className="h-12 rounded-full" />
      <Skeleton className="h-32 rounded-card" />
      <Skeleton className="h-11 rounded-full" />
      <DetailRowsSkeleton />
    </>
  );
}

export function VaultMoveScreen({ route }) {
  const { t } = useTranslation();
  const query = combineQueries({
    vault: useGetVaultQuery(),
    walletBalances: useGetAvailableBalancesQuery(),
  });

  if (query.currentData)
    return <VaultMoveForm {...query.currentData} refreshQuery={query} params={route.params} />;
  return (
    <Screen title={t('common.tabs.Vault')}>
      <QueryState query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
