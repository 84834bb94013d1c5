import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { AmountFormSkeleton } from '../../components/feedback/Skeleton';
import { useGetConfigQuery } from '../../services/configApi';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';
import { combineQueries } from '../../utils/combineQueries';
import { OtcForm } from './OtcForm';

export function OtcFormScreen({ route }) {
  const { t } = useTranslation();
  const query = combineQueries({
    config: useGetConfigQuery(),
    balances: useGetAvailableBalancesQuery(),
  });

  return (
    <QueryScreen
      title={t('otc.form.title')}
      query={query}
      skeleton={<AmountFormSkeleton hasPairPicker />}
    >
      {(data) => <OtcForm {...data} params={route.params} />}
    </QueryScreen>
  );
}
