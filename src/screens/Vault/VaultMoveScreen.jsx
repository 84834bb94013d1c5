import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/layout/QueryScreen';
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

  return (
    <QueryScreen title={t('common.tabs.Vault')} query={query} skeleton={<FormSkeleton />}>
      {(data) => <VaultMoveForm {...data} params={route.params} />}
    </QueryScreen>
  );
}
