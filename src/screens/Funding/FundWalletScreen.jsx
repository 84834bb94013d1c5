import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/buttons/SegmentedControl';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { DetailRowsSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { useGetConfigQuery } from '../../services/configApi';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';
import { combineQueries } from '../../utils/combineQueries';
import { BankTransferInstructions } from './BankTransferInstructions';
import { FundingForm } from './FundingForm';

const METHODS = ['card', 'bank'];
const AUD_PATTERN = /^\d+(\.\d{1,2})?$/;

/** Returns the fundable amount nearest to `amountAud`, or '' without one. */
function getInitialAmount(amountAud, { minimumAud, maximumAud }) {
  if (!amountAud) return '';
  const amount = new Big(amountAud);
  if (amount.lt(minimumAud)) return minimumAud;
  return amount.gt(maximumAud) ? maximumAud : amountAud;
}

/** An amount that one card payment cannot cover starts on the bank transfer. */
function getMethod({ method, amountAud }, { fundings, bankDeposits }) {
  if (!bankDeposits?.isAvailable) return 'card';
  if (METHODS.includes(method)) return method;
  return amountAud && new Big(amountAud).gt(fundings.maximumAud) ? 'bank' : 'card';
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

export function FundWalletScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { returnTo, ...params } = route.params ?? {};
  const amountAud = AUD_PATTERN.test(params.amountAud) ? params.amountAud : null;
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
  const method = getMethod({ ...params, amountAud }, config);
  const methodSelector = config.bankDeposits?.isAvailable ? (
    <SegmentedControl
      label={t('funding.method')}
      options={METHODS.map((value) => ({ value, label: t(`deposits.methods.${value}`) }))}
      value={method}
      onChange={(value) => navigation.setParams({ method: value })}
    />
  ) : null;

  if (method === 'bank')
    return <BankTransferInstructions header={methodSelector} amountAud={amountAud} />;
  return (
    <FundingForm
      header={methodSelector}
      refreshQuery={query}
      limits={config.fundings}
      balanceAud={balances.AUD}
      initialAmountAud={getInitialAmount(amountAud, config.fundings)}
      returnTo={returnTo}
    />
  );
}
