import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { ListSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { SupportButton } from '../../components/buttons/SupportButton';
import { Text } from '../../components/text/Text';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useGetClosureQuery } from '../../services/closureApi';
import { CloseAccountFooter } from './CloseAccountFooter';
import { ClosureTerms } from './ClosureTerms';
import { StepCard } from './StepCard';

const POLLING_INTERVAL_MS = 5000;

/**
 * Groups `blockers` into steps `{ action, blockers }`, one per action, in the server's order.
 *
 * @param {import('../../services/closureApi').ClosureBlocker[]} blockers
 */
function groupBlockers(blockers) {
  const actions = [...new Set(blockers.map((blocker) => blocker.action))];
  return actions.map((action) => ({
    action,
    blockers: blockers.filter((blocker) => blocker.action === action),
  }));
}

function ClosureSkeleton() {
  return (
    <>
      <Skeleton className="mt-1 h-6 w-40 rounded-full" />
      <Skeleton className="mb-1 h-4 w-3/4 rounded-full" />
      <ListSkeleton rowCount={3} />
      <ListSkeleton rowCount={2} />
    </>
  );
}

function ClosureSteps({ blockers }) {
  const { t } = useTranslation();
  const steps = groupBlockers(blockers);

  if (steps.length === 0) {
    return (
      <EmptyState
        illustration="done"
        title={t('account.close.readyTitle')}
        message={t('account.close.readyMessage')}
      />
    );
  }
  return (
    <>
      <View className="gap-1 py-1">
        <Text role="heading" variant="heading">
          {t('account.close.stepCount', { count: steps.length })}
        </Text>
        <Text color="textSecondary">{t('account.close.message')}</Text>
      </View>
      {steps.map((step, index) => (
        <StepCard key={step.action} step={step} index={index} />
      ))}
    </>
  );
}

export function CloseAccountScreen() {
  const { t } = useTranslation();
  const closureQuery = useGetClosureQuery(undefined, usePollingOptions(POLLING_INTERVAL_MS));
  const closure = closureQuery.currentData;
  useRefetchOnFocus(closureQuery);

  return (
    <Screen
      title={t('account.close.title')}
      refreshQuery={closureQuery}
      headerAction={<SupportButton />}
      footer={closure ? <CloseAccountFooter canClose={closure.canClose} /> : null}
    >
      <QueryState query={closureQuery} skeleton={<ClosureSkeleton />}>
        {({ blockers }) => (
          <>
            <ClosureSteps blockers={blockers} />
            <ClosureTerms />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
