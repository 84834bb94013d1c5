import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { ASSET_CODES } from '../../constants/currencies';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetVaultQuery, useListInterestPaymentsInfiniteQuery } from '../../services/vaultApi';
import { combineQueries } from '../../utils/combineQueries';
import { InterestPaymentRow } from './InterestPaymentRow';
import { PositionList } from './PositionList';
import { RiskNotice } from './RiskNotice';
import { VaultInfoButton } from './VaultInfoButton';
import { VaultSummaryCard } from './VaultSummaryCard';

const renderPayment = (payment) => <InterestPaymentRow payment={payment} />;

function VaultOverview({ vault }) {
  const { t } = useTranslation();
  return (
    <>
      <VaultSummaryCard vault={vault} />
      <PositionList positions={vault.items} />
      <RiskNotice />
      <SectionHeader title={t('vault.payments.title')} />
    </>
  );
}

function NoPaymentsCard() {
  const { t } = useTranslation();
  return (
    <Card padding="detailRows">
      <EmptyState
        isCompact
        illustration="vault"
        title={t('vault.payments.emptyTitle')}
        message={t('vault.payments.emptyMessage')}
      />
    </Card>
  );
}

function VaultSkeleton() {
  return (
    <>
      <Skeleton className="h-52 rounded-card" />
      <Skeleton className="my-2 h-4 w-20 rounded-full" />
      <ListSkeleton rowCount={ASSET_CODES.length} />
    </>
  );
}

export function VaultScreen() {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const paymentsQuery = useListInterestPaymentsInfiniteQuery();
  const combinedQuery = combineQueries({ vault: useGetVaultQuery(), payments: paymentsQuery });
  const { vault, payments } = combinedQuery.currentData ?? {};

  function getMonthTitle({ periodMonth }) {
    const total = vault.monthlyInterest.find(({ month }) => month === periodMonth);
    const title = formatMonth(periodMonth);
    return total ? `${title} · ${formatBalance(total.valueAud, 'AUD')}` : title;
  }

  return (
    <ListScreen
      variant="tab"
      title={t('common.tabs.Vault')}
      headerAction={<VaultInfoButton />}
      // Pages through the payments, but loads, fails and refreshes together with the vault.
      query={{ ...paymentsQuery, ...combinedQuery, currentData: payments }}
      renderItem={renderPayment}
      getGroupTitle={getMonthTitle}
      header={vault ? <VaultOverview vault={vault} /> : null}
      emptyState={<NoPaymentsCard />}
      skeleton={<VaultSkeleton />}
    />
  );
}
