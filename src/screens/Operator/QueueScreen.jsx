import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/layout/ListScreen';
import { EmptyList } from './EmptyList';

/** Lists the cases of the queue `name`. `emptyKey` goes to EmptyList. */
export function QueueScreen({ name, query, renderItem, emptyKey }) {
  const { t } = useTranslation();
  const getOrderTitle = useCallback(() => t('operator.queues.order'), [t]);

  return (
    <ListScreen
      title={t(`operator.queues.${name}`)}
      query={query}
      renderItem={renderItem}
      getGroupTitle={getOrderTitle}
      emptyState={<EmptyList illustration="done" textKey={emptyKey} query={query} />}
    />
  );
}
