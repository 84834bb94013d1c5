import { removePushToken, setPushToken } from '../../identity/push/service.js';
import { listNotifications, markNotificationsRead } from './service.js';

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    access: 'user',
    handle: (context, { user, query }) => listNotifications(context, { ...query, user }),
  },
  {
    method: 'post',
    path: '/notifications/read',
    access: 'user',
    handle: (context, { user, body }) =>
      markNotificationsRead(context, { ...body, userId: user.id }),
  },
  {
    method: 'put',
    path: '/me/push-token',
    access: 'user',
    handle: (context, { sessionId, body }) => setPushToken(context, { ...body, sessionId }),
  },
  {
    method: 'delete',
    path: '/me/push-token',
    access: 'user',
    handle: (context, { sessionId }) => removePushToken(context, sessionId),
  },
];
