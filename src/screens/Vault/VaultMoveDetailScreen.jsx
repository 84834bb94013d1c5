import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { StatusBadge } from '../../components/feedback/StatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetVaultMoveQuery } from '../../services/vaultApi';
import { VaultMoveSummary } from './VaultMoveSummary';
import { VaultRecordScreen } from './VaultRecordScreen';

export function VaultMoveDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const moveQuery = useGetVaultMoveQuery(route.params.moveId);
  const type = moveQuery.currentData?.type;

  return (
    <VaultRecordScreen
      title={t(type ? `vault.${type}.title` : 'common.tabs.Vault')}
      query={moveQuery}
    >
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
    </VaultRecordScreen>
  );
}
