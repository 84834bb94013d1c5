import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/buttons/SegmentedControl';
import { QueryScreen } from '../../components/layout/QueryScreen';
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
      <Skeleton className="h-12 rounded-full" />
      <Skeleton className="h-[124px] rounded-card" />
      <Skeleton className="h-11 rounded-full" />
      <DetailRowsSkeleton rowCount={3} />
    </>
  );
}

function FundingMethods({ config, balances, params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amountAud = AUD_PATTERN.test(params.amountAud) ? params.amountAud : null;
  const method = getMethod({ method: params.method, amountAud }, config);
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
      limits={config.fundings}
      balanceAud={balances.AUD}
      initialAmountAud={getInitialAmount(amountAud, config.fundings)}
      returnTo={params.returnTo}
    />
  );
}

/** Optional params: `method`, `amountAud`, and the route name `returnTo` that follows a payment. */
export function FundWalletScreen({ route }) {
  const { t } = useTranslation();
  const query = combineQueries({
    config: useGetConfigQuery(),
    balances: useGetAvailableBalancesQuery(),
  });

  return (
    <QueryScreen title={t('funding.form.title')} query={query} skeleton={<FundingFormSkeleton />}>
      {(data) => <FundingMethods {...data} params={route.params ?? {}} />}
    </QueryScreen>
  );
}
