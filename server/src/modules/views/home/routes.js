import { getHome } from './service.js';

export function addHomeRoutes(router, context, { requireUser }) {
  router.get('/home', requireUser, async ({ user }, response) => {
    response.json(await getHome(context, user));
  });
}
