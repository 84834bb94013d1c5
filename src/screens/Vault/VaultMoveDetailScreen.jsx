import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/AssetIcon';
import { DetailHeader } from '../../components/DetailHeader';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { DetailSkeleton } from '../../components/Skeleton';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetVaultMoveQuery } from '../../services/vaultApi';
import { VaultMoveSummary } from './VaultMoveSummary';

export function VaultMoveDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const moveQuery = useGetVaultMoveQuery(route.params.moveId);
  const type = moveQuery.currentData?.type;

  return (
    <Screen title={t(type ? `vault.${type}.title` : 'common.tabs.Vault')}>
      <QueryState query={moveQuery} skeleton={<DetailSkeleton />}>
        {(move) => (
          <>
            <DetailHeader
              icon={<AssetIcon asset={move.asset} size={64} />}
              amount={formatAmount(move.amount, move.asset)}
              caption={t(`vault.${type}.caption`)}
              badge={<StatusBadge tone="positive" label={t('vault.details.completed')} />}
            />
            <VaultMoveSummary move={move} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
