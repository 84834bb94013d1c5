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
import { useFormatters } from '../../hooks/useFormatters';
import { api } from '../../services/api';
import { describeFunding } from '../../utils/describeFunding';
import { FundingActions } from './FundingActions';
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

function FundingResult({ funding }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const { tone, title, message, declineReason } = describeFunding(t, funding);
  const amount = funding.status === 'succeeded' ? formatAud(funding.amountAud) : undefined;

  return (
    <>
      <ResultHeader
        key={funding.status}
        tone={tone}
        title={title}
        amount={amount}
        message={message}
      />
      <Notice tone="negative" title={t('funding.failed.reason')} message={declineReason} />
      <FundingSummary funding={funding} />
    </>
  );
}

export function FundingResultScreen({ route }) {
  const { fundingId, returnTo } = route.params;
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
    <Screen variant="result" refreshQuery={query} footer={funding ? actions : null}>
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => <FundingResult funding={funding} />}
      </QueryState>
    </Screen>
  );
}
