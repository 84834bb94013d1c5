import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { DetailRowsSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { useGetConfigQuery } from '../../services/configApi';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';
import { combineQueries } from '../../utils/combineQueries';
import { FundingForm } from './FundingForm';

const AUD_PATTERN = /^\d+(\.\d{1,2})?$/;

/** Returns the fundable amount nearest to the route parameter, or '' if that is not an amount. */
function getInitialAmount(amountAud, { minimumAud, maximumAud }) {
  if (!AUD_PATTERN.test(amountAud)) return '';
  const amount = new Big(amountAud);
  if (amount.lt(minimumAud)) return minimumAud;
  return amount.gt(maximumAud) ? maximumAud : amountAud;
}

function FundingFormSkeleton() {
  return (
    <>
      <Skeleton className="h-[124px] rounded-card" />
      <Skeleton className="h-11 rounded-full" />
      <DetailRowsSkeleton rowCount={3} />
    </>
  );
}

export function FundWalletScreen({ route }) {
  const { t } = useTranslation();
  const { amountAud, returnTo } = route.params ?? {};
  const query = combineQueries({
    config: useGetConfigQuery(),
    balances: useGetAvailableBalancesQuery(),
  });

  if (!query.currentData) {
    return (
      <Screen title={t('funding.form.title')}>
        <QueryState query={query} skeleton={<FundingFormSkeleton />} />
      </Screen>
    );
  }

  const { config, balances } = query.currentData;
  return (
    <FundingForm
      limits={config.fundings}
      balanceAud={balances.AUD}
      initialAmountAud={getInitialAmount(amountAud, config.fundings)}
      returnTo={returnTo}
    />
  );
}
