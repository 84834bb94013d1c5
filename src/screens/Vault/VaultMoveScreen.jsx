import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { AmountFormSkeleton } from '../../components/feedback/Skeleton';
import { useGetVaultQuery } from '../../services/vaultApi';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';
import { combineQueries } from '../../utils/combineQueries';
import { VaultMoveForm } from './VaultMoveForm';

export function VaultMoveScreen({ route }) {
  const { t } = useTranslation();
  const query = combineQueries({
    vault: useGetVaultQuery(),
    walletBalances: useGetAvailableBalancesQuery(),
  });

  return (
    <QueryScreen title={t('common.tabs.Vault')} query={query} skeleton={<AmountFormSkeleton />}>
      {(data) => <VaultMoveForm {...data} params={route.params} />}
    </QueryScreen>
  );
}
