import { listPositions } from './positions.js';

export function addOverviewRoutes(router, context, { requireOperator }) {
  router.get('/operator/positions', requireOperator, async (_request, response) => {
    response.json(await listPositions(context));
  });
}
