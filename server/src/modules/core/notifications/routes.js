import { Router } from 'express';
import { listNotifications, markNotificationsRead } from './service.js';

export function createNotificationRouter(context, { requireUser }) {
  const router = Router();

  router.get('/notifications', requireUser, async ({ user, query }, response) => {
    response.json(await listNotifications(context, { ...query, user }));
  });

  router.post('/notifications/read', requireUser, async ({ user, body }, response) => {
    await markNotificationsRead(context, { ...body, userId: user.id });
    response.status(204).end();
  });

  return router;
}
