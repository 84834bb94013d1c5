import { getPortfolio, listHoldings } from './service.js';

export function addHoldingRoutes(router, context, { requireUser }) {
  router.get('/holdings', requireUser, async ({ user }, response) => {
    response.json(await listHoldings(context, user));
  });

  router.get('/portfolio', requireUser, async ({ user, query }, response) => {
    response.json(await getPortfolio(context, { user, range: query.range }));
  });
}
