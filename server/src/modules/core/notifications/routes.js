import { getRequestLanguage } from '../../../utils/languages.js';
import { listNotifications, markNotificationsRead } from './service.js';

export function addNotificationRoutes(router, context, { requireUser }) {
  router.get('/notifications', requireUser, async (request, response) => {
    const reader = { userId: request.user.id, language: getRequestLanguage(request) };
    response.json(await listNotifications(context, { ...request.query, ...reader }));
  });

  router.post('/notifications/read', requireUser, async ({ user, body }, response) => {
    await markNotificationsRead(context, { ...body, userId: user.id });
    response.status(204).end();
  });
}
