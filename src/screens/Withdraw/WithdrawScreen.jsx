import { useTranslation } from 'react-i18next';
import { FieldsSkeleton } from '../../components/feedback/FieldsSkeleton';
import { QueryState } from '../../components/feedback/QueryState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { combineQueries } from '../../utils/combineQueries';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';
import { useGetWithdrawalAccountQuery } from '../../services/withdrawalsApi';
import { WithdrawalForm } from './WithdrawalForm';

function WithdrawalSkeleton() {
  return (
    <>
      <Skeleton className="h-[124px] rounded-card" />
      <FieldsSkeleton fieldCount={2} />
    </>
  );
}

/** With `isClosing`, it withdraws the whole balance, as the last step before the account closes. */
export function WithdrawScreen({ isClosing = false }) {
  const { t } = useTranslation();
  const title = t(isClosing ? 'withdrawals.closingTitle' : 'withdrawals.title');
  const query = combineQueries({
    balances: useGetAvailableBalancesQuery(),
    account: useGetWithdrawalAccountQuery(),
  });

  if (!query.currentData) {
    return (
      <Screen title={title}>
        <QueryState query={query} skeleton={<WithdrawalSkeleton />} />
      </Screen>
    );
  }

  const { balances, account } = query.currentData;
  return (
    <WithdrawalForm
      title={title}
      refreshQuery={query}
      balanceAud={balances.AUD}
      rememberedAccount={account}
      isClosing={isClosing}
    />
  );
}

export function ClosingWithdrawalScreen() {
  return <WithdrawScreen isClosing />;
}
