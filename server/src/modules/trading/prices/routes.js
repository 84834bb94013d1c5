import { getPlatformPriceLimits, setPlatformPrice } from './platformPrice.js';
import { listPriceHistory, listPrices } from './service.js';

export function addPriceRoutes(router, context, { requireUser, requireOperator }) {
  router.get('/prices', requireUser, async (_request, response) => {
    response.json(await listPrices(context));
  });

  router.get('/prices/:asset/history', requireUser, async ({ params, query }, response) => {
    response.json(await listPriceHistory(context, { asset: params.asset, range: query.range }));
  });

  router.get('/operator/prices/EPT/limits', requireOperator, async (_request, response) => {
    response.json(await getPlatformPriceLimits(context));
  });

  router.put('/operator/prices/EPT', requireOperator, async ({ user, body }, response) => {
    response.json(await setPlatformPrice(context, { operatorId: user.id, aud: body.aud }));
  });
}
