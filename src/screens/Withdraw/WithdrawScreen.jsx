import { useTranslation } from 'react-i18next';
import { FieldsSkeleton } from '../../components/feedback/FieldsSkeleton';
import { Skeleton } from '../../components/feedback/Skeleton';
import { QueryScreen } from '../../components/layout/QueryScreen';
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

  return (
    <QueryScreen title={title} query={query} skeleton={<WithdrawalSkeleton />}>
      {({ balances, account }) => (
        <WithdrawalForm
          title={title}
          balanceAud={balances.AUD}
          rememberedAccount={account}
          isClosing={isClosing}
        />
      )}
    </QueryScreen>
  );
}

export function ClosingWithdrawalScreen() {
  return <WithdrawScreen isClosing />;
}
