import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';
import { ResultHeader } from '../../components/layout/ResultHeader';
import { Screen } from '../../components/layout/Screen';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { api } from '../../services/api';
import { describeFailure } from './describeFailure';
import { FundingActions } from './FundingActions';
import { STATUS_TONES } from './fundingStatus';
import { FundingSummary } from './FundingSummary';
import { useLiveFundingQuery } from './useLiveFundingQuery';

function FinishButton({ returnTo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReturn = useNavigationState((state) =>
    state.routes.some(({ name }) => name === returnTo),
  );

  if (!canReturn) return <Button label={t('common.done')} onPress={navigation.goBack} />;
  return (
    <Button
      label={t('common.continue')}
      onPress={() => navigation.popTo(returnTo, undefined, { merge: true })}
    />
  );
}

export function FundingResultScreen({ route }) {
  const { fundingId, returnTo } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const query = useLiveFundingQuery(fundingId);
  const funding = query.currentData;
  const isCredited = funding?.status === 'succeeded';

  useEffect(() => {
    if (isCredited) dispatch(api.util.invalidateTags(['Ledger']));
  }, [dispatch, isCredited]);

  const actions = isCredited ? (
    <FinishButton returnTo={returnTo} />
  ) : (
    <FundingActions funding={funding} returnTo={returnTo} />
  );

  return (
    <Screen variant="result" footer={funding ? actions : null}>
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {({ status, amountAud }) => (
          <>
            <ResultHeader
              key={status}
              tone={STATUS_TONES[status]}
              title={t(`funding.${status}.title`)}
              message={t(`funding.${status}.message`, { amountAud })}
            />
            {status === 'failed' ? (
              <Notice
                tone="negative"
                title={t('funding.failed.reason')}
                message={describeFailure(t, funding)}
              />
            ) : null}
            <FundingSummary funding={funding} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
