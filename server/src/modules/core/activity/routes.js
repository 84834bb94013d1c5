import { listActivity } from './service.js';

export function addActivityRoutes(router, context, { requireUser }) {
  router.get('/activity', requireUser, async ({ user, query }, response) => {
    response.json(await listActivity(context, { ...query, userId: user.id }));
  });
}
