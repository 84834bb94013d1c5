import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { selectIsLocked } from '../../features/appLockSlice';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../services/notificationsApi';
import { NotificationRow } from './NotificationRow';

const POLLING_INTERVAL_MS = 10_000;

const renderNotification = (notification) => <NotificationRow notification={notification} />;

function useMarkReadWhileVisible(lastNotificationId) {
  const isFocused = useIsFocused();
  const isLocked = useSelector(selectIsLocked);
  const [markRead] = useMarkNotificationsReadMutation();

  useEffect(() => {
    if (lastNotificationId && isFocused && !isLocked) markRead({ lastNotificationId });
  }, [isFocused, isLocked, lastNotificationId, markRead]);
}

/** Returns every ID that `ids` has contained since the component mounted. */
function useAccumulatedIds(ids) {
  const [allIds, setAllIds] = useState(() => new Set());
  if (ids.some((id) => !allIds.has(id))) setAllIds(new Set([...allIds, ...ids]));
  return allIds;
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const notificationsQuery = useListNotificationsInfiniteQuery(
    undefined,
    usePollingOptions(POLLING_INTERVAL_MS),
  );
  const notifications = notificationsQuery.currentData?.pages.flatMap((page) => page.items) ?? [];
  const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);

  useMarkReadWhileVisible(unreadIds[0]);
  // A notification stays under "New" until the user leaves, although it is marked read at once.
  const newIds = useAccumulatedIds(unreadIds);
  const getGroupTitle = useCallback(
    ({ id }) => (newIds.has(id) ? t('notifications.new') : t('notifications.earlier')),
    [newIds, t],
  );

  return (
    <ListScreen
      title={t('notifications.title')}
      query={notificationsQuery}
      renderItem={renderNotification}
      getGroupTitle={getGroupTitle}
      emptyState={
        <EmptyState
          illustration="notifications"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
        >
          <Button
            isCompact
            label={t('activity.actions.sendMoney')}
            onPress={() => navigation.navigate('Recipients')}
          />
        </EmptyState>
      }
    />
  );
}
