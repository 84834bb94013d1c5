import { checkReadiness } from './service.js';

export function addHealthRoutes(router, context, { allowAnyone }) {
  router.get('/health', allowAnyone, (_request, response) => {
    response.json({ status: 'ok' });
  });

  router.get('/ready', allowAnyone, async (_request, response) => {
    response.json(await checkReadiness(context));
  });
}
