import { formatUser } from './responses.js';
import { updateProfile } from './service.js';

export function addUserRoutes(router, context, { requireUser }) {
  router.get('/me', requireUser, ({ user }, response) => {
    response.json(formatUser(user));
  });

  router.patch('/me', requireUser, async ({ user, body }, response) => {
    response.json(await updateProfile(context, { userId: user.id, changes: body }));
  });
}
