import { getPublicConfig } from './service.js';

export function addConfigRoutes(router, context, { allowAnyone }) {
  router.get('/config', allowAnyone, (request, response) => {
    response.json(getPublicConfig(context, context.config.getPublicUrl(request)));
  });
}
