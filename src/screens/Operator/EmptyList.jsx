import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';

/** Shows the `title` and `message` under `textKey`, with a button that refetches `query`. */
export function EmptyList({ illustration, textKey, query }) {
  const { t } = useTranslation();
  // `query.isFetching` would also show the spinner on every poll.
  const [isRefreshing, startRefresh] = useTransition();

  return (
    <EmptyState
      illustration={illustration}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    >
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label={t('operator.refresh')}
        isLoading={isRefreshing}
        onPress={() => startRefresh(() => query.refetch())}
      />
    </EmptyState>
  );
}
