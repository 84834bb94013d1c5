import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { Button } from '../buttons/Button';
import { Card } from '../layout/Card';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

/**
 * Renders `children(data)` once `query` has data, and keeps that data through later errors. Until
 * then it shows `skeleton`, or the error with Retry. Set `isInline` when the query fills only part
 * of a screen, so that its error is a card.
 */
export function QueryState({ query, skeleton = <ListSkeleton />, isInline, children }) {
  const { t } = useTranslation();
  const { currentData, error, isFetching, refetch } = query;

  if (currentData !== undefined) return children(currentData);
  if (!error) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {skeleton}
      </View>
    );
  }

  const isOffline = error.code === 'offline';
  const errorState = (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      isCompact={isInline}
      title={t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
      message={isOffline ? t('common.loadsWhenOnline') : getErrorMessage(t, error)}
    >
      <Button
        isCompact
        variant="contrast"
        icon="refresh"
        label={t('common.retry')}
        isLoading={isFetching}
        onPress={refetch}
      />
    </EmptyState>
  );
  return isInline ? <Card padding="listRows">{errorState}</Card> : errorState;
}
